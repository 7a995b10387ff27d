import { setImmediate } from 'node:timers/promises';
import type { Catalog, Menu } from '@pizza/core/catalog/catalog';
import { catalogWriter, type CatalogWriter } from '@pizza/core/catalog/catalog-writer';
import { batchesOf, groupBy } from '@pizza/core/collections';
import { memoize } from '@pizza/core/memoize';
import type { Place } from '@pizza/core/places/place';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import type { ItemFacts } from '@pizza/core/value/item-facts';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { PLACE_FIELDS } from './columns';
import { loadItemReader, type ItemReader } from './item-reader';
import { storedPricesAt, type StoredPrice } from './stored-prices';

// Other requests get a turn between batches. With smaller ones, the build would mostly wait for them.
const PLACES_PER_QUERY = 40;
const MENUS_PER_TURN = 200;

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

interface Snapshot extends Pick<Catalog, 'isSample' | 'taxRates'> {
  /** Each menu under a stamp of all that it was made from. */
  menus: Map<string, Menu>;
}

/** Most changes touch one place, so only the menus that are not among those known are read. */
async function readSnapshot(trx: Db, known: Snapshot['menus']): Promise<Snapshot> {
  const { holdsSamples, ...taxRates } = await trx
    .selectFrom('installation')
    .select(['holdsSamples', 'preparedBasisPoints', 'groceryBasisPoints'])
    .executeTakeFirstOrThrow();
  const places = await trx
    .selectFrom('places')
    .select(['id', ...PLACE_FIELDS])
    .where('active', '=', true)
    // A chain's branches share a menu, which compresses best when they stand together.
    .orderBy('name')
    .orderBy('id')
    .execute();
  const digests = await priceDigests(trx);
  const items = await loadItemReader(trx);
  const stampOf = memoize((place: Place) =>
    JSON.stringify([place, digests.get(place.id), items.sizeNamesAt(place)]),
  );

  const changed = places.filter((place) => !known.has(stampOf(place)));
  const reread = new Map<Place, PriceEntry[]>();
  for (const batch of batchesOf(changed, PLACES_PER_QUERY)) {
    for (const [place, prices] of await readPrices(trx, batch, items)) reread.set(place, prices);
  }
  const menuAt = (place: Place): Menu =>
    known.get(stampOf(place)) ?? { place, prices: reread.get(place) ?? [] };
  const menus = new Map(places.map((place) => [stampOf(place), menuAt(place)]));
  return { isSample: holdsSamples, taxRates, menus };
}

/** A function that packs every active place and its prices, as they stand at one moment. */
export function catalogReader(): (db: Db) => Promise<CatalogWriter['document']> {
  let known: Snapshot['menus'] = new Map();

  return async (db) => {
    const { menus, ...heading } = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((trx) => readSnapshot(trx, known));
    known = menus;

    const writer = catalogWriter(heading);
    for (const batch of batchesOf([...menus.values()], MENUS_PER_TURN)) {
      for (const menu of batch) writer.add(menu);
      await setImmediate();
    }
    return writer.document;
  };
}
