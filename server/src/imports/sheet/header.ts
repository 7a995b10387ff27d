import { COLUMNS, type ColumnName, type SheetKind } from '@pizza/core/imports/columns';
import { squashed } from '@pizza/core/imports/read-values';
import { TITLE_ROWS, type Grid } from './grid';

// What else people call a column. These count only while no heading has the column's own name.
const OTHER_NAMES: Partial<Record<ColumnName, string[]>> = {
  name: ['place', 'placename', 'store', 'restaurant'],
  place: ['placename', 'store', 'restaurant'],
  chain: ['chainname'],
  item: ['itemname', 'product', 'name', 'offer'],
  size: ['sizelabel', 'weight'],
  price: ['priceusd', 'pricedollars', 'cost'],
  source: ['sourcetype'],
  refreshed: ['refreshedat', 'date', 'checked'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  order_url: ['website'],
  menu_url: ['menusourceurl'],
  fulfillment: ['fulfilment', 'validfor'],
  days: ['weekdays'],
  ends: ['endson', 'enddate'],
};

/** What each heading seems to stand for, or null for one that is unfamiliar. */
export function guessMapping(headings: string[], kind: SheetKind): (ColumnName | null)[] {
  const plain = headings.map(squashed);
  const mapping = plain.map(
    (heading) => COLUMNS[kind].find((name) => squashed(name) === heading) ?? null,
  );
  for (const name of COLUMNS[kind].filter((column) => !mapping.includes(column))) {
    plain.forEach((heading, index) => {
      if (OTHER_NAMES[name]?.includes(heading)) mapping[index] ??= name;
    });
  }
  return mapping;
}

export interface Header {
  index: number;
  /** How many of our columns it names, and how many of its cells hold words. */
  familiar: number;
  worded: number;
}

export const byLikeness = (a: Header, b: Header): number =>
  b.familiar - a.familiar || b.worded - a.worded;

/** The header is the row near the top with the most familiar names, or else with the most words. */
export function findHeader(grid: Grid, kind: SheetKind): Header {
  const candidates = grid.slice(0, TITLE_ROWS).map((cells, index) => {
    const words = cells.filter((cell) => /\p{L}/u.test(cell));
    const { size } = new Set(guessMapping(words, kind).filter(Boolean));
    // One familiar word may as well be a title, such as "Price", or a value, such as "restaurant".
    return { index, familiar: size > 1 ? size : 0, worded: words.length };
  });
  return candidates.sort(byLikeness)[0] ?? { index: 0, familiar: 0, worded: 0 };
}
