import { milesBetween, type Point } from './distance';
import towns from './towns.json';
import zipCodes from './zip-codes.json';

/** A town or ZIP code that a resident can measure from instead of sharing a location. */
export interface Area extends Point {
  name: string;
}

export const TOWNS: readonly Area[] = towns;
export const AREAS: readonly Area[] = [...towns, ...zipCodes];

export function findArea(name: string | null | undefined): Area | undefined {
  return AREAS.find((area) => area.name === name);
}

export function nearestTown(point: Point): Area {
  return TOWNS.reduce((nearest, town) =>
    milesBetween(town, point) < milesBetween(nearest, point) ? town : nearest,
  );
}
