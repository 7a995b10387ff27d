import type { Point } from '@pizza/core/county/distance';
import { use, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import MapView, { Marker as MapMarker, type LatLng, type Region } from 'react-native-maps';
import { clusterPins, type Marker } from '../../map/clusters';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SchemeContext, themed, TOUCH } from '../../ui/theme';
import type { MapProps } from '../platform';

const TILE_SIZE = 256;
const MIDDLE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const regionAround = (center: Point, span: number): Region => ({
  ...toLatLng(center),
  latitudeDelta: span,
  longitudeDelta: span,
});

function MarkerFace({ marker }: { marker: Marker }): ReactNode {
  const styles = useStyles();
  const groceryShare =
    'pin' in marker ? Number(marker.pin.type === 'grocery') : marker.groceryShare;
  return (
    <View style={styles.target}>
      <View style={styles.face}>
        <View style={[styles.groceries, { width: `${groceryShare * 100}%` }]} />
        {'pin' in marker ? (
          <Icon name={marker.pin.type} size={16} tone="onAccent" />
        ) : (
          <Text variant="label" tone="onAccent" allowFontScaling={false}>
            {marker.count}
          </Text>
        )}
      </View>
    </View>
  );
}

export function NativeMap({
  pins,
  center,
  span,
  origin,
  isStill = false,
  onPressPin,
  onPressMap,
}: MapProps): ReactNode {
  const styles = useStyles();
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [region, setRegion] = useState(() => regionAround(center, span));
  const markersIn = useMemo(() => clusterPins(pins), [pins]);

  const { lat, lng } = center;
  // Android ignores a move that comes before its map is ready.
  const [isReady, setReady] = useState(false);
  useEffect(
    () => map.current?.animateToRegion(regionAround({ lat, lng }, span)),
    [lat, lng, span, isReady],
  );

  const { latitude: y, longitude: x, latitudeDelta: tall, longitudeDelta } = region;
  // Android gives a negative width once the date line is in view.
  const wide = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const spanAtZoomZero = (360 * width) / TILE_SIZE;
  // A margin of half a screen on each side keeps markers from popping in during a drag.
  const markers = markersIn(
    [x - wide, y - tall, x + wide, y + tall],
    Math.round(Math.log2(spanAtZoomZero / wide)),
  );

  function press(marker: Marker): void {
    if ('pin' in marker) onPressPin?.(marker.pin.id);
    else
      map.current?.animateToRegion(regionAround(marker, spanAtZoomZero / 2 ** marker.opensAtZoom));
  }

  return (
    <View style={[styles.map, isStill && styles.still]}>
      <MapView
        ref={map}
        style={styles.map}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        onMapReady={() => setReady(true)}
        initialRegion={region}
        userInterfaceStyle={use(SchemeContext)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onRegionChangeComplete={(moved) => setRegion(moved)}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {origin && (
          <MapMarker
            coordinate={toLatLng(origin)}
            anchor={MIDDLE}
            accessibilityLabel="Your starting point"
          >
            <View style={styles.origin} />
          </MapMarker>
        )}
        {markers.map((marker) => (
          <MapMarker
            key={marker.key}
            coordinate={toLatLng(marker)}
            anchor={MIDDLE}
            accessibilityLabel={marker.label}
            onPress={() => press(marker)}
          >
            <MarkerFace marker={marker} />
          </MapMarker>
        ))}
      </MapView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  map: { flex: 1 },
  still: { pointerEvents: 'none' },
  target: { width: TOUCH, height: TOUCH, padding: 4 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: TOUCH / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.tomato,
  },
  groceries: { position: 'absolute', top: 0, right: 0, bottom: 0, backgroundColor: colors.basil },
  origin: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
}));
