import { countyDay, DAY_MS, HOUR_MS, MINUTE_MS } from '../county/time';
import { counted } from '../words';

export type Freshness = 'fresh' | 'aging' | 'stale' | 'unknown';

export const FRESH_DAYS = 7;
export const AGING_DAYS = 30;

export const FRESHNESS_LABELS: Record<Freshness, string> = {
  fresh: 'Fresh',
  aging: 'Aging',
  stale: 'Stale',
  unknown: 'Refresh date unknown',
};

export function freshnessOf(refreshedAt: number | null, now: number): Freshness {
  if (refreshedAt === null) return 'unknown';
  const days = Math.floor((now - refreshedAt) / DAY_MS);
  if (days <= FRESH_DAYS) return 'fresh';
  return days <= AGING_DAYS ? 'aging' : 'stale';
}

/** A price of unknown age is trusted no more than a stale one. */
export function isDoubtful(freshness: Freshness): boolean {
  return freshness === 'stale' || freshness === 'unknown';
}

/** "3 days ago". Counts days up to two months, so that the age explains the label beside it. */
export function timeAgo(moment: number, now: number): string {
  const elapsed = now - moment;
  const ago = (unit: string, length: number): string =>
    `${counted(Math.floor(elapsed / length), unit)} ago`;
  if (elapsed < 2 * MINUTE_MS) return 'just now';
  if (elapsed < HOUR_MS) return ago('minute', MINUTE_MS);
  if (elapsed < DAY_MS) return ago('hour', HOUR_MS);
  if (elapsed < 61 * DAY_MS) return ago('day', DAY_MS);
  return elapsed < 365 * DAY_MS ? ago('month', 30.5 * DAY_MS) : ago('year', 365 * DAY_MS);
}

export const FUTURE_DATE = 'The date cannot be in the future.';

/** Dates compare by county day, so a clock that runs a little fast is no fault. */
export function isFuture(moment: string, now: number): boolean {
  return Date.parse(moment) > now && countyDay(Date.parse(moment)) > countyDay(now);
}
