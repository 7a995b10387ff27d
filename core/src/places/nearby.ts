import memoizeOne from 'memoize-one';
import { milesBetween, type Point } from '../county/distance';
import type { Place, PlaceType } from './place';

export type TypeFilter = PlaceType | 'all';

/** Where the resident is, if they have said, and how far they will go. */
export interface Reach {
  origin: Point | null;
  radiusMiles: number | null;
}

export type Near<Item> = Item & { miles: number | null };

/** Those within reach, nearest first. With no origin nothing is out of reach, and the order stays. */
export type Finder<Item> = (reach: Reach) => Near<Item>[];

/** It remembers the distances from its last origin, since a resident asks many things from one spot. */
export function finderOf<Item extends { place: Place }>(items: readonly Item[]): Finder<Item> {
  const from = memoizeOne((origin: Point | null): Near<Item>[] => {
    if (!origin) return items.map((item) => ({ miles: null, ...item }));
    return items
      .map((item) => ({ miles: milesBetween(origin, item.place), ...item }))
      .sort((a, b) => a.miles - b.miles);
  });
  return ({ origin, radiusMiles }) =>
    radiusMiles === null
      ? from(origin)
      : from(origin).filter(({ miles }) => (miles ?? 0) <= radiusMiles);
}

export function isOfType({ type }: Place, filter: TypeFilter): boolean {
  return filter === 'all' || type === filter;
}
