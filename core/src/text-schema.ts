import * as z from 'zod';

// PostgreSQL cannot store NUL or half a surrogate pair, and overrides of direction disguise text.
const UNPRINTABLE = /[^\P{Cc}\t\r\n]|[\p{Cs}\u202D\u202E]/u;

// What is left of accents and curly quotes once text has been read in the wrong encoding.
const GARBLED = /\uFFFD|[ÃÂ][\u00A1-\u00BF]|â€/;

export function isReadable(text: string): boolean {
  return !UNPRINTABLE.test(text) && !GARBLED.test(text);
}

/** Free text that may span lines. Every string that reaches the database passes through this. */
export function paragraph(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isReadable, 'This contains characters that cannot be read.');
}

/** One line of text, with its spacing and accents tidied so that equal names compare equal. */
export function line(maxLength: number): z.ZodString {
  return paragraph(maxLength).overwrite((text) => text.normalize().replace(/\s+/g, ' '));
}
