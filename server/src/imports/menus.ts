import type { CuratedPlace } from '@pizza/core/api/curation';
import { batchesOf, groupBy } from '@pizza/core/collections';
import { storedPricesAt, type StoredPrice } from '../catalog/stored-prices';
import type { Db } from '../db/database';

const PLACES_AT_ONCE = 25;

export interface Menu {
  place: CuratedPlace;
  /** Retired ones included. */
  prices: StoredPrice[];
}

/** Each place with its prices, read a few at a time so that they are never all in memory. */
export async function* menusOf(db: Db, places: CuratedPlace[]): AsyncGenerator<Menu> {
  for (const batch of batchesOf(places, PLACES_AT_ONCE)) {
    const ids = batch.map(({ id }) => id);
    const pricesAt = groupBy(await storedPricesAt(db, ids), ({ placeId }) => placeId);
    for (const place of batch) yield { place, prices: pricesAt.get(place.id) ?? [] };
  }
}
