import type { Catalog } from './catalog/catalog';
import type { PriceEntry } from './prices/price-entry';

export interface Favorites {
  placeIds: string[];
  priceIds: number[];
  /** What each watched price cost when the resident last took note of it, by its id. */
  seenCents: Record<number, number>;
}

export interface PriceDrop {
  entry: PriceEntry;
  fromCents: number;
}

export const NO_FAVORITES: Favorites = { placeIds: [], priceIds: [], seenCents: {} };

/** Starred items, and every item of a starred place. */
function watchedPrices({ placeIds, priceIds }: Favorites, catalog: Catalog): PriceEntry[] {
  if (placeIds.length + priceIds.length === 0) return [];
  const starred = new Set([...placeIds, ...priceIds]);
  return catalog.prices.filter(({ id, place }) => starred.has(id) || starred.has(place.id));
}

export function priceDrops(favorites: Favorites, catalog: Catalog): PriceDrop[] {
  return watchedPrices(favorites, catalog)
    .map((entry) => ({ entry, fromCents: favorites.seenCents[entry.id] ?? 0 }))
    .filter(({ entry, fromCents }) => entry.priceCents < fromCents);
}

/** Takes note of new and risen prices. A drop stays news until the resident has seen it. */
export function notePrices(favorites: Favorites, catalog: Catalog): Favorites {
  const seen = watchedPrices(favorites, catalog).map(
    ({ id, priceCents }) => [id, Math.max(priceCents, favorites.seenCents[id] ?? 0)] as const,
  );
  return { ...favorites, seenCents: Object.fromEntries(seen) };
}

export function dismissDrops(favorites: Favorites, catalog: Catalog): Favorites {
  return notePrices({ ...favorites, seenCents: {} }, catalog);
}
