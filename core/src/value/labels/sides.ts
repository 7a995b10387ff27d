import { anyOf, anyWord, part, PIZZA } from './patterns';

const DRINK = anyOf(
  'drinks?|sodas?|pop|beverages?|fountain|bottles?|cans?|pitchers?|lit(?:er|re)s?',
  'cokes?|colas?|pepsis?|sprites?|fantas?|dew|dr\\.? pepper',
  'waters?|teas?|lemonades?|juices?|shakes?|beers?|wines?',
);
const SIDE_DISH = anyOf(
  'wings|wyngz|tenders|fingers|nuggets|fries|chips|salads?|soups?|pasta|spaghetti|lasagna',
  '(?<!french |flat |pita |naan )bread|(?:bread|cheese)?sticks?|stix|knots|twists',
  'subs?|hoagies?|sandwich(?:es)?|wraps?|calzones?|strombolis?|cookies?|brownies?|dips?',
);

/** What is sold beside a pizza. */
export const SIDE = anyOf(DRINK, SIDE_DISH);

export const CHICKEN_PIECES = part`\d\d?[ -]?(?:pcs?|pieces?) (?:order of |boneless )?chicken`;

const SIDE_WORD = anyWord(SIDE);
const SIDE_NOT_TOPPING = new RegExp(part`\b${SIDE}\b(?!(?: (?!and|with)[a-z]{1,12}){0,2} pizza)`);
const PIZZA_WORD = anyWord(PIZZA);
const CLAUSE_START = /(?=[,;] |[&+]| (?:and|with|or|plus) | w\/)/;

/** Cuts before each joining word, so that the pieces add up to the text again. */
export function clausesOf(text: string): string[] {
  return text.split(CLAUSE_START);
}

export function namesPizza(text: string): boolean {
  return PIZZA_WORD.test(text);
}

export function namesSide(text: string): boolean {
  return SIDE_NOT_TOPPING.test(text);
}

/** Drops "and a large soda" and the like, whose sizes and counts are not the pizza's. */
export function withoutSides(text: string): string {
  if (!SIDE_WORD.test(text)) return text;
  return clausesOf(text)
    .filter((clause) => namesPizza(clause) || !namesSide(clause))
    .join('');
}
