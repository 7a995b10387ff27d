import { MINUTE_MS } from '../county/time';
import type { Place } from '../places/place';
import { hasEnded } from '../prices/deal';
import { CATEGORIES, type PriceEntry } from '../prices/price-entry';
import { KINDS } from '../value/kinds';
import type { TaxRates } from '../value/tax';
import { expandColumn, type Column } from './column';
import type { CatalogDocument } from './document';

/** Raise this when the document changes shape: devices then drop the copy that they saved. */
export const CATALOG_FORMAT = 1;

export interface Menu {
  place: Place;
  prices: PriceEntry[];
}

export interface Catalog {
  isSample: boolean;
  taxRates: TaxRates;
  /** Every active place, with or without prices, by its id. */
  menus: Map<string, Menu>;
  prices: PriceEntry[];
}

/** Unpacks the catalog as it stands on a county day: deals that ended before it are left out. */
export function openCatalog(document: CatalogDocument, today: string): Catalog {
  const stored = document.prices;
  const items = expandColumn(stored.item, ([name, category, kindBits, isMeal]) => ({
    name,
    category: CATEGORIES[category],
    kinds: KINDS.filter((_, bit) => kindBits & (1 << bit)),
    isMeal,
  }));
  const sizes = expandColumn(stored.size, ([label, areaSqIn, weightOz]) => ({
    label,
    areaSqIn,
    weightOz,
  }));
  const deals = expandColumn(stored.deal, (deal) => deal);
  const sources = expandColumn(stored.source, ([type, note]) => ({ type, note }));
  const refreshes = expandColumn(stored.refreshed, ([minute, byScouts]) => ({
    at: minute === null ? null : minute * MINUTE_MS,
    byScouts,
  }));

  const menus = new Map<string, Menu>();
  const prices: PriceEntry[] = [];
  let row = 0;
  let id = 0;
  document.places.forEach((place, placeIndex) => {
    const menu: Menu = { place, prices: [] };
    menus.set(place.id, menu);
    for (const end = row + stored.countByPlace[placeIndex]; row < end; row++) {
      id += stored.idSteps[row];
      if (hasEnded(deals[row], today)) continue;
      const entry: PriceEntry = {
        id,
        place,
        item: items[row],
        size: sizes[row],
        deal: deals[row],
        priceCents: stored.cents[row],
        source: sources[row],
        refreshedAt: refreshes[row].at,
        confirmedByScouts: refreshes[row].byScouts,
      };
      menu.prices.push(entry);
      prices.push(entry);
    }
  });
  return { isSample: document.isSample, taxRates: document.taxRates, menus, prices };
}

/** Whether a saved document is of this format and whole. One that is not must be fetched again. */
export function isIntact({ format, places, prices }: CatalogDocument): boolean {
  const { countByPlace, idSteps, cents, ...columns } = prices;
  const count = countByPlace.reduce((sum, each) => sum + each, 0);
  const isWhole = ({ values, refs }: Column<unknown>): boolean =>
    refs.length === count && refs.filter((ref) => ref === 0).length === values.length;
  return (
    format === CATALOG_FORMAT &&
    places.length === countByPlace.length &&
    idSteps.length === count &&
    cents.length === count &&
    Object.values(columns).every(isWhole)
  );
}
