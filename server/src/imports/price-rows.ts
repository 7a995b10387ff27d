import type { CuratedPlace } from '@pizza/core/api/curation';
import { groupBy } from '@pizza/core/collections';
import { DAY_FIRST, hasNumericMonth, isDayFirst } from '@pizza/core/imports/read-date';
import { memoize } from '@pizza/core/memoize';
import { FUTURE_DATE, isFuture } from '@pizza/core/prices/freshness';
import type { PriceIdentity } from '@pizza/core/prices/price-identity';
import { dealSchema, priceFieldsSchema, type PriceFields } from '@pizza/core/prices/price-schema';
import { read, refuse, type Reading } from '@pizza/core/reading';
import { searchable } from '@pizza/core/search';
import { DEAL_LAYOUT, PRICE_LAYOUT } from './price-layout';
import { fieldReader } from './sheet/layout';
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

type Seller = [place: string, address: string, chain: string];
const SELLER_COLUMNS = ['place', 'address', 'chain'] as const;

const same = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

function sellerFinder(places: CuratedPlace[]): (seller: Seller) => Reading<CuratedPlace[]> {
  const byName = groupBy(places, ({ name }) => searchable(name));
  const byChain = groupBy(
    places.filter(({ chainName }) => chainName),
    ({ chainName }) => searchable(chainName ?? ''),
  );

  return ([name, address, chain]) => {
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

/** The sheet's sound rows. The others are left with their problems noted on them. */
export function readPriceRows(sheet: Sheet, places: CuratedPlace[], now: number): PriceRow[] {
  requireColumns(sheet, [['item'], ['category'], ['price'], ['place', 'chain']]);
  refuseDayFirstDates(sheet);
  const readPrice = fieldReader(sheet, PRICE_LAYOUT, priceFieldsSchema.shape);
  const readDeal = fieldReader(sheet, DEAL_LAYOUT, dealSchema.shape);
  const findSeller = memoize(sellerFinder(places), (seller) => seller.join('\n'));
  const [placeOf, addressOf, chainOf] = SELLER_COLUMNS.map((column) => cellReader(sheet, column));
  const { place = '', address = '', chain = '' } = sheet.defaults;

  return sheet.rows.flatMap((row) => {
    const own: Seller = [placeOf(row), addressOf(row), chainOf(row)];
    const seller: Seller = own[0] || own[2] ? own : [place, own[1] || address, chain];
    const found = findSeller(seller);
    if (!found.ok) refuseRow(row, seller[0] || !seller[2] ? 'place' : 'chain', found.problem);

    const fields = readPrice(row);
    const deal = readDeal(row);
    const { itemName, category, priceCents, sizeLabel = '', refreshedAt } = fields;
    if (refreshedAt && isFuture(refreshedAt, now)) refuseRow(row, 'refreshed', FUTURE_DATE);
    if (row.problems.length > 0 || !found.ok || !itemName || !category || !priceCents) return [];
    const given = { ...fields, itemName, category, priceCents, sizeLabel, deal };
    return [{ row, places: found.value, given }];
  });
}
