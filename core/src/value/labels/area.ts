import {
  amountOf,
  endsRange,
  isWithin,
  MIXED_NUMBER,
  soleValue,
  type Measurement,
  type Range,
} from './amounts';
import { allMatches, anyOf, anyWord, NUMBER_START, part, TIMES, WORD_END } from './patterns';
import { SIDE } from './sides';
import { namesSeveralSizes } from './size-names';

const PLAUSIBLE_INCHES: Range = { min: 4, max: 40 };
const CM_PER_INCH = 2.54;
/** Below this, the 6 of `6 x 12"` is as likely a count as a side. */
const SHORTEST_SURE_SIDE = 8;

const LENGTH = anyOf(MIXED_NUMBER, part`\d{1,3}(?:\.\d{1,2}|,\d)?(?!\d)`);
const IN = part`in(?![ -](?:a|an|the|store|town)\b)`;
const UNIT_WORD = anyOf('inch(?:es)?', IN, 'cm', 'centimet(?:er|re)s?');
const UNIT = part`[ -]?(?:"|${UNIT_WORD}(?:${WORD_END}|(?=x))\.?)`;
const BY = part` ?(?:${TIMES}|by) ?`;
const SMALL_COUNT = part`[1-4]${BY}`;

export const DIAMETER = part`${LENGTH}${UNIT}`;

const RECTANGLE = part`(?!${SMALL_COUNT})(${LENGTH})(${UNIT})?${BY}(?![1-4]\b)(${LENGTH})(${UNIT})?`;
const OF_SOMETHING_ELSE = part`[.,]\d|[ -]?(?:oz|ounces?|lbs?|g|ct|${SIDE}(?! pizza))\b`;
const SHAPE = new RegExp(
  part`${NUMBER_START}(?:${RECTANGLE}|(${LENGTH})(${UNIT}))(?!${OF_SOMETHING_ELSE})`,
  'g',
);

const ROUND = anyWord('round');
const SQUARE = anyWord('square(?![ -](?:cut|slices?))');
const SELDOM_ROUND = anyWord(
  'sicilian|grandma|detroit|sheet|rectangle|rectangular|oval|heart|long',
);
const SEVERAL_PIZZAS = anyWord('pizzas|pies');

/** One pizza's area. Undefined if the text gives no measurement, null if it gives no sure one. */
export function statedArea(text: string, wholeText: string): number | null | undefined {
  const shapes = allMatches(SHAPE, text).map((match) => measure(match, wholeText));
  if (shapes.length === 0) return undefined;
  return namesSeveralSizes(text) ? null : soleValue(shapes);
}

/** The area for a diameter, or null if the text suggests a pizza that has none. */
export function roundArea(diameterIn: number, text: string): number | null {
  const isRound = ROUND.test(text) || !(SQUARE.test(text) || SELDOM_ROUND.test(text));
  return isRound && isWithin(diameterIn, PLAUSIBLE_INCHES) ? Math.PI * (diameterIn / 2) ** 2 : null;
}

function measure(match: RegExpExecArray, wholeText: string): Measurement {
  const [, width, widthUnit, length, lengthUnit, across, acrossUnit] = match;
  const unit = acrossUnit ?? lengthUnit ?? widthUnit ?? '';
  const writtenIn = unit.includes('m') ? 'cm' : 'in';
  const inches = (written: string): number =>
    amountOf(written) / (writtenIn === 'cm' ? CM_PER_INCH : 1);

  if (endsRange(match.input, match.index, PLAUSIBLE_INCHES.min)) return { value: null, writtenIn };
  if (across) return { value: areaAcross(inches(across), wholeText), writtenIn };
  const hasLoneUnit = Boolean(widthUnit) !== Boolean(lengthUnit);
  const isUnclear = hasLoneUnit && mayBePack(inches(width), inches(length), wholeText);
  return { value: isUnclear ? null : rectangleArea(inches(width), inches(length)), writtenIn };
}

function mayBePack(width: number, length: number, text: string): boolean {
  return Math.min(width, length) < SHORTEST_SURE_SIDE || SEVERAL_PIZZAS.test(text);
}

function areaAcross(inches: number, text: string): number | null {
  if (!SQUARE.test(text)) return roundArea(inches, text);
  return ROUND.test(text) ? null : rectangleArea(inches, inches);
}

function rectangleArea(width: number, length: number): number | null {
  const isPlausible = isWithin(width, PLAUSIBLE_INCHES) && isWithin(length, PLAUSIBLE_INCHES);
  return isPlausible ? width * length : null;
}
