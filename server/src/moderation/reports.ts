import { ApiError } from '@pizza/core/api/api-error';
import type { ReportedRating } from '@pizza/core/api/moderation';
import { REPORTS_UNTIL_PENDING } from '@pizza/core/ratings/rating';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../db/database';
import { notFound } from '../http/refusals';
import { openReportCount, selectRatings } from '../ratings/rating-query';
import type { Services } from '../services';

const QUEUE_LIMIT = 200;

/** Reports and verdicts on one rating take turns, so that each sees what the last one did. */
export function lockRating(
  trx: Db,
  id: string,
): Promise<{ authorId: string; placeId: string; status: 'visible' | 'hidden' }> {
  return trx
    .selectFrom('ratings')
    .select(['authorId', 'placeId', 'status'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('rating'));
}

export async function countOpenReports(trx: Db, ratingId: string): Promise<number> {
  const { count } = await trx
    .selectFrom('ratings')
    .select(openReportCount.as('count'))
    .where('id', '=', ratingId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Files a report, and says whether it was the one that made the rating pending. */
export function reportRating(
  { db, now }: Services,
  reporterId: string,
  ratingId: string,
  report: ReportedRating['reports'][number],
): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const { authorId, status } = await lockRating(trx, ratingId);
    if (status === 'hidden') throw notFound('rating');
    if (authorId === reporterId) throw new ApiError(400, 'You cannot report your own rating.');

    const filed = await trx
      .insertInto('reports')
      .values({ ...report, ratingId, reporterId })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!filed || (await countOpenReports(trx, ratingId)) !== REPORTS_UNTIL_PENDING) return false;

    await trx
      .insertInto('pendingNotices')
      .values({ ratingId, dueAt: now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
    return true;
  });
}

export function reportsQueue(db: Db): Promise<ReportedRating[]> {
  const open = db.selectFrom('reports').select('ratingId').where('state', '=', 'open');
  return selectRatings(db)
    .select((eb) => [
      'members.isSuspended as authorIsSuspended',
      jsonArrayFrom(
        eb
          .selectFrom('reports')
          .select(['reason', 'note'])
          .whereRef('ratingId', '=', 'ratings.id')
          .where('state', '=', 'open')
          .orderBy('reports.id'),
      ).as('reports'),
    ])
    .where('ratings.id', 'in', open)
    .where('status', '=', 'visible')
    .orderBy(openReportCount, 'desc')
    .orderBy('position')
    .limit(QUEUE_LIMIT)
    .execute();
}
