import { WEEKDAY_NAMES } from '../prices/deal';
import { read, refuse, type Reading } from '../reading';

/** "Whole pizza", "WHOLE_PIZZA" and "whole-pizza" are one word to a reader. */
export function squashed(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Reads one of the given words, or a usual other spelling of it. */
export function choiceReader<Choice extends string>(
  choices: readonly Choice[],
  spellings: Record<string, Choice> = {},
): (text: string) => Reading<Choice> {
  const known = new Map(Object.entries(spellings));
  for (const choice of choices)
    known.set(squashed(choice), choice).set(`${squashed(choice)}s`, choice);
  return (text) => {
    const choice = known.get(squashed(text));
    return choice ? read(choice) : refuse(`Use one of: ${choices.join(', ')}.`);
  };
}

export function readYesOrNo(text: string): Reading<boolean> {
  if (/^(true|t|yes|y|1)$/i.test(text)) return read(true);
  return /^(false|f|no|n|0)$/i.test(text) ? read(false) : refuse('Write yes or no.');
}

/** A number with a decimal point or comma. */
export function readDecimal(text: string): Reading<number> {
  const plain = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?(\d{1,9}(\.\d{0,20})?|\.\d{1,20})$/.test(plain)
    ? read(Number(plain))
    : refuse('Enter a number.');
}

/** As readDecimal, for amounts that reach the thousands, where "1,200" could be read two ways. */
export function readAmount(text: string): Reading<number> {
  return /^\d{1,3},\d{3}$/.test(text.trim())
    ? refuse('This could mean two numbers. Leave out the comma, or use a decimal point.')
    : readDecimal(text);
}

/** "9.75" or "9.75%", in hundredths of a percent. */
export function readPercent(text: string): Reading<number> {
  const number = readDecimal(text.replace('%', ''));
  if (!number.ok) return number;
  // A spreadsheet stores a cell that shows 10% as 0.1.
  return number.value > 0 && number.value < 0.5 && !text.includes('%')
    ? refuse('This could be a share or a percentage. Write 10 for 10%.')
    : read(Math.round(number.value * 100));
}

function weekdayOf(name: string): number {
  const isName = /^[a-z]{3}(s|r|rs|(s|nes|rs|ur)?days?)?$/.test(name);
  return isName ? WEEKDAY_NAMES.findIndex((day) => name.startsWith(day.toLowerCase())) + 1 : 0;
}

/** "Mon-Thu", "tuesday, friday" or "weekends", as ISO weekdays. Null means every day. */
export function readWeekdays(text: string): Reading<number[] | null> {
  const spans = text
    .toLowerCase()
    .replace(/[\s.]+/g, ' ')
    .replace(/weekdays?/, 'mon-fri')
    .replace(/weekends?/, 'sat-sun')
    .replace(/daily|every ?day/, 'mon-sun')
    .replace(/ ?[-–—] ?| (to|through|thru) /g, '-')
    .split(/[ ,;/&|]|\band\b/)
    .filter(Boolean);

  const days = new Set<number>();
  for (const span of spans) {
    const [first, last = first, ...more] = span.split('-').map(weekdayOf);
    if (!first || !last || more.length > 0)
      return refuse('Name the days, like Mon-Thu or Tue, Fri.');
    for (let step = 0; step <= (last - first + 7) % 7; step++)
      days.add(((first + step - 1) % 7) + 1);
  }
  return read(days.size % 7 === 0 ? null : [...days].sort());
}
