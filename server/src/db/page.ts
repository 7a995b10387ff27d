import { PAGE_SIZE } from '@pizza/core/api/page';

/** A query for a page asks for one row more than it shows, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** Where a first page starts: past every integer that PostgreSQL can hold. */
export const NEWEST = 2 ** 31 - 1;

export function toPage<Row>(
  rows: Row[],
  positionOf: (row: Row) => number,
): { items: Row[]; next: number | null } {
  return {
    items: rows.slice(0, PAGE_SIZE),
    next: rows.length > PAGE_SIZE ? positionOf(rows[PAGE_SIZE - 1]) : null,
  };
}
