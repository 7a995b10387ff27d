import type { ReplyOf } from '@pizza/core/api/contract';
import type { ListedRating } from '@pizza/core/api/ratings';
import {
  averageOf,
  REPORTS_UNTIL_PENDING,
  typicalAmount,
  type Scores,
} from '@pizza/core/ratings/rating';
import type { Pool } from 'pg';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/page';
import { notFound } from '../http/refusals';

// Recent visits say more about today's bill than old ones, and a bound keeps the query's cost flat.
const AMOUNTS_FOR_TYPICAL = 50;

// The members that the viewer ($1) has blocked or is blocked by.
const BLOCKED = `blocked as (
  select blocked_id as id from blocks where blocker_id = $1
  union select blocker_id from blocks where blocked_id = $1
)`;

/** A viewer's sums are the place's running totals less the few ratings that are blocked. */
export const RATINGS_PAGE = `
with ${BLOCKED},
visible as not materialized (
  select * from ratings
  where place_id = $2 and status = 'visible' and author_id not in (select id from blocked)
)
select
  coalesce(totals.count, 0) - unseen.count as count,
  totals.quality - unseen.quality as quality,
  totals.value - unseen.value as value,
  totals.price_accuracy - unseen.price_accuracy as "priceAccuracy",
  totals.fulfillment_score - unseen.fulfillment_score as "fulfillmentScore",
  to_json(array(
    select amount_paid_cents from visible where amount_paid_cents > 0
    order by position desc limit ${AMOUNTS_FOR_TYPICAL}
  )) as amounts,
  (
    select coalesce(json_agg(rating), '[]') from (
      select id, position, place_id as "placeId", author_id as "authorId", quality, value,
        price_accuracy as "priceAccuracy", fulfillment_score as "fulfillmentScore",
        fulfillment_method as "fulfillmentMethod", amount_paid_cents as "amountPaidCents",
        visit_date as "visitDate", comment,
        (select nickname from members where members.id = author_id),
        (select count(*) >= ${REPORTS_UNTIL_PENDING} from reports
          where rating_id = visible.id and state = 'open') as "isPending",
        exists (select from reports
          where rating_id = visible.id and reporter_id = $1) as "reportedByViewer"
      from visible where position < $3 order by position desc limit ${PAGE_LIMIT}
    ) rating
  ) as ratings
from places
left join rating_totals totals on totals.place_id = places.id
cross join (
  select count(*), coalesce(sum(quality), 0) as quality, coalesce(sum(value), 0) as value,
    coalesce(sum(price_accuracy), 0) as price_accuracy,
    coalesce(sum(fulfillment_score), 0) as fulfillment_score
  from ratings
  where author_id = any (array(select id from blocked)) and place_id = $2 and status = 'visible'
) unseen
where places.id = $2 and places.active`;

const QUALITY_SUMS = `
with ${BLOCKED},
unseen as (
  select place_id, count(*), sum(quality) as quality from ratings
  where author_id = any (array(select id from blocked)) and status = 'visible' group by place_id
)
select place_id as id, totals.count - coalesce(unseen.count, 0) as count,
  totals.quality - coalesce(unseen.quality, 0) as quality
from rating_totals totals left join unseen using (place_id)
where place_id not in (select id from places where not active)`;

interface PageRow extends Scores {
  count: number;
  amounts: number[];
  ratings: (ListedRating & { position: number })[];
}

export async function ratingsPage(
  pool: Pool,
  viewerId: string | null,
  placeId: string,
  before = NEWEST,
): Promise<ReplyOf<'GET /places/:id/ratings'>> {
  const { rows } = await pool.query<PageRow>({
    name: 'ratings-page',
    text: RATINGS_PAGE,
    values: [viewerId, placeId, before],
  });
  if (rows.length === 0) throw notFound('place');
  const [{ count, amounts, ratings, ...sums }] = rows;
  const { items, next } = toPage(ratings, ({ position }) => position);
  return {
    items: items.map(({ position, ...rating }) => rating),
    next,
    summary: {
      count,
      quality: averageOf(sums.quality, count),
      value: averageOf(sums.value, count),
      priceAccuracy: averageOf(sums.priceAccuracy, count),
      fulfillmentScore: averageOf(sums.fulfillmentScore, count),
      typicalPaidCents: typicalAmount(amounts),
    },
  };
}

export async function qualityAverages(
  pool: Pool,
  viewerId: string | null,
): Promise<ReplyOf<'GET /quality-averages'>> {
  const { rows } = await pool.query<{ id: string; count: number; quality: number }>({
    name: 'quality-sums',
    text: QUALITY_SUMS,
    values: [viewerId],
  });
  const averages: Record<string, number> = {};
  for (const { id, count, quality } of rows) {
    const average = averageOf(quality, count);
    if (average !== null) averages[id] = average;
  }
  return averages;
}
