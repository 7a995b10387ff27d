import type { Observation } from '@pizza/core/prices/history';
import { sql } from 'kysely';
import type { Db } from '../db/database';

const MAX_DAYS = 2_000;

/** One observation for each county day: on the same day, the later write wins. */
export async function priceHistory(db: Db, priceId: number): Promise<Observation[]> {
  const day = sql<string>`county_day(observed_at)`;
  const newestFirst = await db
    .selectFrom('priceHistory as seen')
    .innerJoin('priceEntries', 'priceEntries.id', 'seen.priceEntryId')
    .innerJoin('places', 'places.id', 'priceEntries.placeId')
    .distinctOn(day)
    .select([day.as('day'), 'seen.priceCents', 'seen.sourceType', 'seen.sourceNote'])
    .where('priceEntryId', '=', priceId)
    .where('places.active', '=', true)
    .where('observedAt', 'is not', null)
    .orderBy(day, 'desc')
    .orderBy('seen.id', 'desc')
    .limit(MAX_DAYS)
    .execute();
  return newestFirst.reverse();
}
