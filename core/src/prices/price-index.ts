import type { Catalog } from '../catalog/catalog';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../county/time';
import { memoize } from '../memoize';
import { byPlaceName } from '../places/nearby';
import { chainKey, type Place } from '../places/place';
import { searchable } from '../search';
import { centsPerSlice } from '../value/portions';
import { freshnessOf, isDoubtful } from './freshness';
import {
  CATEGORY_LABELS,
  MAX_PRICE_CENTS,
  type Item,
  type PriceEntry,
  type Size,
} from './price-entry';

export interface IndexedMenu {
  place: Place;
  text: string;
  /** Its rows run from `start` up to `end`, cheapest first. */
  start: number;
  end: number;
}

/**
 * All that searching, folding and sorting need, worked out ahead of the first key. A row is a
 * position in `entries`, and each typed array holds one number for every row.
 */
export interface PriceIndex {
  /** By name. */
  menus: IndexedMenu[];
  entries: PriceEntry[];
  items: Item[];
  sizes: Size[];
  /** Their searchable text. It is worked out on first use, so that the first screen need not wait. */
  texts: () => Record<'items' | 'sizes', string[]>;
  itemOf: Uint32Array;
  sizeOf: Uint32Array;
  /** The first row of the same price at the chain's branches. Rows that share it fold into one. */
  foldOf: Uint32Array;
  /** Sort keys, each below 2,100,000,000. */
  keys: Record<'price' | 'value' | 'freshness', Uint32Array>;
}

const UNKNOWN_AGE = 20_000;
const WORST_VALUE = 100_000_000;

/** As fine as the row's "refreshed … ago" and no finer, so that equal ages sort by price. */
function ageRank(refreshedAt: number | null, now: number): number {
  if (refreshedAt === null) return UNKNOWN_AGE;
  const elapsed = Math.max(now - refreshedAt, MINUTE_MS);
  if (elapsed < HOUR_MS) return Math.floor(elapsed / MINUTE_MS);
  return elapsed < DAY_MS ? 60 + Math.floor(elapsed / HOUR_MS) : 84 + Math.floor(elapsed / DAY_MS);
}

/** Meals of unknown size come after every known value, and things that are not meals last of all. */
function valueRank(entry: PriceEntry): number {
  const perSlice = centsPerSlice(entry);
  if (perSlice !== null) return Math.min(Math.round(perSlice * 1_000), WORST_VALUE);
  return WORST_VALUE * (entry.item.isMeal ? 2 : 3) + entry.priceCents;
}

/** Among equals, a price that we trust comes before one that we doubt. */
function doubtRank({ refreshedAt }: PriceEntry, now: number): number {
  return isDoubtful(freshnessOf(refreshedAt, now)) ? 1 : 0;
}

export function cheapestFirst(prices: readonly PriceEntry[], now: number): PriceEntry[] {
  return [...prices].sort(
    (a, b) => a.priceCents - b.priceCents || doubtRank(a, now) - doubtRank(b, now),
  );
}

/** What must be the same for two branches' prices to fold. */
function foldKey(
  { place, item, size, deal, priceCents, refreshedAt }: PriceEntry,
  now: number,
): string {
  const offer = `${item.name}\n${size.label}\n${JSON.stringify(deal)}`.toLowerCase();
  return `${chainKey(place)}\n${offer} ${item.category} ${size.areaSqIn} ${priceCents} ${freshnessOf(refreshedAt, now)}`;
}

export function indexPrices(catalog: Catalog, now: number): PriceIndex {
  const column = (): Uint32Array => new Uint32Array(catalog.prices.length);
  const index: PriceIndex = {
    menus: [],
    entries: [],
    items: [],
    sizes: [],
    texts: memoize<void, ReturnType<PriceIndex['texts']>>(() => ({
      items: index.items.map(({ name, category }) =>
        searchable(`${name} ${CATEGORY_LABELS[category]}`),
      ),
      sizes: index.sizes.map(({ label }) => searchable(label)),
    })),
    itemOf: column(),
    sizeOf: column(),
    foldOf: column(),
    keys: { price: column(), value: column(), freshness: column() },
  };
  const { entries, keys } = index;
  const itemNumber = memoize((item: Item) => index.items.push(item) - 1);
  const sizeNumber = memoize((size: Size) => index.sizes.push(size) - 1);
  const firstRowLike = memoize(
    (row: number) => row,
    (row) => foldKey(entries[row], now),
  );

  function addRow(entry: PriceEntry): void {
    const row = entries.push(entry) - 1;
    index.itemOf[row] = itemNumber(entry.item);
    index.sizeOf[row] = sizeNumber(entry.size);
    index.foldOf[row] = entry.place.chainName === null ? row : firstRowLike(row);
    const doubt = doubtRank(entry, now);
    keys.price[row] = entry.priceCents * 2 + doubt;
    keys.value[row] = valueRank(entry) * 2 + doubt;
    keys.freshness[row] =
      ageRank(entry.refreshedAt, now) * (MAX_PRICE_CENTS + 1) + entry.priceCents;
  }

  for (const { place, prices } of [...catalog.menus.values()].sort(byPlaceName)) {
    const start = entries.length;
    cheapestFirst(prices, now).forEach(addRow);
    const text = searchable(`${place.name} ${place.chainName ?? ''}`);
    index.menus.push({ place, text, start, end: entries.length });
  }
  return index;
}
