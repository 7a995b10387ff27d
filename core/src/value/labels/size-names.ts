import { isWithin, type Range } from './amounts';
import { anyOf, NUMBER_START, part } from './patterns';
import { plainText } from './plain-text';

/** What one seller means by a size name: "Large" is 14 inches here and 16 next door. */
export interface SizeName {
  name: string;
  diameterIn: number;
}

// These only tell a diameter from a menu number. They never stand in for a seller's own sizes.
const USUAL_INCHES: Record<string, Range> = {
  personal: { min: 6, max: 10 },
  individual: { min: 6, max: 10 },
  xsmall: { min: 6, max: 10 },
  small: { min: 8, max: 14 },
  medium: { min: 12, max: 16 },
  large: { min: 14, max: 18 },
  xlarge: { min: 16, max: 20 },
  xxlarge: { min: 18, max: 24 },
};
const USUAL_NAMES = Object.keys(USUAL_INCHES);
export const USUAL_NAME = anyOf(...USUAL_NAMES);

const LARGE = anyOf('large', 'lrg', 'lge?');
const EXTRA = part`(?:extra|xtra|ex|x)\.?[ -]?`;
const SPELLINGS = Object.entries({
  // "2 x large" is two large or two extra large.
  'large or xlarge': part`x(?<=\d x) ${LARGE}`,
  xxlarge: part`${EXTRA}${EXTRA}(?:${LARGE}|l)|2xl`,
  xlarge: part`${EXTRA}(?:${LARGE}|l)`,
  xsmall: part`${EXTRA}(?:small|sm)|xs`,
  large: part`${LARGE}|^l$`,
  medium: 'med|md|^m$',
  small: 'sml?|^s$',
});
const SPELLING = new RegExp(
  part`\b${anyOf(...SPELLINGS.map(([, spelling]) => `(${spelling})`))}\b\.?`,
  'g',
);

const NAME = new RegExp(part`\b${USUAL_NAME}\b`, 'g');
const NUMBER_THEN_NAME = new RegExp(
  part`${NUMBER_START}(?<=^|\()(\d\d?)(?= (${USUAL_NAME})\b(?!.{0,60}\b(?:pizzas|pies)\b))`,
);
const NAME_THEN_NUMBER = new RegExp(part`\b(${USUAL_NAME}):? (?:\(|- )?(\d\d?)(?=$|\)| pizza\b)`);
const NAME_THEN_LOOSE_NUMBER = new RegExp(
  part`\b${USUAL_NAME}:? (?:\(|- )?\d\d\b(?![ -]?(?:slice|cut|piece|pc|top|item))`,
);
const SIZE_SUFFIX = /[ -]sized?$/;
const LETTER_OR_DIGIT = /[a-z\d]/;

/** Spells each usual name one way and as one word, so that "large" is not found in "x-large". */
export function withUsualNames(text: string): string {
  return text.replace(SPELLING, (_, ...groups: unknown[]) => {
    const [name] = SPELLINGS[groups.findIndex(Boolean)];
    return name;
  });
}

/** Puts back the inch mark that "14 Large" lost, where the number suits the name. */
export function withInchMarks(text: string): string {
  return text
    .replace(NUMBER_THEN_NAME, (all, inches: string, name: string) => all + markFor(name, inches))
    .replace(NAME_THEN_NUMBER, (all, name: string, inches: string) => all + markFor(name, inches));
}

function markFor(name: string, inches: string): string {
  return isWithin(Number(inches), USUAL_INCHES[name]) ? '"' : '';
}

export function namesSeveralSizes(text: string): boolean {
  return (text.match(NAME)?.length ?? 0) > 1;
}

/** Undefined if the text names no size, null if it names several or one that is not explained. */
export function namedSize(
  text: string,
  sizeNames: readonly SizeName[],
): SizeName | null | undefined {
  if (text === '') return undefined;
  const found = sizeNames
    .map(({ name, diameterIn }) => ({ name: comparable(name), diameterIn }))
    .filter(({ name }) => hasPhrase(text, name));
  const names = [...found.map(({ name }) => name), ...(text.match(NAME) ?? [])];
  if (names.length === 0) return undefined;
  // "Large pan" is one size, although "large" is found in it too.
  const size = found.find(({ name }) => names.every((other) => hasPhrase(name, other)));
  return size && !mayMeanAnotherSize(text, size.name) ? size : null;
}

function mayMeanAnotherSize(text: string, name: string): boolean {
  return (
    namesSeveralSizes(text) || NAME_THEN_LOOSE_NUMBER.test(text) || text.includes(`${name} slice`)
  );
}

function comparable(name: string): string {
  const lowerCase = name.toLowerCase();
  if (USUAL_NAMES.includes(lowerCase)) return lowerCase;
  return withUsualNames(plainText(name)).replace(SIZE_SUFFIX, '');
}

function hasPhrase(text: string, phrase: string): boolean {
  const start = text.indexOf(phrase);
  if (start < 0 || phrase === '') return false;
  return !LETTER_OR_DIGIT.test(text.charAt(start - 1) + text.charAt(start + phrase.length));
}
