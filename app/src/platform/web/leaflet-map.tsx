import 'leaflet/dist/leaflet.css';
import './leaflet-map.css';
import L from 'leaflet';
import { use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useSite } from '../../catalog/use-site';
import { MAX_ZOOM, MIN_ZOOM } from '../../map/clusters';
import { SchemeContext, useColors } from '../../ui/theme';
import type { MapProps } from '../platform';
import { drawCounty, drawPins, tileLayer } from './leaflet-layers';

// Degrees of latitude in one pixel at zoom 0, at the county's latitude.
const DEGREES_PER_PIXEL = (360 / 256) * Math.cos((38.8 * Math.PI) / 180);

function createMap(container: HTMLElement, isStill: boolean): L.Map {
  const moves = !isStill;
  const map = L.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    zoomControl: moves,
    dragging: moves,
    touchZoom: moves,
    scrollWheelZoom: moves,
    doubleClickZoom: moves,
    keyboard: moves,
    trackResize: false,
  });
  map.attributionControl.setPrefix(false);
  drawCounty(map);
  return map;
}

function show(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

export function LeafletMap({
  pins,
  center,
  span,
  origin,
  isStill = false,
  onPressPin,
  onPressMap,
}: MapProps): ReactNode {
  const colors = useColors();
  const tileUrl = useSite()?.mapTileUrl;
  const [map, setMap] = useState<L.Map>();

  const attach = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, isStill);
      // A screen that is out of sight has no size, and the map must not move for that.
      const sizes = new ResizeObserver(() => container.clientWidth > 0 && created.invalidateSize());
      sizes.observe(container);
      setMap(created);
      return () => {
        sizes.disconnect();
        created.remove();
      };
    },
    [isStill],
  );

  const { lat, lng } = center;
  useEffect(() => {
    if (!map) return;
    const { x, y } = map.getSize();
    const zoom = Math.log2((Math.max(Math.min(x, y), 150) * DEGREES_PER_PIXEL) / span);
    map.setView({ lat, lng }, zoom, { animate: false });
  }, [map, lat, lng, span]);

  useEffect(() => map && drawPins(map, pins, onPressPin), [map, pins, onPressPin]);

  useEffect(() => (map && tileUrl ? show(map, tileLayer(tileUrl)) : undefined), [map, tileUrl]);

  useEffect(() => {
    if (!map || !origin) return;
    return show(
      map,
      L.circleMarker(origin, { radius: 7, className: 'map-origin', interactive: false }),
    );
  }, [map, origin]);

  useEffect(() => {
    const pick = ({ latlng }: L.LeafletMouseEvent): void =>
      onPressMap?.({ lat: latlng.lat, lng: latlng.lng });
    map?.on('click', pick);
    return () => void map?.off('click', pick);
  }, [map, onPressMap]);

  const palette = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  );
  return (
    <div className={`map map-${use(SchemeContext)}`} style={palette}>
      <div ref={attach} role="group" aria-label="Map" />
    </div>
  );
}
