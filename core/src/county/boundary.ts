import type { Point } from './distance';
import outline from './outline.json';

export const COUNTY_BOX = { south: 38.6, north: 39.06, west: -77.54, east: -77.03 };
export const COUNTY_CENTER: Point = { lat: 38.837, lng: -77.277 };

/** The county with the two cities that it surrounds. Coarse: fit to draw and warn by, not to refuse by. */
export const COUNTY_OUTLINE: readonly Point[] = outline;

export function isInsideOutline({ lat, lng }: Point): boolean {
  const crossings = COUNTY_OUTLINE.slice(1).filter((to, index) => {
    const from = COUNTY_OUTLINE[index];
    if (from.lat > lat === to.lat > lat) return false;
    return lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
  });
  return crossings.length % 2 === 1;
}

export function isInsideBox({ lat, lng }: Point): boolean {
  const { south, north, west, east } = COUNTY_BOX;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
