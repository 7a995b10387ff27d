import { read, refuse, type Reading } from './reading';
import { withCommas } from './words';

/** "$1,234.50" */
export function formatCents(cents: number): string {
  const dollars = withCommas(plainDollars(Math.abs(cents)));
  return `${cents < 0 ? '−' : ''}$${dollars}`;
}

/** "1234.50", as a form field or a file holds it. */
export function plainDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

// Databases write money to four places. Three could be a group of thousands.
const PLAIN = /^(\d{0,7})(?:[.,](?!\d{3}$)(\d{0,2})0*)?$/;
const GROUPED = /^(\d{1,3}[,.]\d{3})[.,](\d{1,2})$/;
const AMBIGUOUS = /^\d{1,3}[.,]\d{3}$/;

/** Reads dollars as people type them ("18.5", "$18.50", "18,50") into whole cents. */
export function readDollars(typed: string): Reading<number> {
  const amount = typed.trim().replace(/^(\$|US[$D])\s*|\s?(\$|USD)$/i, '');
  const hasBothMarks = amount.includes('.') && amount.includes(',');
  const [, dollars = '', cents = ''] = (hasBothMarks ? GROUPED : PLAIN).exec(amount) ?? [];
  if (dollars || cents) {
    return read(Number(dollars.replace(/\D/, '')) * 100 + Number(cents.padEnd(2, '0')));
  }
  return AMBIGUOUS.test(amount)
    ? refuse(`“${amount}” could mean two amounts. Write dollars and cents, like 18.50.`)
    : refuse('Enter an amount in dollars, like 18.50.');
}
