import { isOfType, type Reach, type TypeFilter } from '../places/nearby';
import type { Place } from '../places/place';
import { searchWords } from '../search';
import type { Kind } from '../value/kinds';
import type { Category, PriceEntry } from './price-entry';
import type { PriceIndex } from './price-index';
import { SORT_KEYS, type Sort } from './sort-keys';

export interface PriceQuery extends Reach {
  search: string;
  type: TypeFilter;
  category: Category | null;
  kind: Kind | null;
  sort: Sort;
}

/** The prices that match, in order. A chain's equal prices take one position, as the nearest. */
export interface PriceList {
  length: number;
  /** The places that have a match. */
  places: Place[];
  entryAt: (position: number) => PriceEntry;
  branchCountAt: (position: number) => number;
  /** The same price at each branch that matches, nearest first. */
  branchesAt: (position: number) => PriceEntry[];
}

// This runs on every key, in an engine with no JIT, hence the typed arrays and plain loops.

/**
 * Each word of the search is one bit, which a row's item, size or menu may supply. The lowest bit
 * is the category and kind filters', which only its item can. A row with all the bits matches.
 */
type Bits = Record<'items' | 'sizes' | 'menus', Int32Array> & { all: number };

const PASSES_FILTERS = 1;
const MAX_WORDS = 29;

function bitsFor({ catalog, texts }: PriceIndex, { search, category, kind }: PriceQuery): Bits {
  const items = catalog.items.values;
  const words = searchWords(search).slice(0, MAX_WORDS);
  const bits = {
    items: new Int32Array(items.length).fill(PASSES_FILTERS),
    sizes: new Int32Array(catalog.sizes.values.length),
    menus: new Int32Array(catalog.menus.size),
    all: (2 << words.length) - 1,
  };
  if (category || kind) {
    for (let at = 0; at < items.length; at++) {
      const item = items[at];
      if ((category && item.category !== category) || (kind && !item.kinds.includes(kind)))
        bits.items[at] = 0;
    }
  }
  words.forEach((word, position) => {
    for (const part of ['items', 'sizes', 'menus'] as const) {
      const [own, text] = [bits[part], texts()[part]];
      for (let at = 0; at < text.length; at++)
        if (text[at].includes(word)) own[at] |= 2 << position;
    }
  });
  return bits;
}

export function listPrices(index: PriceIndex, query: PriceQuery): PriceList {
  const { catalog, folds } = index;
  const { prices } = catalog;
  const [itemAt, sizeAt] = [catalog.items.at, catalog.sizes.at];
  const { items, sizes, menus, all } = bitsFor(index, query);
  const keys = index.keysBy(SORT_KEYS[query.sort]);

  // The rows that match, from the nearest place to the farthest.
  const matches = new Uint32Array(prices.length);
  const branchCounts = new Uint32Array(prices.length);
  // A stable sort with no comparison function to call: a fold's first match and its key are the
  // low and high halves of a float, and positive floats sort as their bits do.
  const order = new Float64Array(prices.length);
  const halves = new Uint32Array(order.buffer);
  const places: Place[] = [];
  let matchCount = 0;
  let length = 0;

  for (const { place, at, start, end } of index.menusWithin(query)) {
    if (!isOfType(place, query.type)) continue;
    const menuBits = menus[at];
    const matchesBefore = matchCount;
    const lengthBefore = length;
    for (let row = start; row < end; row++) {
      if ((menuBits | items[itemAt[row]] | sizes[sizeAt[row]]) !== all) continue;
      if (branchCounts[folds[row]]++ === 0) {
        halves[length * 2] = matchCount;
        halves[length++ * 2 + 1] = keys[row];
      }
      matches[matchCount++] = row;
    }
    if (matchCount > matchesBefore) places.push(place);
    if (query.sort === 'distance') order.subarray(lengthBefore, length).sort();
  }
  if (query.sort !== 'distance') order.subarray(0, length).sort();

  const rowAt = (position: number): number => matches[halves[position * 2]];
  return {
    length,
    places,
    entryAt: (position) => prices[rowAt(position)],
    branchCountAt: (position) => branchCounts[folds[rowAt(position)]],
    branchesAt(position) {
      const fold = folds[rowAt(position)];
      const rows = matches.subarray(0, matchCount).filter((row) => folds[row] === fold);
      return Array.from(rows, (row) => prices[row]);
    },
  };
}
