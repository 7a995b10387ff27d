import { milesBetween, type Point } from '../county/distance';
import type { Place, PlaceType } from './place';

export type TypeFilter = PlaceType | 'all';

/** Where the resident is, if they have said, and how far they will go. */
export interface Reach {
  origin: Point | null;
  radiusMiles: number | null;
}

export type Near<Item> = Item & { miles: number | null };

/** A plain comparison, since localeCompare is slow on phones. */
export function byPlaceName(
  { place: a }: { place: Place },
  { place: b }: { place: Place },
): number {
  const [first, second] = [a.name.toLowerCase(), b.name.toLowerCase()];
  return first === second ? 0 : first < second ? -1 : 1;
}

/** Those within reach, nearest first. With no origin nothing is out of reach, and the order stays. */
export function withinReach<Item extends { place: Place }>(
  items: readonly Item[],
  { origin, radiusMiles }: Reach,
  type: TypeFilter = 'all',
): Near<Item>[] {
  const ofType = type === 'all' ? items : items.filter(({ place }) => place.type === type);
  if (!origin) return ofType.map((item) => ({ miles: null, ...item }));
  return ofType
    .map((item) => ({ miles: milesBetween(origin, item.place), ...item }))
    .filter(({ miles }) => radiusMiles === null || miles <= radiusMiles)
    .sort((a, b) => a.miles - b.miles);
}
