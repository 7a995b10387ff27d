import type { PriceFields } from './price-schema';

export type PriceIdentity = Pick<PriceFields, 'itemName' | 'category' | 'sizeLabel' | 'deal'>;

/** What tells two prices of one place apart, whatever the letter case. A unique index agrees. */
export function priceIdentity({ itemName, category, sizeLabel, deal }: PriceIdentity): string {
  const conditions = Object.entries(deal).filter(([, value]) => value !== undefined);
  return [itemName, category, sizeLabel, ...conditions.sort()].join('\n').toLowerCase();
}

/** A new price's fields, where nobody has said otherwise. */
export const PRICE_DEFAULTS = {
  sizeLabel: '',
  sourceType: 'curator_entry',
  sourceNote: null,
  refreshedAt: null,
  deal: {},
  areaSqIn: null,
  weightOz: null,
  slicesPerPizza: null,
  isMeal: null,
} satisfies Partial<PriceFields>;
