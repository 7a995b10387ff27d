import { OPENSTREETMAP_CREDIT } from '@pizza/core/places/place';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useCatalog } from '../catalog/catalog-provider';
import { MapFrame, NEIGHBORHOOD_SPAN } from '../map/places-map';
import { NotInCatalog } from '../navigation/not-found-screen';
import type { ScreenProps } from '../navigation/params';
import { PlaceRatings } from '../ratings/place-ratings';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { Gradually } from '../ui/gradually';
import { Columns, Stack } from '../ui/layout';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useIsWide } from '../ui/theme';
import { PickedPrice, PlacePrices } from './place-prices';
import { PlaceSummary } from './place-summary';

export function PlaceScreen({ route, navigation }: ScreenProps<'Place'>): ReactNode {
  const isWide = useIsWide();
  const refreshControl = useRefreshControl();
  const menu = useCatalog()?.menus.get(route.params.id);
  const place = menu?.place;
  const pins = useMemo(() => (place ? [place] : []), [place]);
  useEffect(() => place && navigation.setOptions({ title: place.name }), [navigation, place]);
  if (!menu || !place) return <NotInCatalog />;

  return (
    <Screen width={isWide ? 'desk' : 'page'} refreshControl={refreshControl}>
      <Columns least={440} gap="xl">
        <Stack gap="xl">
          <PlaceSummary place={place} />
          <PickedPrice menu={menu} id={route.params.price} />
          <PlacePrices menu={menu} />
        </Stack>
        <Stack gap="xl">
          <Gradually first={0}>
            <MapFrame
              isStill
              height={isWide ? 260 : 170}
              pins={pins}
              center={place}
              span={NEIGHBORHOOD_SPAN}
            />
            <PlaceRatings placeId={place.id} />
            {place.osmId && (
              <Text variant="caption" tone="muted">
                Place details {OPENSTREETMAP_CREDIT}
              </Text>
            )}
          </Gradually>
        </Stack>
      </Columns>
    </Screen>
  );
}
