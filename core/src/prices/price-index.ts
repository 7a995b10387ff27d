import type { Catalog } from '../catalog/catalog';
import { memoize } from '../memoize';
import { finderOf, type Finder } from '../places/nearby';
import type { Place } from '../places/place';
import { searchable } from '../search';
import { foldsOf } from './folds';
import { CATEGORY_LABELS } from './price-entry';
import type { SortKey } from './sort-keys';

interface IndexedMenu {
  place: Place;
  /** Its position among the catalog's menus. */
  at: number;
  /** Its rows run from `start` up to `end`. */
  start: number;
  end: number;
}

type Texts = Record<'items' | 'sizes' | 'menus', string[]>;

/**
 * All that searching, folding and sorting need, so that no key has to work it out. Each function
 * does its work on first use, which spares the first screen from waiting for it.
 */
export interface PriceIndex {
  catalog: Catalog;
  folds: Uint32Array;
  menusWithin: Finder<IndexedMenu>;
  texts: () => Texts;
  /** Every row's key. */
  keysBy: (sortKey: SortKey) => Uint32Array;
}

export function indexPrices(catalog: Catalog, now: number): PriceIndex {
  const { prices, items, sizes } = catalog;
  let end = 0;
  const menus = Array.from(catalog.menus.values(), (menu, at) => {
    const start = end;
    end += menu.prices.length;
    return { place: menu.place, at, start, end };
  });

  return {
    catalog,
    folds: foldsOf(catalog, now),
    menusWithin: finderOf(menus),
    texts: memoize<void, Texts>(() => ({
      items: items.values.map(({ name, category }) =>
        searchable(`${name} ${CATEGORY_LABELS[category]}`),
      ),
      sizes: sizes.values.map(({ label }) => searchable(label)),
      menus: menus.map(({ place }) => searchable(`${place.name} ${place.chainName ?? ''}`)),
    })),
    keysBy: memoize((sortKey) => {
      const keys = new Uint32Array(prices.length);
      for (let row = 0; row < prices.length; row++) keys[row] = sortKey(prices[row], now);
      return keys;
    }),
  };
}
