import { withinReach, type Reach, type TypeFilter } from '../places/nearby';
import { searchWords } from '../search';
import type { Kind } from '../value/kinds';
import type { Category } from './price-entry';
import type { IndexedPrice, PriceIndex } from './price-index';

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
  /** One for each fold: the price at the nearest branch that matches. */
  rows: IndexedPrice[];
  /** Every price that matches, folded or not, nearest first. */
  matches: IndexedPrice[];
  /** How many matching branches each fold has. */
  branchCounts: Uint32Array;
}

const SORT_KEYS = { price: 'price', value: 'value', freshness: 'age' } as const;

// The loops here are plain ones because a phone's engine has no JIT, and they run on every key.

function findMatches(index: PriceIndex, query: PriceQuery): IndexedPrice[] {
  const { category, kind } = query;
  const words = searchWords(query.search);
  const matches: IndexedPrice[] = [];
  for (const { text, prices } of withinReach(index.menus, query, query.type)) {
    const itemWords = words.filter((word) => !text.includes(word));
    const wordCount = itemWords.length;
    for (let at = 0; at < prices.length; at++) {
      const price = prices[at];
      if (category !== null && price.entry.item.category !== category) continue;
      if (kind !== null && !price.entry.item.kinds.includes(kind)) continue;
      let found = 0;
      while (found < wordCount && price.text.includes(itemWords[found])) found++;
      if (found === wordCount) matches.push(price);
    }
  }
  return matches;
}

/** A stable sort that packs key and position into one number, so the engine's native sort does the work. */
function sortBy(rows: IndexedPrice[], key: 'price' | 'value' | 'age'): IndexedPrice[] {
  const count = rows.length;
  const packed = new Float64Array(count);
  for (let at = 0; at < count; at++) packed[at] = rows[at][key] * count + at;
  packed.sort();
  const sorted = rows.slice();
  for (let at = 0; at < count; at++) sorted[at] = rows[packed[at] % count];
  return sorted;
}

export function listPrices(index: PriceIndex, query: PriceQuery): PriceList {
  const matches = findMatches(index, query);
  const branchCounts = new Uint32Array(index.foldCount);
  const nearest: IndexedPrice[] = [];
  for (let at = 0; at < matches.length; at++) {
    if (branchCounts[matches[at].fold]++ === 0) nearest.push(matches[at]);
  }
  const rows = query.sort === 'distance' ? nearest : sortBy(nearest, SORT_KEYS[query.sort]);
  return { rows, matches, branchCounts };
}
