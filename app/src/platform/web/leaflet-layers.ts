import { findArea, TOWNS, type Area } from '@pizza/core/county/areas';
import { COUNTY_OUTLINE } from '@pizza/core/county/boundary';
import { memoize } from '@pizza/core/memoize';
import L from 'leaflet';
import { clusterPins, MAX_ZOOM, type Marker } from '../../map/clusters';
import { TOUCH } from '../../ui/theme';
import type { Pin } from '../platform';

const TILE_CREDIT =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener">OpenStreetMap</a> contributors';

// Where names would collide, those that people steer by win.
const LANDMARKS = [
  'Fairfax',
  'Reston',
  'Vienna',
  'Springfield',
  'Centreville',
  'McLean',
  'Annandale',
  'Chantilly',
  'Herndon',
  'Burke',
  'Lorton',
  'Mount Vernon',
  'Great Falls',
  'Falls Church',
];
const TOWNS_BY_NOTE = [...LANDMARKS.flatMap((name) => findArea(name) ?? []), ...TOWNS];

/** Leaflet reads strings as HTML, so text is always handed to it inside an element. */
function element(className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement('span'), { className, textContent: text });
}

/** Keeps a group of layers drawn for the map's view, until the returned function is called. */
function drawOn(map: L.Map, layersIn: (view: L.LatLngBounds) => L.Layer[]): () => void {
  const group = L.layerGroup().addTo(map);
  function draw(): void {
    const layers = layersIn(map.getBounds().pad(0.2));
    for (const layer of group.getLayers()) if (!layers.includes(layer)) group.removeLayer(layer);
    for (const layer of layers) group.addLayer(layer);
  }
  map.on('moveend', draw).whenReady(draw);
  return () => void map.off('moveend', draw).removeLayer(group);
}

/** The towns whose names do not collide at the map's zoom. */
function townsThatFit(map: L.Map): Area[] {
  const taken = new Map<Area, L.Point>();
  for (const town of TOWNS_BY_NOTE) {
    const at = map.project(town);
    const collides = ({ x, y }: L.Point): boolean =>
      Math.abs(x - at.x) < 96 && Math.abs(y - at.y) < 40;
    if (![...taken.values()].some(collides)) taken.set(town, at);
  }
  return [...taken.keys()];
}

/** The county's outline and towns, under the tiles, where they show if the tiles do not come. */
export function drawCounty(map: L.Map): void {
  const pane = 'county';
  map.createPane(pane).setAttribute('aria-hidden', 'true');
  L.polygon([...COUNTY_OUTLINE], { pane, className: 'map-county', interactive: false }).addTo(map);
  const labelOf = memoize((town: Area) => {
    const icon = L.divIcon({
      html: element('', town.name),
      className: 'map-town',
      iconSize: [140, 16],
      // Below the town's center, which is where its pins cluster.
      iconAnchor: [70, -18],
    });
    return L.marker(town, {
      pane,
      icon,
      interactive: false,
      keyboard: false,
      zIndexOffset: 10_000,
    });
  });
  drawOn(map, (view) =>
    townsThatFit(map)
      .filter((town) => view.contains(L.latLng(town)))
      .map(labelOf),
  );
}

export function tileLayer(template: string): L.Layer {
  return L.tileLayer(template, { attribution: TILE_CREDIT, maxZoom: MAX_ZOOM });
}

function markerLayer(marker: Marker, onPress: (() => void) | null): L.Layer {
  const face =
    'pin' in marker
      ? element(`map-pin map-${marker.pin.type}`)
      : element('map-cluster', String(marker.count));
  if ('count' in marker) face.style.setProperty('--groceries', `${marker.groceryShare}turn`);
  const icon = L.divIcon({ html: face, className: 'map-marker', iconSize: [TOUCH, TOUCH] });
  if (!onPress) return L.marker(marker, { icon, interactive: false, keyboard: false });
  return L.marker(marker, { icon, title: marker.label })
    .on('click', onPress)
    .on('keypress', ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && onPress());
}

export function drawPins(
  map: L.Map,
  pins: readonly Pin[],
  onPressPin?: (id: string) => void,
): () => void {
  const markersIn = clusterPins(pins);
  const press = (marker: Marker): void =>
    'pin' in marker ? onPressPin?.(marker.pin.id) : void map.setView(marker, marker.opensAtZoom);
  // A marker that stays in view stays the same element, and so keeps the keyboard's focus.
  const layerOf = memoize(
    (marker: Marker) => markerLayer(marker, onPressPin ? () => press(marker) : null),
    ({ key }) => key,
  );
  return drawOn(map, (view) =>
    markersIn(
      [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      map.getZoom(),
    ).map(layerOf),
  );
}
