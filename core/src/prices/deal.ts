export const DEAL_FULFILLMENTS = ['carryout', 'delivery'] as const;
export type DealFulfillment = (typeof DEAL_FULFILLMENTS)[number];

/** The conditions on a price. A regular price has none: `{}`. */
export interface Deal {
  /** The price is for each, when at least this many are bought. */
  minQuantity?: number;
  /** The price buys this many pizzas of the stated size. */
  bundleQuantity?: number;
  code?: string;
  only?: DealFulfillment;
  /** ISO weekdays in rising order: 1 is Monday. */
  weekdays?: number[];
  /** The last county day on which the price holds, as YYYY-MM-DD. */
  endsOn?: string;
  /** The loyalty card or club that the buyer needs. */
  membership?: string;
}

export function hasEnded(deal: Deal, today: string): boolean {
  return deal.endsOn !== undefined && deal.endsOn < today;
}
