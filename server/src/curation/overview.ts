import type { ReplyOf } from '@pizza/core/api/contract';
import type { PlaceSummary } from '@pizza/core/api/curation';
import { countyDay, DAY_MS } from '@pizza/core/county/time';
import { AGING_DAYS, FRESH_DAYS } from '@pizza/core/prices/freshness';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';

/** The prices that residents see now, each with the time that it was last vouched for. */
const shownPrices = (now: Date): RawBuilder<unknown> => sql`(
  select entry.place_id, coalesce(confirmed_at, refreshed_at) as vouched_at
  from price_entries entry
  left join confirmed_prices on price_entry_id = entry.id
  where retired_at is null and coalesce(deal ->> 'endsOn' >= ${countyDay(now.getTime())}, true)
)`;

export async function overview(db: Db, now: Date): Promise<ReplyOf<'GET /curator/overview'>> {
  const within = (days: number): Date => new Date(now.getTime() - (days + 1) * DAY_MS);
  type Counts = Record<'total' | 'fresh' | 'recent' | 'reportedRatings' | 'openChecks', number>;
  const { rows } = await sql<Counts>`
    select count(*) as total,
      count(*) filter (where vouched_at > ${within(FRESH_DAYS)}) as fresh,
      count(*) filter (where vouched_at > ${within(AGING_DAYS)}) as recent,
      (select count(distinct rating_id) from reports join ratings on ratings.id = rating_id
        where state = 'open' and status = 'visible') as reported_ratings,
      (select count(*) from waiting_checks) as open_checks
    from ${shownPrices(now)} shown join places on places.id = place_id and active`.execute(db);
  const [{ total, fresh, recent, ...waiting }] = rows;
  return { freshness: { fresh, aging: recent - fresh, stale: total - recent }, ...waiting };
}

/**
 * Disputed places first, then those longest unchecked. A place is as old as its oldest price, and
 * one that has never had a price or a check is oldest of all. Deactivated places come last.
 */
export async function recheckQueue(db: Db, now: Date): Promise<PlaceSummary[]> {
  const { rows } = await sql<Omit<PlaceSummary, 'checkedAt'> & { checkedAt: Date | null }>`
    select id, name, type, chain_name, address, active,
      coalesce(menu.prices, 0) as prices, coalesce(disputed.checks, 0) as disputes,
      case when menu.prices is null then place_checks.checked_at else menu.oldest end as checked_at
    from places
    left join place_checks on place_checks.place_id = id
    left join (
      select place_id, count(*) as prices,
        case when every(vouched_at is not null) then min(vouched_at) end as oldest
      from ${shownPrices(now)} shown group by place_id
    ) menu on menu.place_id = id
    left join (
      select place_id, count(*) as checks from waiting_checks
      where price_entry_id is not null group by place_id
    ) disputed on disputed.place_id = id
    order by active desc, disputes desc, checked_at nulls first, name, address`.execute(db);
  return rows.map((row) => ({ ...row, checkedAt: row.checkedAt?.toISOString() ?? null }));
}
