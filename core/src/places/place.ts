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
