import { setImmediate } from 'node:timers/promises';
import type { Menu } from '@pizza/core/catalog/catalog';
import { catalogWriter, type CatalogWriter } from '@pizza/core/catalog/catalog-writer';
import { groupBy } from '@pizza/core/collections';
import { memoize } from '@pizza/core/memoize';
import type { Place } from '@pizza/core/places/place';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import type { ItemFacts } from '@pizza/core/value/item-facts';
import { sql } from 'kysely';
import { batchesOf } from '../db/batches';
import type { Db } from '../db/database';
import { PLACE_FIELDS } from './columns';
import { loadItemReader, type ItemReader } from './item-reader';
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

async function readPrices(
  db: Db,
  places: Place[],
  items: ItemReader,
): Promise<Map<Place, PriceEntry[]>> {
  if (places.length === 0) return new Map();
  const ids = places.map(({ id }) => id);
  const onSale = groupBy(
    (await storedPricesAt(db, ids)).filter(({ retiredAt }) => !retiredAt),
    ({ placeId }) => placeId,
  );
  const confirmed = await db
    .selectFrom('confirmedPrices')
    .selectAll()
    .where('placeId', 'in', ids)
    .execute();
  const confirmedAt = new Map(confirmed.map((row) => [row.priceEntryId, row.confirmedAt]));
  const entriesAt = (place: Place): PriceEntry[] =>
    (onSale.get(place.id) ?? []).map((price) =>
      toEntry(price, place, items.factsOf(place, price), confirmedAt.get(price.id)),
    );
  return new Map(places.map((place) => [place, entriesAt(place)]));
}

/** For each place, a digest that changes whenever any of its prices is written or confirmed. */
async function priceDigests(db: Db): Promise<Map<string, string>> {
  const { rows } = await sql<{ placeId: string; digest: string }>`
    select entry.place_id, md5(array_agg((revision, confirmed_at) order by revision)::text) as digest
    from price_entries entry left join confirmed_prices on price_entry_id = entry.id
    group by entry.place_id`.execute(db);
  return new Map(rows.map(({ placeId, digest }) => [placeId, digest]));
}

/**
 * A function that packs every active place and its prices, in a transaction that sees one snapshot.
 * Most changes touch one place, so it reads again only the menus that differ from its last call.
 */
export function catalogReader(): (db: Db) => Promise<CatalogWriter['document']> {
  let known = new Map<string, Menu>();

  return async (db) => {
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
    const digests = await priceDigests(db);
    const items = await loadItemReader(db);
    const stampOf = memoize((place: Place) =>
      JSON.stringify([place, digests.get(place.id), items.sizeNamesAt(place)]),
    );

    const writer = catalogWriter({ isSample: holdsSamples, taxRates });
    const current = new Map<string, Menu>();
    for (const batch of batchesOf(places, PLACES_PER_BATCH)) {
      const reread = await readPrices(
        db,
        batch.filter((place) => !known.has(stampOf(place))),
        items,
      );
      for (const place of batch) {
        const menu = known.get(stampOf(place)) ?? { place, prices: reread.get(place) ?? [] };
        current.set(stampOf(place), menu);
        writer.add(menu);
      }
      await setImmediate();
    }
    known = current;
    return writer.document;
  };
}
