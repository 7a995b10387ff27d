import type { ReplyOf } from '@pizza/core/api/contract';
import type { OwnRating } from '@pizza/core/api/ratings';
import { visitDateProblem } from '@pizza/core/ratings/rating';
import type { RatingFields } from '@pizza/core/ratings/rating-schema';
import { requireActivePlace } from '../catalog/active-place';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { holds } from '../db/holds';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/page';
import { conflict, invalid, notFound } from '../http/refusals';
import type { Services } from '../services';
import { selectRatings } from './rating-query';

const alreadyRated = (): Error =>
  conflict(
    'You have already rated this place for that date. Edit that rating instead.',
    'visitDate',
  );

function checkVisitDate(visitDate: string, now: Date): void {
  const problem = visitDateProblem(visitDate, now.getTime());
  if (problem) throw invalid('visitDate', problem);
}

export async function postRating(
  { db, now }: Services,
  authorId: string,
  placeId: string,
  fields: RatingFields,
): Promise<{ id: string }> {
  checkVisitDate(fields.visitDate, now());
  await requireActivePlace(db, placeId);
  const posted = await db
    .insertInto('ratings')
    .values({ ...fields, authorId, placeId })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (posted) return posted;

  const earlier = await selectRatings(db)
    .where('authorId', '=', authorId)
    .where('placeId', '=', placeId)
    .where('visitDate', '=', fields.visitDate)
    .executeTakeFirst();
  if (!earlier || !holds(earlier, fields)) throw alreadyRated();
  return earlier;
}

export function ownRating(db: Db, authorId: string, id: string): Promise<OwnRating> {
  return selectRatings(db)
    .where('ratings.id', '=', id)
    .where('authorId', '=', authorId)
    .executeTakeFirstOrThrow(() => notFound('rating'));
}

export async function ownRatings(
  db: Db,
  authorId: string,
  before = NEWEST,
): Promise<ReplyOf<'GET /me/ratings'>> {
  const rows = await selectRatings(db)
    .select('position')
    .where('authorId', '=', authorId)
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows, ({ position }) => position);
}

/** Leaves the status and the reports alone: an edit is no way out of moderation. */
export async function editRating(
  { db, now }: Services,
  authorId: string,
  id: string,
  fields: RatingFields,
): Promise<void> {
  const stored = await ownRating(db, authorId, id);
  // A rating stays editable after its visit has turned a year old.
  if (fields.visitDate !== stored.visitDate) checkVisitDate(fields.visitDate, now());
  await db
    .updateTable('ratings')
    .set({ ...fields, updatedAt: now() })
    .where('id', '=', id)
    .execute()
    .catch(ifDuplicate(alreadyRated));
}

export async function deleteRating(db: Db, authorId: string, id: string): Promise<void> {
  await db
    .deleteFrom('ratings')
    .where('id', '=', id)
    .where('authorId', '=', authorId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('rating'));
}
