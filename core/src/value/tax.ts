import type { PriceEntry } from '../prices/price-entry';

/** Rates in hundredths of a percent, so that they are whole numbers. */
export interface TaxRates {
  preparedBasisPoints: number;
  groceryBasisPoints: number;
}

/** Whether the pizza is sold hot. A grocery's deals are on what it has in the freezer. */
export function isHot({ item, place }: PriceEntry): boolean {
  return item.category === 'deal' ? place.type === 'restaurant' : item.category !== 'frozen';
}

/** A place's own rate if a curator has set one, or else the county's rate for this sort of food. */
export function taxBasisPoints(entry: PriceEntry, rates: TaxRates): number {
  const countyRate = isHot(entry) ? rates.preparedBasisPoints : rates.groceryBasisPoints;
  return entry.place.taxBasisPoints ?? countyRate;
}

/** "9.75%", as a form field or a file holds it. */
export function plainPercent(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}
