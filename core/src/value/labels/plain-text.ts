import { anyOf, part } from './patterns';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SYMBOLS: Record<string, string> = {
  '½': ' 1/2',
  '⅓': ' 1/3',
  '⅔': ' 2/3',
  '¼': ' 1/4',
  '¾': ' 3/4',
  '⅛': ' 1/8',
  '⅜': ' 3/8',
  '⅝': ' 5/8',
  '⅞': ' 7/8',
  '⁄': '/',
  '‑': '-',
  '–': '-',
  '—': '-',
  '’': "'",
};

// Menus copied from the web carry the mark as an HTML entity, often a mangled one.
const INCH_MARK = /[″”“]|['’′]{2}|&(?:amp;)?(?:quot|#34);?|ampquot/g;
// In `"Route 12" Special` the mark closes a quotation, unless a later one is there to do so.
const QUOTED_NUMBER = /(?<=^|\(|\D )"(?! )([^"]{0,60}\d)"(?!(?:[^"]{0,60}[a-z])?")/g;
const SYMBOL = new RegExp(`[${Object.keys(SYMBOLS).join('')}]`, 'g');
const NUMBER_WORD = new RegExp(part`\b${anyOf(...NUMBER_WORDS)}\b(?<!ty[ -][a-z]{3,5})`, 'g');
const ODD_SPACE = /\s{2,}|[^\S ]/g;

/** Lower case, with one spelling for inch marks, fractions, dashes, numbers and spaces. */
export function plainText(written: string): string {
  return written
    .toLowerCase()
    .replace(INCH_MARK, '"')
    .replace(SYMBOL, (symbol) => SYMBOLS[symbol])
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(ODD_SPACE, ' ')
    .trim()
    .replace(QUOTED_NUMBER, "'$1'");
}
