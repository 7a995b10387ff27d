import { anyOf, NUMBER_START, part } from './patterns';

export interface Range {
  min: number;
  max: number;
}

/** A size converted to square inches or ounces, and the unit that it was written in. */
export interface Measurement {
  value: number | null;
  writtenIn: string;
}

export const FRACTION = anyOf('1/[2348]', '2/3', '3/[48]', '[57]/8');
export const MIXED_NUMBER = part`\d{1,2}[ -]${FRACTION}`;

/** The "12 or" in "12 or 14 inch": a further size that borrows the unit of the next. */
const ALTERNATIVE = new RegExp(
  part`${NUMBER_START}(?<![x×] ?)(\d{1,4}(?:\.\d{1,2})?)(?: ?(?:[-/,&]|or|to|and)){1,2} ?$`,
);
const WITH_FRACTION = /^(?:(\d+)[ -])?(\d)\/(\d)$/;
const THOUSANDS_COMMA = /^([1-9]),(?=\d{3}$)/;
const CONVERSION_TOLERANCE = 0.05;

/** Reads "1.5", "1,5", "1 1/2" and "1,500". */
export function amountOf(written: string): number {
  const [, whole = '0', numerator, denominator] = WITH_FRACTION.exec(written) ?? [];
  return numerator
    ? Number(whole) + Number(numerator) / Number(denominator)
    : Number(written.replace(THOUSANDS_COMMA, '$1').replace(',', '.'));
}

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Whether the amount at `index` ends a list or a range. A number below `least` is only a count. */
export function endsRange(text: string, index: number, least: number): boolean {
  return Number(ALTERNATIVE.exec(text.slice(0, index))?.[1]) >= least;
}

/** The one size that all the measurements state, as in "16 oz (454 g)". Else null. */
export function soleValue([first, ...others]: readonly Measurement[]): number | null {
  return others.every((other) => restates(other, first)) ? first.value : null;
}

function restates(a: Measurement, b: Measurement): boolean {
  if (a.value === null || b.value === null || a.writtenIn === b.writtenIn) return false;
  return Math.abs(a.value / b.value - 1) <= CONVERSION_TOLERANCE;
}
