import { MINUTE_MS } from '../county/time';
import { memoize } from '../memoize';
import type { Place } from '../places/place';
import { hasEnded } from '../prices/deal';
import { CATEGORIES, type Item, type PriceEntry, type Size } from '../prices/price-entry';
import { KINDS } from '../value/kinds';
import type { TaxRates } from '../value/tax';
import { openColumn, type Column, type OpenColumn } from './column';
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
  /** Every active place, with or without prices, by its id and in the order of their names. */
  menus: Map<string, Menu>;
  /** The menus' prices, end to end. A price's position here is its row. */
  prices: PriceEntry[];
  /** Each row's item and size, so that a search can read each distinct one just once. */
  items: OpenColumn<Item>;
  sizes: OpenColumn<Size>;
}

const kindsIn = memoize((bits: number) => KINDS.filter((_, bit) => bits & (1 << bit)));

interface StoredMenu {
  place: Place;
  start: number;
  end: number;
}

/** Where each place's prices lie in the document, in the order of the places' names. */
function storedMenus({ places, prices }: CatalogDocument): StoredMenu[] {
  let end = 0;
  return (
    places
      .map((place, at) => {
        const start = end;
        end += prices.countByPlace[at];
        return { place, name: place.name.toLowerCase(), start, end };
      })
      // A plain comparison, since localeCompare is slow on phones.
      .sort((a, b) => (a.name === b.name ? 0 : a.name < b.name ? -1 : 1))
  );
}

function runningTotals(steps: number[]): Int32Array {
  const totals = new Int32Array(steps);
  for (let at = 1; at < steps.length; at++) totals[at] += totals[at - 1];
  return totals;
}

/** Unpacks the catalog as it stands on a county day: deals that ended before it are left out. */
export function openCatalog(document: CatalogDocument, today: string): Catalog {
  const { isSample, taxRates, prices: stored } = document;
  const ids = runningTotals(stored.idSteps);
  const items = openColumn(stored.item, ([name, category, kindBits, isMeal]) => ({
    name,
    category: CATEGORIES[category],
    kinds: kindsIn(kindBits),
    isMeal,
  }));
  const sizes = openColumn(stored.size, ([label, areaSqIn, weightOz]) => ({
    label,
    areaSqIn,
    weightOz,
  }));
  const deals = openColumn(stored.deal, (deal) => (hasEnded(deal, today) ? null : deal));
  const sources = openColumn(stored.source, ([type, note]) => ({ type, note }));
  const refreshes = openColumn(stored.refreshed, ([minute, byScouts]) => ({
    time: minute === null ? null : minute * MINUTE_MS,
    byScouts,
  }));

  const menus = new Map<string, Menu>();
  const prices: PriceEntry[] = [];
  const [itemAt, sizeAt] = [new Uint32Array(ids.length), new Uint32Array(ids.length)];
  for (const { place, start, end } of storedMenus(document)) {
    const first = prices.length;
    for (let row = start; row < end; row++) {
      const deal = deals.values[deals.at[row]];
      if (!deal) continue;
      const refresh = refreshes.values[refreshes.at[row]];
      itemAt[prices.length] = items.at[row];
      sizeAt[prices.length] = sizes.at[row];
      prices.push({
        id: ids[row],
        place,
        item: items.values[items.at[row]],
        size: sizes.values[sizes.at[row]],
        deal,
        priceCents: stored.cents[row],
        source: sources.values[sources.at[row]],
        refreshedAt: refresh.time,
        confirmedByScouts: refresh.byScouts,
      });
    }
    menus.set(place.id, { place, prices: prices.slice(first) });
  }
  return {
    isSample,
    taxRates,
    menus,
    prices,
    items: { values: items.values, at: itemAt },
    sizes: { values: sizes.values, at: sizeAt },
  };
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
