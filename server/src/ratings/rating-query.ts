import { REPORTS_UNTIL_PENDING } from '@pizza/core/ratings/rating';
import { ratingFieldsSchema } from '@pizza/core/ratings/rating-schema';
import { sql, type NotNull } from 'kysely';
import type { Db } from '../db/database';

export const RATING_FIELDS = ratingFieldsSchema.keyof().options;

export const openReportCount = sql<number>`(
  select count(*) from reports where rating_id = ratings.id and state = 'open'
)`;

/** Ratings with their author's and place's names, for the caller to narrow. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it.
export function selectRatings(db: Db) {
  return db
    .selectFrom('ratings')
    .innerJoin('members', 'members.id', 'ratings.authorId')
    .innerJoin('places', 'places.id', 'ratings.placeId')
    .select(['ratings.id', 'placeId', 'authorId', 'nickname', 'places.name as placeName'])
    .select(RATING_FIELDS)
    .select(sql<boolean>`${openReportCount} >= ${REPORTS_UNTIL_PENDING}`.as('isPending'))
    .select(sql<boolean>`status = 'hidden'`.as('isHidden'))
    .$narrowType<{ nickname: NotNull }>();
}
