import { withinReach, type Reach, type TypeFilter } from '../places/nearby';
import type { Place } from '../places/place';
import { searchWords } from '../search';
import type { Kind } from '../value/kinds';
import type { Category, PriceEntry } from './price-entry';
import type { PriceIndex } from './price-index';

export const SORTS = ['price', 'value', 'distance', 'freshness'] as const;

/** With no origin, the distance sort goes by the place's name. */
export type Sort = (typeof SORTS)[number];

export interface PriceQuery extends Reach {
  search: string;
  type: TypeFilter;
  category: Category | null;
  kind: Kind | null;
  sort: Sort;
}

export interface PriceList {
  /** One row of the index for each fold: that of the nearest branch that matches. */
  rows: Uint32Array;
  /** The places that have a match. */
  places: Place[];
  entryAt: (row: number) => PriceEntry;
  branchCountAt: (row: number) => number;
  /** The same price at each branch that matches, nearest first. */
  branchesAt: (row: number) => PriceEntry[];
}

// This runs on every key, in an engine with no JIT, hence the typed arrays and plain loops.

// Each word of the search is one bit, which a row's item, size or place may supply. The lowest bit
// is the category and kind filters', which only its item can.
const PASSES_FILTERS = 1;
const MAX_WORDS = 29;

function wordBits(words: string[], count: number, getTexts: () => string[]): Int32Array {
  const bits = new Int32Array(count);
  const texts = words.length > 0 ? getTexts() : [];
  words.forEach((word, position) => {
    for (let at = 0; at < count; at++) if (texts[at].includes(word)) bits[at] |= 2 << position;
  });
  return bits;
}

/** The rows that match, from the nearest place to the farthest. */
function findMatches(
  index: PriceIndex,
  query: PriceQuery,
): { matches: Uint32Array; places: Place[] } {
  const { items, itemOf, sizeOf } = index;
  const { category, kind } = query;
  const words = searchWords(query.search).slice(0, MAX_WORDS);
  const allBits = (2 << words.length) - 1;
  const menus = withinReach(index.menus, query, query.type);
  const itemBits = wordBits(words, items.length, () => index.texts().items);
  const sizeBits = wordBits(words, index.sizes.length, () => index.texts().sizes);
  const menuBits = wordBits(words, menus.length, () => menus.map(({ text }) => text));
  for (let at = 0; at < items.length; at++) {
    if (category !== null && items[at].category !== category) continue;
    if (kind === null || items[at].kinds.includes(kind)) itemBits[at] |= PASSES_FILTERS;
  }

  const matches = new Uint32Array(itemOf.length);
  const places: Place[] = [];
  let count = 0;
  for (let at = 0; at < menus.length; at++) {
    const { place, start, end } = menus[at];
    const placeBits = menuBits[at];
    const countBefore = count;
    for (let row = start; row < end; row++) {
      if ((placeBits | itemBits[itemOf[row]] | sizeBits[sizeOf[row]]) === allBits)
        matches[count++] = row;
    }
    if (count > countBefore) places.push(place);
  }
  return { matches: matches.subarray(0, count), places };
}

/** The first match of each fold, and how many matches each fold has. */
function fold(
  matches: Uint32Array,
  foldOf: Uint32Array,
): Record<'nearest' | 'branchCounts', Uint32Array> {
  const branchCounts = new Uint32Array(foldOf.length);
  const nearest = new Uint32Array(matches.length);
  let count = 0;
  for (let at = 0, end = matches.length; at < end; at++) {
    const row = matches[at];
    if (branchCounts[foldOf[row]]++ === 0) nearest[count++] = row;
  }
  return { nearest: nearest.subarray(0, count), branchCounts };
}

/**
 * A stable sort with no comparison function to call. Position and key become the low and high
 * halves of a float, and positive floats sort as their bits do.
 */
function sortBy(rows: Uint32Array, keys: Uint32Array): Uint32Array {
  const count = rows.length;
  const halves = new Uint32Array(count * 2);
  for (let at = 0; at < count; at++) {
    halves[at * 2] = at;
    halves[at * 2 + 1] = keys[rows[at]];
  }
  new Float64Array(halves.buffer).sort();
  const sorted = new Uint32Array(count);
  for (let at = 0; at < count; at++) sorted[at] = rows[halves[at * 2]];
  return sorted;
}

export function listPrices(index: PriceIndex, query: PriceQuery): PriceList {
  const { entries, foldOf } = index;
  const { matches, places } = findMatches(index, query);
  const { nearest, branchCounts } = fold(matches, foldOf);
  return {
    rows: query.sort === 'distance' ? nearest : sortBy(nearest, index.keys[query.sort]),
    places,
    entryAt: (row) => entries[row],
    branchCountAt: (row) => branchCounts[foldOf[row]],
    branchesAt: (row) =>
      Array.from(
        matches.filter((match) => foldOf[match] === foldOf[row]),
        (match) => entries[match],
      ),
  };
}
