import type { CuratedPlace } from '@pizza/core/api/curation';
import { groupBy } from '@pizza/core/collections';
import { DAY_FIRST, hasNumericMonth, isDayFirst } from '@pizza/core/imports/read-date';
import { memoize } from '@pizza/core/memoize';
import { FUTURE_DATE, isFuture } from '@pizza/core/prices/freshness';
import type { PriceIdentity } from '@pizza/core/prices/price-identity';
import { dealSchema, priceFieldsSchema, type PriceFields } from '@pizza/core/prices/price-schema';
import { read, refuse, type Reading } from '@pizza/core/reading';
import { searchable } from '@pizza/core/search';
import { line } from '@pizza/core/text-schema';
import * as z from 'zod';
import { DEAL_LAYOUT, PRICE_LAYOUT } from './price-layout';
import { fieldReader, textCell, type Layout } from './sheet/layout';
import {
  cellReader,
  excerpt,
  refuseRow,
  requireColumns,
  type Sheet,
  type SheetRow,
} from './sheet/sheet';

/** What a row says of a price. A field that it leaves empty is absent, and so erases nothing. */
export type GivenPrice = Partial<PriceFields> & PriceIdentity & Pick<PriceFields, 'priceCents'>;

export interface PriceRow {
  row: SheetRow;
  /** One place, or every branch of a chain. */
  places: CuratedPlace[];
  given: GivenPrice;
}

const sellerSchema = z.object({ place: line(200), address: line(200), chain: line(200) });
type Seller = Partial<z.infer<typeof sellerSchema>>;

const SELLER_LAYOUT: Layout<Seller> = {
  place: textCell('place'),
  address: textCell('address'),
  chain: textCell('chain'),
};

const same = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

function sellerFinder(places: CuratedPlace[]): (seller: Seller) => Reading<CuratedPlace[]> {
  const byName = groupBy(places, ({ name }) => searchable(name));
  const byChain = groupBy(
    places.filter(({ chainName }) => chainName),
    ({ chainName }) => searchable(chainName ?? ''),
  );

  return ({ place: name, address = '', chain }) => {
    if (!name) {
      if (!chain || address)
        return refuse('Name a place, or give a chain alone for all its branches.');
      const branches = byChain.get(searchable(chain));
      return branches
        ? read(branches)
        : refuse(`No place belongs to the chain “${excerpt(chain)}”.`);
    }
    const named = byName.get(searchable(name)) ?? [];
    const alike = named.filter(
      (place) => !address || searchable(place.address) === searchable(address),
    );
    const exact = alike.filter((place) => same(place.name, name) && same(place.address, address));
    const found = exact.length > 0 ? exact : alike;
    if (found.length === 1) return read(found);
    if (found.length > 1)
      return refuse(`${found.length} places are named “${excerpt(name)}”. Add the address.`);
    const where = named.length > 0 ? ` at “${excerpt(address)}”` : '';
    return refuse(`There is no place named “${excerpt(name)}”${where}. Add the place first.`);
  };
}

/** One date such as 25/12/2026 shows that the sheet's 1/7/2027 would be misread too. */
function refuseDayFirstDates(sheet: Sheet): void {
  const columns = (['refreshed', 'ends'] as const).map((name) => ({
    name,
    textOf: cellReader(sheet, name),
  }));
  if (!columns.some(({ textOf }) => sheet.rows.some((row) => isDayFirst(textOf(row))))) return;
  for (const { name, textOf } of columns) {
    for (const row of sheet.rows) if (hasNumericMonth(textOf(row))) refuseRow(row, name, DAY_FIRST);
  }
}

/** A function that gives the places that a row is about, or notes on the row why it cannot. */
function placesReader(sheet: Sheet, places: CuratedPlace[]): (row: SheetRow) => CuratedPlace[] {
  const readSeller = fieldReader<Seller>(
    { ...sheet, defaults: {} },
    SELLER_LAYOUT,
    sellerSchema.shape,
  );
  const find = memoize(sellerFinder(places), JSON.stringify);
  const { place, address, chain } = sheet.defaults;
  return (row) => {
    const own = readSeller(row);
    // The whole sheet's address must not attach itself to another place that a row names.
    const seller = own.place || own.chain ? own : { place, address: own.address ?? address, chain };
    const found = find(seller);
    if (found.ok) return found.value;
    refuseRow(row, seller.place || !seller.chain ? 'place' : 'chain', found.problem);
    return [];
  };
}

/** The sheet's sound rows. The others are left with their problems noted on them. */
export function readPriceRows(sheet: Sheet, known: CuratedPlace[], now: number): PriceRow[] {
  requireColumns(sheet, [['item'], ['category'], ['price'], ['place', 'chain']]);
  refuseDayFirstDates(sheet);
  const readPlaces = placesReader(sheet, known);
  const readPrice = fieldReader(sheet, PRICE_LAYOUT, priceFieldsSchema.shape);
  const readDeal = fieldReader(sheet, DEAL_LAYOUT, dealSchema.shape);
  const isAhead = memoize((moment: string) => isFuture(moment, now));

  return sheet.rows.flatMap((row) => {
    const places = readPlaces(row);
    const fields = readPrice(row);
    const deal = readDeal(row);
    const { itemName, category, priceCents, refreshedAt } = fields;
    if (refreshedAt && isAhead(refreshedAt)) refuseRow(row, 'refreshed', FUTURE_DATE);
    if (row.problems.length > 0 || !itemName || !category || !priceCents) return [];
    // With the spread first, V8 gives each such object a shape of its own, at twice the memory.
    const given = { itemName, category, priceCents, sizeLabel: '', deal, ...fields };
    return [{ row, places, given }];
  });
}
