import { COLUMNS, type ColumnName, type SheetKind } from '@pizza/core/imports/columns';
import { squashed } from '@pizza/core/imports/read-values';
import { TITLE_ROWS, type Grid } from './grid';

// What else people call a column. These count only while no heading has the column's own name.
const OTHER_NAMES: Partial<Record<ColumnName, string[]>> = {
  name: ['place', 'placename', 'store', 'restaurant'],
  place: ['placename', 'store', 'restaurant'],
  chain: ['chainname'],
  item: ['itemname', 'product', 'name'],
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
  familiar: number;
  filled: number;
}

export const byLikeness = (a: Header, b: Header): number =>
  b.familiar - a.familiar || b.filled - a.filled;

/** The header is the row near the top with the most familiar names, or else the first full one. */
export function findHeader(grid: Grid, kind: SheetKind): Header {
  const candidates = grid.slice(0, TITLE_ROWS).map((cells, index) => {
    const filled = cells.filter((cell) => cell.trim()).length;
    // A title of one word, such as "Price", is not a header.
    const familiar = filled > 1 ? guessMapping(cells, kind).filter(Boolean).length : 0;
    return { index, familiar, filled };
  });
  return candidates.sort(byLikeness)[0] ?? { index: 0, familiar: 0, filled: 0 };
}
