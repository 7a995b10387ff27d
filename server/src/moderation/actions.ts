import { ApiError } from '@pizza/core/api/api-error';
import type { InputOf } from '@pizza/core/api/contract';
import type { LogEntry } from '@pizza/core/api/moderation';
import type { Insertable } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { conflict, notFound } from '../http/refusals';
import { countOpenReports, lockRating } from './reports';

// Each function takes a transaction, so that an action and its log entry stand or fall together.
// Each locks the member, then the rating, then the log, as a deletion does, or they would deadlock.

interface Logged {
  logId: number;
}

function log(trx: Db, entry: Insertable<Tables['moderationLog']>): Promise<Logged> {
  return trx
    .insertInto('moderationLog')
    .values(entry)
    .returning('id as logId')
    .executeTakeFirstOrThrow();
}

async function setStatus(trx: Db, id: string | null, status: 'visible' | 'hidden'): Promise<void> {
  await trx.updateTable('ratings').set({ status }).where('id', '=', id).execute();
}

async function setSuspended(trx: Db, id: string | null, isSuspended: boolean): Promise<void> {
  await trx.updateTable('members').set({ isSuspended }).where('id', '=', id).execute();
}

async function lockAuthor(trx: Db, ratingId: string): Promise<void> {
  const author = trx.selectFrom('ratings').select('authorId').where('id', '=', ratingId);
  await trx.selectFrom('members').select('id').where('id', '=', author).forKeyShare().execute();
}

/** For an action with nothing left to do: a repeat gets the first one's entry, a clash gets 409. */
async function alreadyDone(
  trx: Db,
  action: LogEntry['action'],
  subject: { ratingId: string } | { memberId: string; action: 'suspend' },
): Promise<Logged> {
  const last = await trx
    .selectFrom('moderationLog')
    .select(['id', 'action'])
    .where((eb) => eb.and(subject))
    .where('undoneAt', 'is', null)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (last?.action !== action) throw conflict('Another curator has already dealt with this.');
  return { logId: last.id };
}

export async function judgeRating(
  trx: Db,
  curatorId: string,
  ratingId: string,
  { verdict, onlyIfReported }: InputOf<'PUT /curator/ratings/:id/verdict'>['body'],
): Promise<Logged> {
  await lockAuthor(trx, ratingId);
  const { authorId, placeId, status } = await lockRating(trx, ratingId);
  const needsReports = verdict === 'dismiss' || onlyIfReported;
  if (status === 'hidden' || (needsReports && (await countOpenReports(trx, ratingId)) === 0)) {
    return alreadyDone(trx, verdict, { ratingId });
  }

  const logged = await log(trx, {
    action: verdict,
    curatorId,
    memberId: authorId,
    ratingId,
    placeId,
  });
  await trx
    .updateTable('reports')
    .set({ state: verdict === 'hide' ? 'actioned' : 'dismissed', closedBy: logged.logId })
    .where('ratingId', '=', ratingId)
    .where('state', '=', 'open')
    .execute();
  await trx.deleteFrom('pendingNotices').where('ratingId', '=', ratingId).execute();
  if (verdict === 'hide') await setStatus(trx, ratingId, 'hidden');
  return logged;
}

export async function suspendMember(trx: Db, curatorId: string, memberId: string): Promise<Logged> {
  const { isCurator, isSuspended } = await trx
    .selectFrom('members')
    .select(['isCurator', 'isSuspended'])
    .where('id', '=', memberId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('member'));
  if (isCurator) throw new ApiError(400, 'A curator cannot be suspended. Revoke the role first.');
  if (isSuspended) return alreadyDone(trx, 'suspend', { memberId, action: 'suspend' });

  await setSuspended(trx, memberId, true);
  return log(trx, { action: 'suspend', curatorId, memberId });
}

export async function undoAction(
  trx: Db,
  curatorId: string,
  logId: number,
  now: Date,
): Promise<void> {
  const { action, memberId, ratingId } = await trx
    .selectFrom('moderationLog')
    .select(['action', 'memberId', 'ratingId'])
    .where('id', '=', logId)
    .executeTakeFirstOrThrow(() => notFound('action'));
  await trx.selectFrom('members').select('id').where('id', '=', memberId).forKeyShare().execute();
  await trx
    .selectFrom('ratings')
    .select('id')
    .where('id', '=', ratingId)
    .forNoKeyUpdate()
    .execute();
  const { numUpdatedRows } = await trx
    .updateTable('moderationLog')
    .set({ undoneAt: now, undoneBy: curatorId })
    .where('id', '=', logId)
    .where('undoneAt', 'is', null)
    .executeTakeFirst();
  if (!numUpdatedRows) return;

  await trx
    .updateTable('reports')
    .set({ state: 'open', closedBy: null })
    .where('closedBy', '=', logId)
    .execute();
  if (action === 'hide') await setStatus(trx, ratingId, 'visible');
  if (action === 'suspend') await setSuspended(trx, memberId, false);
}
