import { DateTime } from 'luxon';
import { COUNTY_ZONE, HOUR_MS, MINUTE_MS } from '../county/time';
import { memoize } from '../memoize';
import { read, refuse, type Reading } from '../reading';

// Dates are first read as if the clock showed UTC, since work in a named zone is slow.
const ON_THE_CLOCK = { zone: 'utc', locale: 'en-US' };

// Tried once separators have become spaces. Where the month is a number, it comes before the day.
const DAY_FORMATS = ['M d yy', 'yyyy M d', 'LLL d yy', 'd LLL yy', 'yyyy LLL d'];
const parserFor = memoize((format: string) => DateTime.buildFormatParser(format, ON_THE_CLOCK));

const ISO = /^(\d{4}-\d\d-\d\d|\d{8})(?:[T ](\d\d:?\d\d[\d:.]*) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i;
const TIME = /(?:,| at)? ([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?(?: ?([ap])\.?m?\.?)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const DOTTED = /^\d{1,2}\. ?\d{1,2}\. ?\d{2,4}\b/;
const NUMERIC = /^(\d{1,2})[ /-]+(\d{1,2})[ /-]+\d{2,4}\b/;

// A date cell that has lost its format shows as the days since 30 December 1899.
const EXCEL_SERIAL = /^[3-7]\d{4}(\.\d+)?$/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const countyHour = memoize((hourOnClock: number) =>
  DateTime.fromMillis(hourOnClock * HOUR_MS, ON_THE_CLOCK)
    .setZone(COUNTY_ZONE, { keepLocalTime: true })
    .toMillis(),
);

function dayFromWords(text: string): number {
  const words = text
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\b([a-z]{3})(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)\b/i, '$1')
    .replace(/[\s,./-]+/g, ' ');
  for (const format of DAY_FORMATS) {
    const day = DateTime.fromFormatParser(words, parserFor(format), ON_THE_CLOCK);
    if (day.isValid) return day.toMillis();
  }
  return NaN;
}

function fromWords(text: string): number {
  const [time = '', hours = '0', minute = '0', second = '0', half = ''] = TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const day = dayFromWords(text.slice(0, text.length - time.length));
  return day + hour * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * 1_000;
}

/** Epoch milliseconds, taking a time without a zone for UTC. NaN is not a date. */
function parse(text: string): { moment: number; hasZone?: boolean } {
  const [, day, time = '00', zone = ''] = ISO.exec(text) ?? [];
  if (day) {
    const iso = `${day}T${time}${zone.replace(/UTC/i, 'Z')}`;
    return { moment: DateTime.fromISO(iso, ON_THE_CLOCK).toMillis(), hasZone: zone !== '' };
  }
  if (!EXCEL_SERIAL.test(text)) return { moment: fromWords(text) };
  return { moment: EXCEL_EPOCH + Math.round(Number(text) * 24 * 60) * MINUTE_MS };
}

const tidied = (text: string): string => text.trim().replace(/\s+/g, ' ').replace(WEEKDAY, '');

/** Whether a date such as 25/12/2026 can only have been written day first. */
export function isDayFirst(text: string): boolean {
  const [, first, second] = NUMERIC.exec(tidied(text)) ?? [];
  return Number(first) > 12 && Number(first) <= 31 && Number(second) <= 12;
}

export function hasNumericMonth(text: string): boolean {
  return NUMERIC.test(tidied(text));
}

export const DAY_FIRST =
  'Dates are read month first, but this sheet puts the day first. Write them like 2027-01-31.';

/** Reads a date as people and spreadsheets write it, as epoch milliseconds. No zone is county time. */
export function readDate(typed: string): Reading<number> {
  const text = tidied(typed);
  if (isDayFirst(text)) return refuse(DAY_FIRST);
  if (DOTTED.test(text))
    return refuse('This could be day first or month first. Write it like 2027-01-31.');
  const { moment, hasZone } = parse(text);
  if (Number.isNaN(moment)) return refuse('This is not a date. Write it like 2027-01-31.');
  if (moment < Date.UTC(2000) || moment >= Date.UTC(2100))
    return refuse('Enter a date in this century.');
  return read(hasZone ? moment : countyHour(Math.floor(moment / HOUR_MS)) + (moment % HOUR_MS));
}
