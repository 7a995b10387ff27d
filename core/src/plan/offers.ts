import type { Catalog } from '../catalog/catalog';
import { finderOf, type Finder } from '../places/nearby';
import type { Place } from '../places/place';
import { freshnessOf, isDoubtful } from '../prices/freshness';
import type { PriceEntry } from '../prices/price-entry';
import { crumbsIn } from '../value/portions';
import { isHot, taxBasisPoints } from '../value/tax';
import type { Choice } from './cheapest-order';
import type { PlanRequest } from './plan-request';

/** An offer's cost is in ten-thousandths of a cent, so that tax adds up exactly. */
export const COST_PER_CENT = 10_000;

/** A price that can go into a plan: a meal of known size. */
export interface Offer extends Choice {
  entry: PriceEntry;
  isHot: boolean;
  isDoubtful: boolean;
}

export interface PlaceOffers {
  place: Place;
  /** Best value first. */
  offers: Offer[];
}

export interface Buyer {
  /** Today's ISO weekday in the county. */
  weekday: number;
  /** In lower case. */
  memberships: readonly string[];
}

export function offersOf({ menus, taxRates }: Catalog, now: number): Finder<PlaceOffers> {
  const places = Array.from(menus.values(), ({ place, prices }) => {
    const offers: Offer[] = [];
    for (const entry of prices) {
      const crumbs = crumbsIn(entry.size);
      if (crumbs === null || !entry.item.isMeal) continue;
      offers.push({
        entry,
        crumbs,
        cents: entry.priceCents,
        cost: entry.priceCents * (COST_PER_CENT + taxBasisPoints(entry, taxRates)),
        minQuantity: entry.deal.minQuantity ?? 1,
        isHot: isHot(entry),
        isDoubtful: isDoubtful(freshnessOf(entry.refreshedAt, now)),
      });
    }
    return { place, offers: offers.sort((a, b) => a.cost / a.crumbs - b.cost / b.crumbs) };
  });
  return finderOf(places);
}

/** Whether this buyer wants the offer and can have it today. */
export function suits(
  offer: Offer,
  { style, handoff, kind, weekday, memberships }: PlanRequest & Buyer,
): boolean {
  if (style !== 'either' && offer.isHot !== (style === 'hot')) return false;
  const { item, deal } = offer.entry;
  if (kind !== null && !item.kinds.includes(kind)) return false;
  if (deal.only && (deal.only === 'delivery') !== (handoff === 'delivery')) return false;
  if (deal.weekdays && !deal.weekdays.includes(weekday)) return false;
  return !deal.membership || memberships.includes(deal.membership.toLowerCase());
}

/** The cards and clubs that any price needs. */
export function membershipsIn({ prices }: Catalog): string[] {
  const names = new Map<string, string>();
  for (const { deal } of prices) {
    if (deal.membership) names.set(deal.membership.toLowerCase(), deal.membership);
  }
  return [...names.values()].sort();
}
