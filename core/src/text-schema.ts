import * as z from 'zod';

// PostgreSQL cannot store NUL or half a surrogate pair, and overrides of direction disguise text.
const UNPRINTABLE = /[^\P{Cc}\t\r\n]|[\p{Cs}\u202D\u202E]/u;

// What is left of accents, quotes, ™, emoji and a byte-order mark when UTF-8 has been read as
// Windows-1252, and of accents and quotes when it has been read as Mac Roman.
const GARBLED =
  /\uFFFD|[ÃÂ][\u00A0-\u00BF]|Ã[€‚ƒ„†‡ˆ‰Š‘“–šœŸ]|â€|â„¢|ðŸ|ï»¿|√[©®±°≠≥∫º]|‚Ä[ìîòôúù]/;

// Text copied from web pages carries these, and they would make two names of one.
const INVISIBLE = /[\u00AD\u200B\u2060\uFEFF]/g;

export function isReadable(text: string): boolean {
  return !UNPRINTABLE.test(text) && !GARBLED.test(text);
}

function tidiedText(maxLength: number, tidy: (text: string) => string): z.ZodString {
  // Normalising takes quadratic time at worst, so text that cannot fit is not tidied.
  const mayFit = (text: string): boolean => text.length <= maxLength * 4;
  return z
    .string('Enter some text.')
    .trim()
    .overwrite((text) => (mayFit(text) ? tidy(text).trim() : text))
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isReadable, 'This contains characters that cannot be read.');
}

/** Free text that may span lines. Every string that reaches the database is this or a line. */
export function paragraph(maxLength: number): z.ZodString {
  return tidiedText(maxLength, (text) => text);
}

/** One line of text, with its spacing and accents tidied so that equal names compare equal. */
export function line(maxLength: number): z.ZodString {
  return tidiedText(maxLength, (text) =>
    text.replace(INVISIBLE, '').normalize().replace(/\s+/g, ' '),
  );
}
