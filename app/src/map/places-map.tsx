import { COUNTY_BOX, COUNTY_CENTER, isInsideBox } from '@pizza/core/county/boundary';
import type { Place } from '@pizza/core/places/place';
import { memo, useCallback, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useWhereabouts } from '../location/location-provider';
import { useStack } from '../navigation/use-stack';
import type { MapProps } from '../platform/platform';
import { useRuntime } from '../runtime/runtime';
import { RADIUS, themed } from '../ui/theme';

const MILES_PER_DEGREE = 69;
const USUAL_RADIUS_MILES = 4;

export const WHOLE_COUNTY = { center: COUNTY_CENTER, span: COUNTY_BOX.north - COUNTY_BOX.south };
export const NEIGHBORHOOD_SPAN = 0.02;

/** The platform's map. It fills the room there is, or with a height sits in a page as a panel. */
export function MapFrame({ height, ...props }: MapProps & Pick<ViewStyle, 'height'>): ReactNode {
  const styles = useStyles();
  const { Map } = useRuntime().platform;
  return (
    <View style={[styles.ground, height ? [styles.panel, { height }] : styles.fill]}>
      <Map {...props} />
    </View>
  );
}

/** Places around the resident, or across the county if we do not know of them being in it. */
export const PlacesMap = memo(function PlacesMap({ places }: { places: Place[] }): ReactNode {
  const stack = useStack();
  const { origin, radiusMiles } = useWhereabouts();
  const openPlace = useCallback((id: string) => stack.navigate('Place', { id }), [stack]);
  const span = (2 * (radiusMiles ?? USUAL_RADIUS_MILES)) / MILES_PER_DEGREE;
  const view = origin && isInsideBox(origin) ? { center: origin, span } : WHOLE_COUNTY;
  return <MapFrame {...view} pins={places} origin={origin} onPressPin={openPlace} />;
});

const useStyles = themed((colors) => ({
  ground: { backgroundColor: colors.sunken },
  fill: { flex: 1 },
  panel: { borderRadius: RADIUS, borderWidth: 1, borderColor: colors.line, overflow: 'hidden' },
}));
