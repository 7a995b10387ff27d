import { DAY_MS } from '../county/time';
import type { SourceType } from './price-entry';

export interface Observation {
  /** A county day, as YYYY-MM-DD. */
  day: string;
  priceCents: number;
  sourceType: SourceType;
  sourceNote: string | null;
}

export interface PriceMove extends Observation {
  /** Against the price before. Zero for the first observation. */
  changeCents: number;
}

export const RECENT_DAYS = 90;

/** The first observation, and each later one at which the price moved. */
export function movesOf(history: readonly Observation[]): PriceMove[] {
  return history
    .map((seen, index) => ({
      ...seen,
      changeCents: seen.priceCents - history[Math.max(index - 1, 0)].priceCents,
    }))
    .filter((move, index) => index === 0 || move.changeCents !== 0);
}

/** The lowest price seen in the last 90 days of the record, on the last day that it was seen. */
export function recentLow(history: readonly Observation[]): Observation | null {
  const latest = history.at(-1);
  if (!latest) return null;
  const since = Date.parse(latest.day) - RECENT_DAYS * DAY_MS;
  return history
    .filter((seen) => Date.parse(seen.day) >= since)
    .reduce((low, seen) => (seen.priceCents <= low.priceCents ? seen : low));
}
