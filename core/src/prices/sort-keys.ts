import { DAY_MS, HOUR_MS, MINUTE_MS } from '../county/time';
import { centsPerSlice } from '../value/portions';
import { freshnessOf, isDoubtful } from './freshness';
import { MAX_PRICE_CENTS, type PriceEntry } from './price-entry';

/** A whole number below 2,100,000,000. The lower it is, the earlier the price is listed. */
export type SortKey = (entry: PriceEntry, now: number) => number;

const UNKNOWN_AGE = 20_000;
const WORST_VALUE = 100_000_000;

/** As fine as the row's "refreshed … ago" and no finer, so that equal ages sort by price. */
function ageRank(refreshedAt: number | null, now: number): number {
  if (refreshedAt === null) return UNKNOWN_AGE;
  const elapsed = Math.max(now - refreshedAt, MINUTE_MS);
  if (elapsed < HOUR_MS) return Math.floor(elapsed / MINUTE_MS);
  return elapsed < DAY_MS ? 60 + Math.floor(elapsed / HOUR_MS) : 84 + Math.floor(elapsed / DAY_MS);
}

/** Meals of unknown size come after every known value, and things that are not meals last of all. */
function valueRank(entry: PriceEntry): number {
  const perSlice = centsPerSlice(entry);
  if (perSlice !== null) return Math.min(Math.round(perSlice * 1_000), WORST_VALUE);
  return WORST_VALUE * (entry.item.isMeal ? 2 : 3) + entry.priceCents;
}

/** Among equals, a price that we trust comes before one that we doubt. */
function trustedFirst(rank: number, { refreshedAt }: PriceEntry, now: number): number {
  return rank * 2 + (isDoubtful(freshnessOf(refreshedAt, now)) ? 1 : 0);
}

const priceKey: SortKey = (entry, now) => trustedFirst(entry.priceCents, entry, now);

export const SORTS = ['price', 'value', 'distance', 'freshness'] as const;

/** With no origin, the distance sort goes by the place's name. */
export type Sort = (typeof SORTS)[number];

export const SORT_KEYS: Record<Sort, SortKey> = {
  price: priceKey,
  value: (entry, now) => trustedFirst(valueRank(entry), entry, now),
  // It orders the places, and this the prices within each.
  distance: priceKey,
  freshness: ({ refreshedAt, priceCents }, now) =>
    ageRank(refreshedAt, now) * (MAX_PRICE_CENTS + 1) + priceCents,
};

export function cheapestFirst(prices: readonly PriceEntry[], now: number): PriceEntry[] {
  return [...prices].sort((a, b) => priceKey(a, now) - priceKey(b, now));
}
