import type { Place } from '../places/place';
import type { Kind } from '../value/kinds';
import type { Deal } from './deal';

export const CATEGORIES = ['whole_pizza', 'frozen', 'slice', 'deal'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  whole_pizza: 'Whole pizza',
  frozen: 'Frozen',
  slice: 'Slice',
  deal: 'Deal',
};

export const SOURCE_TYPES = ['public_menu', 'store_shelf', 'chain_site', 'curator_entry'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export const SOURCE_LABELS: Record<SourceType, string> = {
  public_menu: 'Public menu',
  store_shelf: 'Store shelf',
  chain_site: 'Chain site',
  curator_entry: 'Curator entry',
};

export const MAX_PRICE_CENTS = 100_000;

export const PRICES_MAY_CHANGE = 'Prices, promotions, fees, taxes and availability may change.';
export const CONFIRM_TOTAL = 'Confirm final total with the provider.';

export interface Item {
  name: string;
  category: Category;
  kinds: readonly Kind[];
  /** False for cookies, crusts, dips and the like, which never win on value or enter a plan. */
  isMeal: boolean;
}

/** How much pizza a price buys in all. Null is unknown. */
export interface Size {
  label: string;
  areaSqIn: number | null;
  weightOz: number | null;
}

export interface Source {
  type: SourceType;
  note: string | null;
}

/** A price as the app holds it. Equal items, sizes, deals and sources are one shared object. */
export interface PriceEntry {
  id: number;
  place: Place;
  item: Item;
  size: Size;
  deal: Deal;
  priceCents: number;
  source: Source;
  /** Epoch milliseconds of the curator's check, or of the scouts' confirmation if that is later. */
  refreshedAt: number | null;
  confirmedByScouts: boolean;
}

const plainSize = (text: string): string =>
  text.toLowerCase().replace(/\d*\.\d+/g, (number) => String(Number(number)));

/** Stores often end a name with its size ("Cheese Pizza, 30.20 oz"), which need not be shown twice. */
export function nameWithoutSize({
  item: { name },
  size,
}: Pick<PriceEntry, 'item' | 'size'>): string {
  const comma = name.lastIndexOf(', ');
  return comma > 0 && plainSize(name.slice(comma + 2)) === plainSize(size.label)
    ? name.slice(0, comma)
    : name;
}
