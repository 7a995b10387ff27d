import { DateTime } from 'luxon';
import { COUNTY_ZONE } from '../county/time';
import { read, refuse, type Reading } from '../reading';

const IN_COUNTY = { zone: COUNTY_ZONE, locale: 'en-US' };

// Tried once separators have become spaces. Where the month is a number, it comes before the day.
const DAY_FORMATS = ['yyyy M d', 'M d yy', 'LLL d yy', 'd LLL yy', 'yyyy LLL d'];

const ISO = /^(\d{4}-\d\d-\d\d|\d{8})(?:[T ](\d\d:?\d\d[\d:.]*) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i;
const TIME = /(?:,| at)? (\d{1,2}):(\d\d)(?::(\d\d))? ?([ap])?\.?m?\.?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const DOTTED = /^\d{1,2}\. ?\d{1,2}\. ?\d{2,4}\b/;
const NUMERIC = /^(\d{1,2})[/-](\d{1,2})[/-]\d{2,4}\b/;

// A date cell that has lost its format shows as the days since 30 December 1899.
const EXCEL_SERIAL = /^[3-7]\d{4}(\.\d+)?$/;
const EXCEL_EPOCH = DateTime.fromISO('1899-12-30', { zone: 'utc' });

function fromWords(text: string): DateTime | undefined {
  const [time = '', hours = '0', minute = '0', second = '0', half = ''] = TIME.exec(text) ?? [];
  const day = text
    .slice(0, text.length - time.length)
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\b([a-z]{3})(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)\b/i, '$1')
    .replace(/[\s,./-]+/g, ' ');
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return DAY_FORMATS.map((format) => DateTime.fromFormat(day, format, IN_COUNTY))
    .find((date) => date.isValid && hour < 24 && Number(minute) < 60)
    ?.set({ hour, minute: Number(minute), second: Number(second) });
}

function parse(text: string): DateTime | undefined {
  const [, day, time, zone = ''] = ISO.exec(text) ?? [];
  if (day)
    return DateTime.fromISO(time ? `${day}T${time}${zone.replace(/UTC/i, 'Z')}` : day, IN_COUNTY);
  if (!EXCEL_SERIAL.test(text)) return fromWords(text);
  const minutes = Math.round(Number(text) * 24 * 60);
  return EXCEL_EPOCH.plus({ minutes }).setZone(COUNTY_ZONE, { keepLocalTime: true });
}

/** Whether a date such as 25/12/2026 can only have been written day first. */
export function isDayFirst(text: string): boolean {
  const [, first, second] = NUMERIC.exec(text) ?? [];
  return Number(first) > 12 && Number(first) <= 31 && Number(second) <= 12;
}

export function hasNumericMonth(text: string): boolean {
  return NUMERIC.test(text);
}

export const DAY_FIRST =
  'Dates are read month first, but this sheet puts the day first. Write them like 2027-01-31.';

/** Reads a date as people and spreadsheets write it, as epoch milliseconds. No zone is county time. */
export function readDate(typed: string): Reading<number> {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (isDayFirst(text)) return refuse(DAY_FIRST);
  if (DOTTED.test(text))
    return refuse('This could be day first or month first. Write it like 2027-01-31.');
  const date = text.length <= 60 ? parse(text) : undefined;
  if (!date?.isValid) return refuse('This is not a date. Write it like 2027-01-31.');
  return date.year >= 2000 && date.year < 2099
    ? read(date.toMillis())
    : refuse('Enter a date in this century.');
}
