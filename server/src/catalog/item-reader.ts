import type { ScopedSizeName } from '@pizza/core/api/curation';
import { groupBy } from '@pizza/core/collections';
import { memoize } from '@pizza/core/memoize';
import { chainKey, type Place } from '@pizza/core/places/place';
import { itemFacts, type ItemDescription, type ItemFacts } from '@pizza/core/value/item-facts';
import type { Db } from '../db/database';

type Seller = Pick<Place, 'id' | 'chainName'>;

export interface ItemReader {
  /** The place's own size names, and then its chain's. */
  sizeNamesAt(place: Seller): ScopedSizeName[];
  factsOf(place: Seller, item: ItemDescription): ItemFacts;
}

/** Reads items by the size names stored now. Equal items, as a chain's are, are read once. */
export async function loadItemReader(db: Db): Promise<ItemReader> {
  const stored = await db
    .selectFrom('sizeNames')
    .selectAll()
    .orderBy('placeId')
    .orderBy('diameterIn')
    .execute();
  const ofPlace = groupBy(stored, ({ placeId }) => placeId);
  const ofChain = groupBy(
    stored.filter(({ placeId }) => !placeId),
    chainKey,
  );

  const sizeNamesAt = memoize(
    (place: Seller): ScopedSizeName[] =>
      [...(ofPlace.get(place.id) ?? []), ...(ofChain.get(chainKey(place)) ?? [])].map(
        ({ name, diameterIn, placeId }) => ({
          name,
          diameterIn,
          scope: placeId ? 'place' : 'chain',
        }),
      ),
    (place) => place.id,
  );

  const readerFor = memoize(
    (sizeNames: ScopedSizeName[]) =>
      memoize((item: ItemDescription) => itemFacts(item, sizeNames), descriptionKey),
    JSON.stringify,
  );

  return { sizeNamesAt, factsOf: (place, item) => readerFor(sizeNamesAt(place))(item) };
}

function descriptionKey(item: ItemDescription): string {
  const { itemName, category, sizeLabel, deal, areaSqIn, weightOz, slicesPerPizza, isMeal } = item;
  return JSON.stringify([
    itemName,
    category,
    sizeLabel,
    deal,
    areaSqIn,
    weightOz,
    slicesPerPizza,
    isMeal,
  ]);
}
