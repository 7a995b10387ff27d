import { formatCents } from '../money';
import type { PriceEntry, Size } from '../prices/price-entry';

// Three slices of an eight-slice, 14-inch pizza are 58 in², and weigh about 11 oz.
export const THREE_SLICES = { areaSqIn: 58, weightOz: 11 };

/** Pizza is counted in crumbs, a unit that makes 0.1 in² and 0.01 oz whole numbers, so sums are exact. */
export const CRUMBS_PER_SLICE = THREE_SLICES.areaSqIn * THREE_SLICES.weightOz * 100;

export interface PortionRule {
  adultSlices: number;
  childSlices: number;
}

export const USUAL_PORTIONS: PortionRule = { adultSlices: 3, childSlices: 2 };

export const APPETITES = ['light', 'regular', 'big'] as const;
export type Appetite = (typeof APPETITES)[number];

const EXTRA_SLICES: Record<Appetite, number> = { light: -1, regular: 0, big: 1 };

export interface Party extends PortionRule {
  adults: number;
  children: number;
  appetite: Appetite;
}

export function slicesNeeded({
  adults,
  children,
  appetite,
  adultSlices,
  childSlices,
}: Party): number {
  const each = (slices: number): number => Math.max(1, slices + EXTRA_SLICES[appetite]);
  return adults * each(adultSlices) + children * each(childSlices);
}

/** How much pizza a size is. Where both are known, area decides. */
export function crumbsIn({ areaSqIn, weightOz }: Size): number | null {
  if (areaSqIn !== null)
    return Math.round((areaSqIn * 3 * CRUMBS_PER_SLICE) / THREE_SLICES.areaSqIn);
  if (weightOz !== null)
    return Math.round((weightOz * 3 * CRUMBS_PER_SLICE) / THREE_SLICES.weightOz);
  return null;
}

/** The one measure that compares hot pizza with frozen. Null for what is not a meal, or of unknown size. */
export function centsPerSlice({ item, size, priceCents }: PriceEntry): number | null {
  const crumbs = item.isMeal ? crumbsIn(size) : null;
  return crumbs === null ? null : (priceCents * CRUMBS_PER_SLICE) / crumbs;
}

export interface ValueLabels {
  /** "$2.45/adult", or why there is no such figure. */
  portion: string;
  /** "4.2¢/in²" or "22¢/oz". */
  unit: string | null;
}

export function describeValue(entry: PriceEntry, adultSlices: number): ValueLabels {
  const perSlice = centsPerSlice(entry);
  const { areaSqIn, weightOz } = entry.size;
  const amount = areaSqIn ?? weightOz;
  if (perSlice === null || amount === null) {
    return { portion: entry.item.isMeal ? 'Size unknown' : 'Not a meal', unit: null };
  }
  return {
    portion: `${formatCents(Math.round(perSlice * adultSlices))}/adult`,
    unit: `${(entry.priceCents / amount).toFixed(1)}¢/${areaSqIn === null ? 'oz' : 'in²'}`,
  };
}
