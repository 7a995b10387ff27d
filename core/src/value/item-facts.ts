import type { PriceFields } from '../prices/price-schema';
import type { Kind } from './kinds';
import { isMeal } from './labels/meal';
import { plainText } from './labels/plain-text';
import type { SizeName } from './labels/size-names';
import { kindsOf } from './labels/toppings';
import { totalsOf } from './labels/totals';

export type { SizeName };

export type ItemDescription = Omit<
  PriceFields,
  'priceCents' | 'sourceType' | 'sourceNote' | 'refreshedAt'
>;

export interface ItemFacts {
  /** Totals for what the price buys. Null is unknown. */
  areaSqIn: number | null;
  weightOz: number | null;
  kinds: Kind[];
  isMeal: boolean;
}

/** What an item is and how much of it a price buys. A curator's correction wins over any reading. */
export function itemFacts(item: ItemDescription, sizeNames: readonly SizeName[]): ItemFacts {
  const { category, deal, slicesPerPizza } = item;
  const name = plainText(item.itemName);
  const label = plainText(item.sizeLabel);
  const totals = totalsOf({ name, label, category, deal, slicesPerPizza }, sizeNames);
  return {
    areaSqIn: item.areaSqIn ?? totals.areaSqIn,
    weightOz: item.weightOz ?? totals.weightOz,
    kinds: kindsOf(`${name}; ${label}`),
    isMeal: item.isMeal ?? isMeal(name),
  };
}
