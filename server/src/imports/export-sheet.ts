import type { CuratedPlace } from '@pizza/core/api/curation';
import { COLUMNS, type SheetKind } from '@pizza/core/imports/columns';
import { loadItemReader, type ItemReader } from '../catalog/item-reader';
import type { StoredPrice } from '../catalog/stored-prices';
import { allPlaces } from '../curation/places';
import type { Db } from '../db/database';
import { menusOf } from './menus';
import { PLACE_LAYOUT } from './place-layout';
import { DEAL_LAYOUT, PRICE_LAYOUT } from './price-layout';
import { csvHeader, csvLines, type Cells } from './sheet/csv';
import { writeFields } from './sheet/layout';

async function placeLines(db: Db): Promise<string> {
  const rows = (await allPlaces(db)).map((place) => writeFields(PLACE_LAYOUT, place));
  return csvLines(COLUMNS.places, rows);
}

function priceCells(place: CuratedPlace, price: StoredPrice, items: ItemReader): Cells {
  const { areaSqIn, weightOz } = items.factsOf(place, price);
  return {
    place: place.name,
    address: place.address,
    chain: place.chainName ?? '',
    ...writeFields(PRICE_LAYOUT, { ...price, areaSqIn, weightOz }),
    ...writeFields(DEAL_LAYOUT, price.deal),
  };
}

async function priceLines(db: Db): Promise<string> {
  const items = await loadItemReader(db);
  // As text, each line would stay in memory as the dozens of pieces that it was joined from.
  const menus: Buffer[] = [];
  for await (const { place, prices } of menusOf(db, await allPlaces(db))) {
    const onSale = prices.filter(({ retiredAt }) => !retiredAt);
    const rows = onSale.map((price) => priceCells(place, price, items));
    menus.push(Buffer.from(csvLines(COLUMNS.prices, rows)));
  }
  return Buffer.concat(menus).toString();
}

/** Every place, or every price that is not retired, as a file that imports back unchanged. */
export async function exportSheet(db: Db, kind: SheetKind): Promise<string> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  const lines = await snapshot.execute(kind === 'places' ? placeLines : priceLines);
  return csvHeader(COLUMNS[kind]) + lines;
}
