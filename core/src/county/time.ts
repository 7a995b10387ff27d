import { DateTime } from 'luxon';

export const COUNTY_ZONE = 'America/New_York';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant on the county's clock, whatever zone this device or server is in. */
export function countyTime(epochMs: number): DateTime {
  return DateTime.fromMillis(epochMs, { zone: COUNTY_ZONE, locale: 'en-US' });
}

/** The date on the county's calendar, as YYYY-MM-DD. Such dates compare correctly as strings. */
export function countyDay(epochMs: number): string {
  // Loading the zone's rules would hold up the first screen, and they matter for only an hour a day.
  const [inWinter, inSummer] = [5, 4].map(
    (hours) => new Date(epochMs - hours * HOUR_MS).toISOString().split('T')[0],
  );
  return inWinter === inSummer ? inWinter : countyTime(epochMs).toFormat('yyyy-MM-dd');
}

/** "Jan 7, 2027" for a YYYY-MM-DD date. */
export function formatDay(day: string): string {
  return DateTime.fromISO(day, { zone: 'utc', locale: 'en-US' }).toFormat('LLL d, yyyy');
}

/** "6:05 PM" today, and "Jan 6, 6:05 PM" on any other day. */
export function formatMoment(epochMs: number, now: number): string {
  const isToday = countyDay(epochMs) === countyDay(now);
  return countyTime(epochMs).toFormat(isToday ? 'h:mm a' : 'LLL d, h:mm a');
}

export function startOfCountyDay(day: string): number {
  return DateTime.fromISO(day, { zone: COUNTY_ZONE }).toMillis();
}
