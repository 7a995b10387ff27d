import type { Catalog } from '../catalog/catalog';
import { memoize } from '../memoize';
import { chainKey } from '../places/place';
import type { Deal } from './deal';
import { freshnessOf } from './freshness';
import type { Item, Size } from './price-entry';

/** Gives values that read the same, whatever their letter case, the same short name. */
function namer<Value>(describe: (value: Value) => string): (value: Value) => string {
  let count = 0;
  const nameOf = memoize<string, string>(() => `${count++} `);
  return memoize((value) => nameOf(describe(value).toLowerCase()));
}

/**
 * For each row, the first row with the same item, size, deal, price and freshness at a branch of
 * the same chain. Rows that share it fold into one.
 */
export function foldsOf({ menus, prices }: Catalog, now: number): Uint32Array {
  const itemName = namer<Item>(({ name, category }) => `${category} ${name}`);
  const sizeName = namer<Size>(({ label, areaSqIn }) => `${areaSqIn} ${label}`);
  const dealName = namer<Deal>((deal) => JSON.stringify(deal));
  const firstRowsOf = memoize<string, Map<string, number>>(() => new Map());

  const folds = new Uint32Array(prices.length);
  let row = 0;
  for (const menu of menus.values()) {
    const chain = chainKey(menu.place);
    const firstRows = chain !== null && firstRowsOf(chain);
    for (const end = row + menu.prices.length; row < end; row++) {
      folds[row] = row;
      if (!firstRows) continue;
      const { item, size, deal, priceCents, refreshedAt } = prices[row];
      const key =
        itemName(item) +
        sizeName(size) +
        dealName(deal) +
        priceCents +
        freshnessOf(refreshedAt, now);
      const first = firstRows.get(key);
      if (first === undefined) firstRows.set(key, row);
      else folds[row] = first;
    }
  }
  return folds;
}
