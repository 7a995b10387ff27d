import { DIAMETER } from './area';
import { allMatches, anyOf, anyWord, NUMBER_START, part, TIMES } from './patterns';
import { USUAL_NAME } from './size-names';

/** Above this, even the 7 of a plain "7 Large" is more likely a menu number. */
const LARGEST_BARE_COUNT = 4;

const COUNT = part`${NUMBER_START}(?<![a-z/]|\d,|\d"? ?${TIMES} ?)(\d\d?)(?![\d"/]|[.,]\d|[ -]\d/)`;
const OTHER_THING = anyOf(
  'top(?:ping)?s?|items?|ingredients?|slices?|cuts?|corners?|pieces?|pcs?|ct|count|pk|pack',
  part`in|inch(?:es)?|cm|oz|lbs?|for|or|${TIMES} ?\d{1,3}|by`,
);
const SIZE = anyOf(part`${USUAL_NAME}\b`, DIAMETER, part`\d\d?"? ?${TIMES} ?\d\d`);
const THEN_TIMES_SIZE = part`(?<=\b[1-4]|\d(?= ?${TIMES} ?[a-z])) ?(${TIMES}) ?(?=${SIZE})`;
const THEN_SIZE = part`\)?(?: | ?- ?)(?=${SIZE})`;
const THEN_PIZZAS = part`${TIMES}?\)? (?!${OTHER_THING}\b)(?=[^,;:]{0,40}\b(?:pizzas|pies)\b)`;
const PIZZA_COUNT = new RegExp(COUNT + anyOf(THEN_TIMES_SIZE, THEN_SIZE, THEN_PIZZAS), 'g');
const SIZE_TIMES_COUNT = new RegExp(part`(?:["a-z] |")${TIMES} ?([1-4])(?=$|[,)])`);
const BRACKETED_COUNT = /\(([2-9])\)$/;

const PLURAL = anyWord('pizzas|pies');
// "3 Cheese Pizzas" may be three pizzas or a three-cheese recipe.
const RECIPE_NUMBER = /^(?:[3-7] cheese|[2-7] meat)/;
const OPENING = /^(?:any |\()?$/;
// The 3 of "3 Large Greek Pizza" may be its number on the menu, but "3 Large 1-Topping" names no dish.
const NAMES_NO_DISH = new RegExp(part`^(?:any |\(?\d\)? ${SIZE}(?:$| \d[ -]?top))`);
const PACK = new RegExp(
  anyOf(
    part`${NUMBER_START}(\d{1,3})[ -]?(?:ct|count|pk|pack)\b`,
    part`\b(?:pack|box|case) of (\d{1,3})`,
    part`\b(?:twin|double)[ -]?pack`,
  ),
);
const PRICED_EACH = new RegExp(
  anyOf(
    part`\d(?: or more|\+)(?! ?(?:top|item|ingredient))(?= |$|[;,.])`,
    part`(?:\d\d|\$\d)[ /]?(?:each|ea|apiece)\b`,
    part`\b(?:each priced?|priced? each|each when|when you buy|pizzas,? \(?each\)?$)`,
  ),
);
const UNCOUNTED_OFFER = anyWord(
  part`bogo|b1g1|buy\b.{1,60}\bget|\d[ -]for(?=[ -]\$?\d)|second|2nd|pair|dozen|twin pizzas?`,
  part`(?:half|quarter|1/[2-8]) (?:of|an?|pizza|pie)|^(?:half|1/2)(?= ${SIZE})`,
);
const JOINER = anyOf('[&+]', ' (?:and|plus|with) ');
const FURTHER_PIZZA = anyWord(
  part`pizzas?\b(?! kitchen| hut).{0,40}${JOINER}.{0,40}\bpizzas?(?! sauce)`,
  part`${SIZE}.{0,40}(?:${JOINER}| or ) ?(?:an? |\d )?(?=${SIZE})`,
);

/** How many pizzas the text counts, as in "2 Large". Null if it hints at an unsure number. */
export function pizzaCount(text: string, { mayBeNumbered = false } = {}): number | null {
  if (UNCOUNTED_OFFER.test(text) || FURTHER_PIZZA.test(text)) return null;
  const counts = allMatches(PIZZA_COUNT, text);
  if (counts.length === 0) return trailingCount(text);
  return counts.length === 1 && isSureCount(counts[0], mayBeNumbered) ? Number(counts[0][1]) : null;
}

function trailingCount(text: string): number | null {
  const bracketed = BRACKETED_COUNT.exec(text);
  if (bracketed) return PLURAL.test(text) ? Number(bracketed[1]) : null;
  return Number(SIZE_TIMES_COUNT.exec(text)?.[1] ?? 1);
}

function isSureCount(match: RegExpExecArray, mayBeNumbered: boolean): boolean {
  const [written, count, timesSign] = match;
  const fromCount = match.input.slice(match.index);
  if (RECIPE_NUMBER.test(fromCount)) return false;
  if (count === '1' || timesSign || PLURAL.test(fromCount)) return true;
  if (mayBeNumbered && !NAMES_NO_DISH.test(match.input)) return false;
  const opensText = OPENING.test(match.input.slice(0, match.index));
  return opensText && !written.includes('-') && Number(count) <= LARGEST_BARE_COUNT;
}

/** How many pieces one package holds, as in "2 count". */
export function packCount(text: string): number {
  const match = PACK.exec(text);
  return match ? Number(match[1] ?? match[2] ?? 2) : 1;
}

/** Whether the price is for one pizza, however many must be bought. */
export function isPricedEach(text: string): boolean {
  return PRICED_EACH.test(text);
}
