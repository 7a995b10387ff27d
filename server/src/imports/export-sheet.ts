import { groupBy } from '@pizza/core/collections';
import { COLUMNS, type SheetKind } from '@pizza/core/imports/columns';
import { loadItemReader } from '../catalog/item-reader';
import { storedPricesAt } from '../catalog/stored-prices';
import { allPlaces } from '../curation/places';
import type { Db } from '../db/database';
import { PLACE_LAYOUT } from './place-layout';
import { DEAL_LAYOUT, PRICE_LAYOUT } from './price-layout';
import { toCsv, type Cells } from './sheet/csv';
import { writeFields } from './sheet/layout';

async function placeRows(db: Db): Promise<Cells[]> {
  return (await allPlaces(db)).map((place) => writeFields(PLACE_LAYOUT, place));
}

async function priceRows(db: Db): Promise<Cells[]> {
  const places = await allPlaces(db);
  const items = await loadItemReader(db);
  const prices = await storedPricesAt(
    db,
    places.map(({ id }) => id),
  );
  const onSale = groupBy(
    prices.filter(({ retiredAt }) => !retiredAt),
    ({ placeId }) => placeId,
  );
  return places.flatMap((place) =>
    (onSale.get(place.id) ?? []).map((price) => {
      const { areaSqIn, weightOz } = items.factsOf(place, price);
      return {
        place: place.name,
        address: place.address,
        chain: place.chainName ?? '',
        ...writeFields(PRICE_LAYOUT, { ...price, areaSqIn, weightOz }),
        ...writeFields(DEAL_LAYOUT, price.deal),
      };
    }),
  );
}

/** Every place, or every price that is not retired, as a file that imports back unchanged. */
export async function exportSheet(db: Db, kind: SheetKind): Promise<string> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return toCsv(COLUMNS[kind], await snapshot.execute(kind === 'places' ? placeRows : priceRows));
}
