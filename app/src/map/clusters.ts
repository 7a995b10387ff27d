import type { Point } from '@pizza/core/county/distance';
import { PLACE_TYPE_LABELS } from '@pizza/core/places/place';
import Supercluster from 'supercluster';
import type { Pin } from '../platform/platform';

/** One thing drawn on a map: a place's own pin, or a cluster that opens at a closer zoom. */
export type Marker = Point & { key: string; label: string } & (
    { pin: Pin } | { count: number; groceryShare: number; opensAtZoom: number }
  );

export type Bounds = [west: number, south: number, east: number, north: number];

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 19;

/** A function that gives the markers in view. Both maps draw from it, so they cluster alike. */
export function clusterPins(pins: readonly Pin[]): (bounds: Bounds, zoom: number) => Marker[] {
  const index = new Supercluster<{ pin: Pin }, { groceries: number }>({
    radius: 46,
    extent: 256,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM - 1,
    map: ({ pin }) => ({ groceries: pin.type === 'grocery' ? 1 : 0 }),
    reduce(sum, { groceries }) {
      sum.groceries += groceries;
    },
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return (bounds, zoom) =>
    index.getClusters(bounds, zoom).map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates;
      if ('pin' in properties) {
        const { pin } = properties;
        return { lat, lng, key: pin.id, label: `${pin.name}, ${PLACE_TYPE_LABELS[pin.type]}`, pin };
      }
      const { cluster_id: id, point_count: count, groceries } = properties;
      return {
        lat,
        lng,
        key: `${id}-${count}-${groceries}`,
        label: `${count} places, zoom in`,
        count,
        groceryShare: groceries / count,
        opensAtZoom: index.getClusterExpansionZoom(id),
      };
    });
}
