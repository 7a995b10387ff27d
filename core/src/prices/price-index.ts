import type { Catalog } from '../catalog/catalog';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../county/time';
import { memoize } from '../memoize';
import { byPlaceName } from '../places/nearby';
import { chainKey, type Place } from '../places/place';
import { searchable } from '../search';
import { centsPerSlice } from '../value/portions';
import { freshnessOf, isDoubtful, type Freshness } from './freshness';
import {
  CATEGORY_LABELS,
  MAX_PRICE_CENTS,
  type Item,
  type PriceEntry,
  type Size,
} from './price-entry';

/** A price with all that searching, folding and sorting need worked out ahead of the first key. */
export interface IndexedPrice {
  entry: PriceEntry;
  freshness: Freshness;
  text: string;
  /** Shared by the identical prices of a chain's branches, and by no others. */
  fold: number;
  /** Whole numbers that sort in rising order. */
  price: number;
  age: number;
  value: number;
}

export interface IndexedMenu {
  place: Place;
  text: string;
  /** Cheapest first. */
  prices: IndexedPrice[];
}

export interface PriceIndex {
  /** By name. */
  menus: IndexedMenu[];
  foldCount: number;
}

const UNKNOWN_AGE = 40_000;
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

export function indexPrices(catalog: Catalog, now: number): PriceIndex {
  let foldCount = 0;
  const foldOf = memoize<string, number>(() => foldCount++);
  // Short stand-ins for the parts that prices share keep the folds' keys cheap to build and compare.
  let partCount = 0;
  const numberOf = memoize<string, number>(() => partCount++);
  const part = (text: string): { text: string; number: number } => ({
    text: searchable(text),
    number: numberOf(text.toLowerCase()),
  });
  const itemPart = memoize(({ name, category }: Item) =>
    part(`${name} ${CATEGORY_LABELS[category]}`),
  );
  const sizePart = memoize(({ label }: Size) => part(label));
  const dealNumber = memoize((deal: object) => numberOf(JSON.stringify(deal).toLowerCase()));

  function indexPrice(entry: PriceEntry, chain: number | null): IndexedPrice {
    const item = itemPart(entry.item);
    const size = sizePart(entry.size);
    const freshness = freshnessOf(entry.refreshedAt, now);
    const doubt = isDoubtful(freshness) ? 1 : 0;
    const price = entry.priceCents * 2 + doubt;
    const value = valueRank(entry) * 2 + doubt;
    const fold =
      chain === null
        ? foldCount++
        : foldOf(
            [
              chain,
              item.number,
              size.number,
              dealNumber(entry.deal),
              price,
              value,
              freshness,
            ].join(),
          );
    const age = ageRank(entry.refreshedAt, now) * (MAX_PRICE_CENTS + 1) + entry.priceCents;
    return { entry, freshness, text: `${item.text} ${size.text}`, fold, price, age, value };
  }

  const menus = [...catalog.menus.values()].sort(byPlaceName).map(({ place, prices }) => {
    const key = chainKey(place);
    const chain = key === null ? null : numberOf(key);
    return {
      place,
      text: searchable(`${place.name} ${place.chainName ?? ''}`),
      prices: prices.map((entry) => indexPrice(entry, chain)).sort((a, b) => a.price - b.price),
    };
  });
  return { menus, foldCount };
}
