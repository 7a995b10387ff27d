import { catalogWriter, type CatalogWriter } from '@pizza/core/catalog/catalog-writer';
import { groupBy } from '@pizza/core/collections';
import type { Place } from '@pizza/core/places/place';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import type { ItemFacts } from '@pizza/core/value/item-facts';
import { batchesOf } from '../db/batches';
import type { Db } from '../db/database';
import { PLACE_FIELDS } from './columns';
import { loadItemReader } from './item-reader';
import { storedPricesAt, type StoredPrice } from './stored-prices';

// Few enough that other requests get their turn between batches.
const PLACES_PER_BATCH = 40;

function toEntry(
  price: StoredPrice,
  place: Place,
  facts: ItemFacts,
  confirmedAt?: Date,
): PriceEntry {
  const refreshedAt = price.refreshedAt === null ? null : Date.parse(price.refreshedAt);
  return {
    id: price.id,
    place,
    item: {
      name: price.itemName,
      category: price.category,
      kinds: facts.kinds,
      isMeal: facts.isMeal,
    },
    size: { label: price.sizeLabel, areaSqIn: facts.areaSqIn, weightOz: facts.weightOz },
    deal: price.deal,
    priceCents: price.priceCents,
    source: { type: price.sourceType, note: price.sourceNote },
    refreshedAt: confirmedAt?.getTime() ?? refreshedAt,
    confirmedByScouts: confirmedAt !== undefined,
  };
}

/** Packs every active place and its prices. Call it in a transaction that sees one snapshot. */
export async function readCatalog(db: Db): Promise<CatalogWriter['document']> {
  const { holdsSamples, ...taxRates } = await db
    .selectFrom('installation')
    .select(['holdsSamples', 'preparedBasisPoints', 'groceryBasisPoints'])
    .executeTakeFirstOrThrow();
  const places = await db
    .selectFrom('places')
    .select(['id', ...PLACE_FIELDS])
    .where('active', '=', true)
    // A chain's branches share a menu, which compresses best when they stand together.
    .orderBy('name')
    .orderBy('id')
    .execute();
  const confirmed = await db.selectFrom('confirmedPrices').selectAll().execute();
  const confirmedAt = new Map(confirmed.map((row) => [row.priceEntryId, row.confirmedAt]));
  const items = await loadItemReader(db);

  const writer = catalogWriter({ isSample: holdsSamples, taxRates });
  for (const batch of batchesOf(places, PLACES_PER_BATCH)) {
    const stored = await storedPricesAt(
      db,
      batch.map(({ id }) => id),
    );
    const onSale = groupBy(
      stored.filter((price) => !price.retiredAt),
      (price) => price.placeId,
    );
    for (const place of batch) {
      const prices = (onSale.get(place.id) ?? []).map((price) =>
        toEntry(price, place, items.factsOf(place, price), confirmedAt.get(price.id)),
      );
      writer.add({ place, prices });
    }
  }
  return writer.document;
}
