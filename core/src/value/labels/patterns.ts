// Patterns here run on `plainText`, and every repeat in them is bounded, so matching is linear.

/** A regex's source, written as in a literal, with other sources spliced in. */
export const part = String.raw;

export function anyOf(...choices: readonly string[]): string {
  return `(?:${choices.join('|')})`;
}

/** Matches any of the choices as a whole word. */
export function anyWord(...choices: readonly string[]): RegExp {
  return new RegExp(part`\b${anyOf(...choices)}\b`);
}

/** Keeps a match out of the middle of a number, and off prices and menu numbers. */
export const NUMBER_START = part`(?=\.?\d)(?<![\d$#]|\d\.|# |\b(?:no\.?|number) ?)`;
export const WORD_END = '(?![a-z])';
export const PIZZA = anyOf('pizzas?', 'pies?', 'flatbreads?', 'slices?');
export const TIMES = '[x×*]';

/** Like `matchAll`, which copies its regex on every call. `pattern` needs the g flag. */
export function allMatches(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
