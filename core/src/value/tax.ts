/** Rates in hundredths of a percent, so that they are whole numbers. */
export interface TaxRates {
  preparedBasisPoints: number;
  groceryBasisPoints: number;
}

/** 6% sales tax plus the county's 4% meals tax, and 1% on groceries, until a curator edits them. */
export const COUNTY_TAX_RATES: TaxRates = { preparedBasisPoints: 1_000, groceryBasisPoints: 100 };
