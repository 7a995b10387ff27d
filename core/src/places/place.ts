import type { Point } from '../county/distance';

export const PLACE_TYPES = ['restaurant', 'grocery'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const PLACE_TYPE_LABELS: Record<PlaceType, string> = {
  restaurant: 'Restaurant',
  grocery: 'Grocery',
};

export interface Place extends Point {
  id: string;
  name: string;
  type: PlaceType;
  chainName: string | null;
  address: string;
  phone: string | null;
  orderUrl: string | null;
  menuSourceUrl: string | null;
  /** Hundredths of a percent. Null where the county's rate applies. */
  taxBasisPoints: number | null;
  /** Null is unknown, which is not the same as free. */
  deliveryFeeCents: number | null;
  deliveryMinimumCents: number | null;
  /** The OpenStreetMap element that details came from, such as "node/123". */
  osmId: string | null;
}

/** What the branches of one chain have in common, whatever the letter case. Null for no chain. */
export function chainKey({ chainName }: Pick<Place, 'chainName'>): string | null {
  return chainName?.toLowerCase() ?? null;
}

/** A new place's fields, where nobody has said otherwise. */
export const PLACE_DEFAULTS = {
  chainName: null,
  phone: null,
  orderUrl: null,
  menuSourceUrl: null,
  taxBasisPoints: null,
  deliveryFeeCents: null,
  deliveryMinimumCents: null,
  osmId: null,
} satisfies Partial<Place>;

/** Name and address identify a place, whatever the letter case. A unique index agrees. */
export function placeIdentity({ name, address }: Pick<Place, 'name' | 'address'>): string {
  return `${name}\n${address}`.toLowerCase();
}

export const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors (ODbL)';
