import { formatDay } from '../county/time';
import { dotted } from '../words';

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

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Mon–Thu" for a run of days, and "Tue, Thu" otherwise. */
export function describeWeekdays(weekdays: readonly number[]): string {
  const names = weekdays.map((day) => WEEKDAY_NAMES[day - 1]);
  const isRun = weekdays.every((day, index) => day === weekdays[0] + index);
  return isRun && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** The conditions in a line, or an empty string for a regular price. */
export function describeDeal(deal: Deal): string {
  return dotted(
    deal.bundleQuantity !== undefined && `Price for ${deal.bundleQuantity}`,
    deal.minQuantity !== undefined && `Each, for ${deal.minQuantity} or more`,
    deal.only && (deal.only === 'carryout' ? 'Carryout only' : 'Delivery only'),
    deal.weekdays && describeWeekdays(deal.weekdays),
    deal.code && `Code ${deal.code}`,
    deal.membership && `Needs ${deal.membership}`,
    deal.endsOn && `Ends ${formatDay(deal.endsOn)}`,
  );
}
