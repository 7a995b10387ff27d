import {
  amountOf,
  endsRange,
  FRACTION,
  isWithin,
  MIXED_NUMBER,
  soleValue,
  type Measurement,
  type Range,
} from './amounts';
import { allMatches, anyOf, NUMBER_START, part, TIMES, WORD_END } from './patterns';
import { namesSide } from './sides';

export interface StatedWeight {
  ounces: number;
  /** How many times the text itself counts the weight: 2 for "2 x 16 oz". */
  count: number;
  /** Whether it is said to be one piece's weight, as in "16 oz each". */
  isEach: boolean;
}

const PLAUSIBLE_OUNCES: Range = { min: 2, max: 240 };
const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_BY_INITIAL: Record<string, number> = {
  o: 1,
  l: 16,
  p: 16,
  g: 1 / GRAMS_PER_OUNCE,
  k: 1000 / GRAMS_PER_OUNCE,
};
/** Above this, "24/12 oz" is as likely 24 pieces that weigh 12 oz together. */
const LARGEST_SURE_PACK = 6;

const OUNCES = anyOf('ozs?', 'ounces?');
const POUNDS = anyOf('lbs?', 'pounds?');
const KILOS = anyOf('kgs?', 'kilo(?:gram)?s?');
const UNIT = anyOf(OUNCES, POUNDS, KILOS, 'g[rm]?', 'grams?');
const AMOUNT = anyOf(
  MIXED_NUMBER,
  part`${FRACTION}(?=[ -]?(?:${POUNDS}|${KILOS}))`,
  part`\d{1,4}(?:[.,]\d{1,3})?`,
  part`(?<![a-z])\.\d{1,3}`,
);
// Lazy, so that "1/2 lb" is tried as a fraction before it is tried as a pack.
const COUNT_BEFORE = part`(?:(\d{1,3}) ?(/|(?:(?:ct|count|pk|pack) ?)?${TIMES}) ?)??`;
const ODD_OUNCES = part`(?:(?<=${POUNDS})\.?,? ?(${AMOUNT}) ?${OUNCES})?`;
const COUNT_AFTER = part`(?: ?${TIMES} ?(\d\d?)\b)?`;
const EACH = part`([ /](?:each|ea|apiece|per (?:pizza|slice))\b)?`;
const NUTRIENT = part` (?:of )?(?:protein|fat|fiber|sugar|(?:net )?carbs?)`;
const WEIGHT = new RegExp(
  part`${NUMBER_START}${COUNT_BEFORE}(${AMOUNT})[ -]?(${UNIT})${ODD_OUNCES}${WORD_END}` +
    part`(?!${NUTRIENT})\.?${COUNT_AFTER}${EACH}`,
  'g',
);
const INTRODUCES_EXTRA = /(?:[&+]|\b(?:and|with|plus|free|over)|\bw\/) ?(?:an? |\d )?$/;
// Shops write "16 oz (pack of 2)" for 16 ounces and for 32.
const PACK_OF = /\b(?:pack|case) of \d/;
const LOOSE_COUNT = /(?:^|\()[2-9]\)? $/;

/** Undefined if the text gives no weight, null if it gives none that is surely the pizza's. */
export function statedWeight(text: string): StatedWeight | null | undefined {
  const matches = allMatches(WEIGHT, text);
  if (matches.length === 0) return undefined;
  if (namesSide(text) || PACK_OF.test(text) || matches.some(isDoubtful)) return null;

  const ounces = soleValue(matches.map(measure));
  if (ounces === null) return null;
  const [[, countBefore, , , , , countAfter, each]] = matches;
  return { ounces, count: Number(countBefore ?? countAfter ?? 1), isEach: Boolean(each) };
}

function isDoubtful(match: RegExpExecArray): boolean {
  const [, count, sign] = match;
  const before = match.input.slice(0, match.index);
  return (
    (sign === '/' && Number(count) > LARGEST_SURE_PACK) ||
    INTRODUCES_EXTRA.test(before) ||
    LOOSE_COUNT.test(before) ||
    endsRange(match.input, match.index, 1)
  );
}

function measure([, , , amount, unit, oddOunces = '0']: RegExpExecArray): Measurement {
  const ounces = amountOf(amount) * OUNCES_BY_INITIAL[unit.charAt(0)] + amountOf(oddOunces);
  return { value: isWithin(ounces, PLAUSIBLE_OUNCES) ? ounces : null, writtenIn: unit };
}
