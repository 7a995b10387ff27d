import { countyDay, countyTime } from '../county/time';

export const SCORES = ['quality', 'value', 'priceAccuracy', 'fulfillmentScore'] as const;
export type Score = (typeof SCORES)[number];
export type Scores = Record<Score, number>;

export const SCORE_LABELS: Record<Score, string> = {
  quality: 'Quality',
  value: 'Value',
  priceAccuracy: 'Price accuracy',
  fulfillmentScore: 'Fulfillment',
};

export const FULFILLMENT_METHODS = ['pickup', 'delivery', 'dine_in', 'grocery'] as const;
export type FulfillmentMethod = (typeof FULFILLMENT_METHODS)[number];

export const FULFILLMENT_LABELS: Record<FulfillmentMethod, string> = {
  pickup: 'Pickup',
  delivery: 'Delivery',
  dine_in: 'Dine-in',
  grocery: 'Grocery purchase',
};

export const REPORT_REASONS = ['spam', 'offensive', 'false_price', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  offensive: 'Offensive',
  false_price: 'False price',
  other: 'Other',
};

export const MAX_COMMENT_LENGTH = 500;
export const MIN_RATINGS_FOR_AVERAGE = 3;
export const REPORTS_UNTIL_PENDING = 3;

/** A mean to one decimal place, or null while there are too few ratings to trust it. */
export function averageOf(sum: number, count: number): number | null {
  return count < MIN_RATINGS_FOR_AVERAGE ? null : Math.round((sum * 10) / count) / 10;
}

/** The median, which one party-sized order cannot drag. Null while there are too few amounts. */
export function typicalAmount(cents: readonly number[]): number | null {
  if (cents.length < MIN_RATINGS_FOR_AVERAGE) return null;
  const sorted = [...cents].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

/** The county days on which a visit may be rated: the past year, up to today. */
export function visitDateRange(now: number): { earliest: string; latest: string } {
  return {
    earliest: countyDay(countyTime(now).minus({ years: 1 }).toMillis()),
    latest: countyDay(now),
  };
}

export function visitDateProblem(visitDate: string, now: number): string | null {
  const { earliest, latest } = visitDateRange(now);
  if (visitDate > latest) return 'The visit date cannot be in the future.';
  return visitDate < earliest ? 'The visit must be within the past year.' : null;
}
