import type { PriceFields } from '../prices/price-schema';
import type { Kind } from './kinds';

/** What one seller means by a size name: "Large" is 14 inches here and 16 next door. */
export interface SizeName {
  name: string;
  diameterIn: number;
}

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
  const named = sizeNames.find(({ name }) => name.toLowerCase() === item.sizeLabel.toLowerCase());
  return {
    areaSqIn: item.areaSqIn ?? (named ? Math.PI * (named.diameterIn / 2) ** 2 : null),
    weightOz: item.weightOz,
    kinds: [],
    isMeal: item.isMeal ?? true,
  };
}
