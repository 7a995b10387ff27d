export const APP_NAME = 'Fairfax Pizza Prices';

/** "1,234.50". Written out because Intl's formatters are slow on phones, and this runs per row. */
export function withCommas(number: string): string {
  return number.replace(/\B(?=(\d{3})+\b)/g, ',');
}

/** "1 price", "1,200 prices". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${withCommas(String(count))} ${count === 1 ? singular : plural}`;
}

/** Joins the parts of a line that are present: "Large · 1.2 mi". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
