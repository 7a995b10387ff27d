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

// The members that the viewer has blocked or is blocked by.
const blockedFor = (viewer: string): string => `blocked as (
  select blocked_id as id from blocks where blocker_id = ${viewer}
  union all select blocker_id from blocks where blocked_id = ${viewer}
)`;

// Null if the viewer's blocks or reports make the place's ratings differ from a guest's.
const sharedVersionFor = (viewer: string, place: string): string => `
select concat(
  (select ratings_version from installation),
  (select version from rating_totals where place_id = ${place})
) as version
from places
where id = ${place} and active
  and not exists (
    select from ratings where place_id = ${place} and author_id = any (array(select id from blocked))
  )
  and not exists (
    select from reports join ratings on ratings.id = rating_id
    where reporter_id = ${viewer} and place_id = ${place}
  )`;

const SHARED_VERSIONS = `
select (with ${blockedFor('"viewerId"')} ${sharedVersionFor('"viewerId"', '"placeId"')})
from rows from (json_to_recordset($1) as ("viewerId" uuid, "placeId" text)) with ordinality
order by ordinality`;

/** A viewer's sums are the place's running totals less the few ratings that are blocked. */
export const RATINGS_PAGE = `
with ${blockedFor('$1')},
visible as not materialized (
  select * from ratings
  where place_id = $2 and status = 'visible' and author_id not in (select id from blocked)
)
select
  (${sharedVersionFor('$1', '$2')}),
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
with ${blockedFor('$1')},
unseen as (
  select place_id, count(*), sum(quality) as quality from ratings
  where author_id = any (array(select id from blocked)) and status = 'visible' group by place_id
)
select place_id as id, totals.count - coalesce(unseen.count, 0) as count,
  totals.quality - coalesce(unseen.quality, 0) as quality
from rating_totals totals left join unseen using (place_id)
where place_id not in (select id from places where not active)`;

interface PageRow extends Scores {
  version: string | null;
  count: number;
  amounts: number[];
  ratings: (ListedRating & { position: number })[];
}

/** Someone who looks at a place's ratings. A guest has no id. */
export interface Visit {
  viewerId: string | null;
  placeId: string;
}

export async function sharedVersions(
  pool: Pool,
  visits: readonly Visit[],
): Promise<(string | null)[]> {
  const { rows } = await pool.query<Pick<PageRow, 'version'>>({
    name: 'shared-versions',
    text: SHARED_VERSIONS,
    values: [JSON.stringify(visits)],
  });
  return rows.map(({ version }) => version);
}

/** A page, and its shared version at the same moment. */
export async function ratingsPage(
  pool: Pool,
  { viewerId, placeId }: Visit,
  before = NEWEST,
): Promise<{ page: ReplyOf<'GET /places/:id/ratings'>; version: string | null }> {
  const { rows } = await pool.query<PageRow>({
    name: 'ratings-page',
    text: RATINGS_PAGE,
    values: [viewerId, placeId, before],
  });
  if (rows.length === 0) throw notFound('place');
  const [{ version, count, amounts, ratings, ...sums }] = rows;
  const { items, next } = toPage(ratings, ({ position }) => position);
  const page = {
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
  return { page, version };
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
