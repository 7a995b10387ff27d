import type { Point } from '../county/distance';
import type { Finder, Near } from '../places/nearby';
import { chainKey, type Place } from '../places/place';
import type { PriceEntry } from '../prices/price-entry';
import { CRUMBS_PER_SLICE, slicesNeeded } from '../value/portions';
import { cheapestOrder, subtotalOf } from './cheapest-order';
import { COST_PER_CENT, suits, type Buyer, type PlaceOffers } from './offers';
import type { PlanRequest } from './plan-request';

export interface PlanQuery extends PlanRequest, Buyer {
  origin: Point | null;
}

export interface Plan {
  place: Place;
  miles: number | null;
  lines: { entry: PriceEntry; quantity: number }[];
  slices: number;
  subtotalCents: number;
  taxCents: number;
  /** Null is an unknown delivery fee, which the total then leaves out. */
  feeCents: number | null;
  totalCents: number;
  perPersonCents: number;
  /** The price in the order that was checked longest ago. */
  oldest: PriceEntry;
  isDoubtful: boolean;
  /** Farther branches of the chain where the same order costs the same. */
  otherBranches: number;
  rank: number;
}

interface Candidate {
  near: Near<PlaceOffers>;
  isDoubtful: boolean;
  feeCents: number | null;
  minimumCents: number;
  /** No order at this place can rank better than this. */
  bestRank: number;
}

const TIER = 1e10;

/** By total, except that an unknown fee ranks after every known one, and stale prices after all. */
function rankOf(totalCents: number, feeCents: number | null, isDoubtful: boolean): number {
  return (isDoubtful ? 2 * TIER : 0) + (feeCents === null ? TIER : 0) + totalCents;
}

/** A place is planned from the prices that we trust, and from stale ones only if it has no others. */
function candidateAt(near: Near<PlaceOffers>, query: PlanQuery, crumbs: number): Candidate | null {
  const { place, offers } = near;
  const best =
    offers.find((offer) => !offer.isDoubtful && suits(offer, query)) ??
    offers.find((offer) => offer.isDoubtful && suits(offer, query));
  if (!best) return null;
  const { isDoubtful } = best;
  const isDelivery = query.handoff === 'delivery';
  const feeCents = isDelivery ? place.deliveryFeeCents : 0;
  const minimumCents = isDelivery ? (place.deliveryMinimumCents ?? 0) : 0;
  const atBestValue = Math.floor((crumbs * best.cost) / best.crumbs / COST_PER_CENT);
  const leastTotal = Math.max(atBestValue, minimumCents) + (feeCents ?? 0);
  return {
    near,
    isDoubtful,
    feeCents,
    minimumCents,
    bestRank: rankOf(leastTotal, feeCents, isDoubtful),
  };
}

function planAt(candidate: Candidate, query: PlanQuery, crumbs: number): Plan {
  const { near, isDoubtful, feeCents, minimumCents } = candidate;
  const { place, miles } = near;
  const offers = near.offers.filter(
    (offer) => offer.isDoubtful === isDoubtful && suits(offer, query),
  );
  const order = cheapestOrder(offers, crumbs, minimumCents);
  const sum = (part: 'cost' | 'crumbs'): number =>
    order.reduce((total, { choice, quantity }) => total + choice[part] * quantity, 0);

  const lines = order.map(({ choice, quantity }) => ({ entry: choice.entry, quantity }));
  const subtotalCents = subtotalOf(order);
  const taxCents = Math.round(sum('cost') / COST_PER_CENT) - subtotalCents;
  const totalCents = subtotalCents + taxCents + (feeCents ?? 0);
  return {
    place,
    miles,
    lines,
    slices: Math.floor(sum('crumbs') / CRUMBS_PER_SLICE),
    subtotalCents,
    taxCents,
    feeCents,
    totalCents,
    perPersonCents: Math.round(totalCents / (query.adults + query.children)),
    oldest: lines
      .map(({ entry }) => entry)
      .reduce((a, b) => ((b.refreshedAt ?? 0) < (a.refreshedAt ?? 0) ? b : a)),
    isDoubtful,
    otherBranches: 0,
    rank: rankOf(totalCents, feeCents, isDoubtful),
  };
}

function isSameOrder(a: Plan, b: Plan): boolean {
  const describe = ({ lines }: Plan): string =>
    lines.map(({ entry, quantity }) => [quantity, entry.item.name, entry.size.label]).join();
  return (
    chainKey(a.place) !== null &&
    chainKey(a.place) === chainKey(b.place) &&
    describe(a) === describe(b)
  );
}

/** Puts a plan in its place in the ranking, or folds it into the same order at another branch. */
function insert(ranking: Plan[], plan: Plan): void {
  const twinAt = ranking.findIndex((other) => other.rank === plan.rank && isSameOrder(other, plan));
  const [twin] = twinAt === -1 ? [] : ranking.splice(twinAt, 1);
  const nearest = twin && (twin.miles ?? 0) <= (plan.miles ?? 0) ? twin : plan;
  ranking.push(twin ? { ...nearest, otherBranches: twin.otherBranches + 1 } : plan);
  ranking.sort((a, b) => a.rank - b.rank || (a.miles ?? 0) - (b.miles ?? 0));
}

/**
 * The best `limit` places to feed the party, each with its cheapest order. Places are tried from
 * the most promising down, until none that is left could enter the ranking.
 */
export function rankPlans(
  placesWithin: Finder<PlaceOffers>,
  query: PlanQuery,
  limit: number,
): Plan[] {
  const crumbs = slicesNeeded(query) * CRUMBS_PER_SLICE;
  if (crumbs === 0) return [];
  const candidates = placesWithin(query)
    .map((near) => candidateAt(near, query, crumbs))
    .filter((candidate) => candidate !== null)
    .sort((a, b) => a.bestRank - b.bestRank);

  const ranking: Plan[] = [];
  for (const candidate of candidates) {
    const cutoff = ranking.length < limit ? Infinity : ranking[limit - 1].rank;
    if (candidate.bestRank > cutoff) break;
    const plan = planAt(candidate, query, crumbs);
    if (plan.rank <= cutoff) insert(ranking, plan);
  }
  return ranking.slice(0, limit);
}
