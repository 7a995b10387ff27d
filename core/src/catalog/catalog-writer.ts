import { MINUTE_MS } from '../county/time';
import { CATEGORIES } from '../prices/price-entry';
import { KINDS } from '../value/kinds';
import { CATALOG_FORMAT, type Catalog, type Menu } from './catalog';
import { columnWriter, type Column } from './column';
import type { CatalogDocument } from './document';

type Prices = CatalogDocument['prices'];
type ValueOf<Name extends keyof Prices> = Prices[Name] extends Column<infer Value> ? Value : never;

export interface CatalogWriter {
  /** The version is a hash of all the rest, so it is added afterwards. */
  document: Omit<CatalogDocument, 'version'>;
  add(menu: Menu): void;
}

/** Packs a catalog one menu at a time, so that a server never holds every price at once. */
export function catalogWriter(heading: Pick<Catalog, 'isSample' | 'taxRates'>): CatalogWriter {
  const items = columnWriter<ValueOf<'item'>>();
  const sizes = columnWriter<ValueOf<'size'>>();
  const deals = columnWriter<ValueOf<'deal'>>();
  const sources = columnWriter<ValueOf<'source'>>();
  const refreshes = columnWriter<ValueOf<'refreshed'>>();
  const prices: Prices = {
    countByPlace: [],
    idSteps: [],
    cents: [],
    item: items.column,
    size: sizes.column,
    deal: deals.column,
    source: sources.column,
    refreshed: refreshes.column,
  };
  const document: CatalogWriter['document'] = {
    format: CATALOG_FORMAT,
    ...heading,
    places: [],
    prices,
  };
  let lastId = 0;

  function add(menu: Menu): void {
    document.places.push(menu.place);
    prices.countByPlace.push(menu.prices.length);
    for (const {
      id,
      item,
      size,
      deal,
      priceCents,
      source,
      refreshedAt,
      confirmedByScouts,
    } of menu.prices) {
      const { name, kinds, isMeal } = item;
      const { label, areaSqIn, weightOz } = size;
      const category = CATEGORIES.indexOf(item.category);
      const kindBits = kinds.reduce((bits, kind) => bits | (1 << KINDS.indexOf(kind)), 0);
      const minute = refreshedAt === null ? null : Math.floor(refreshedAt / MINUTE_MS);
      prices.idSteps.push(id - lastId);
      prices.cents.push(priceCents);
      // Requests wait for this, and these keys are quicker to make than JSON.
      items.add(`${category} ${kindBits} ${isMeal} ${name}`, [name, category, kindBits, isMeal]);
      sizes.add(`${areaSqIn} ${weightOz} ${label}`, [label, areaSqIn, weightOz]);
      deals.add(JSON.stringify(deal), deal);
      sources.add(source.note === null ? source.type : `${source.type} ${source.note}`, [
        source.type,
        source.note,
      ]);
      refreshes.add(`${minute} ${confirmedByScouts}`, [minute, confirmedByScouts]);
      lastId = id;
    }
  }

  return { document, add };
}
