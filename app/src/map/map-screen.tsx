import type { Catalog, Menu } from '@pizza/core/catalog/catalog';
import { formatCents } from '@pizza/core/money';
import { byPlaceName, withinReach } from '@pizza/core/places/nearby';
import { counted } from '@pizza/core/words';
import { useEffect, useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useOpenAsScout } from '../account/use-member';
import { CatalogNotLoaded, useCatalog } from '../catalog/catalog-provider';
import { useWhereabouts } from '../location/location-provider';
import { useStack } from '../navigation/use-stack';
import { PlaceRow } from '../places/place-row';
import { TypeFilter } from '../places/type-filter';
import { useQualityAverages } from '../ratings/use-ratings';
import { usePreference } from '../runtime/runtime';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { space, themed, useIsWide } from '../ui/theme';
import { PlacesMap } from './places-map';

export function MapScreen(): ReactNode {
  const catalog = useCatalog();
  const { origin, device, locate } = useWhereabouts();
  useEffect(() => {
    if (!origin && device === 'unasked') void locate();
  }, [origin, device, locate]);
  return catalog ? <NearbyPlaces catalog={catalog} /> : <CatalogNotLoaded />;
}

function describePrices({ prices }: Menu): string {
  if (prices.length === 0) return 'No prices yet';
  const meals = prices.filter(({ item }) => item.isMeal);
  const least = (meals.length > 0 ? meals : prices).reduce(
    (cents, entry) => Math.min(cents, entry.priceCents),
    Infinity,
  );
  return `from ${formatCents(least)}`;
}

function NearbyPlaces({ catalog }: { catalog: Catalog }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const stack = useStack();
  const openAsScout = useOpenAsScout();
  const averages = useQualityAverages();
  const whereabouts = useWhereabouts();
  const [type] = usePreference('lastFilter');

  const menus = useMemo(
    () => withinReach([...catalog.menus.values()].sort(byPlaceName), whereabouts, type),
    [catalog, whereabouts, type],
  );
  const places = useMemo(() => menus.map(({ place }) => place), [menus]);
  const { origin, device } = whereabouts;

  const header = (
    <View style={styles.header}>
      <TypeFilter />
      {!origin && (device === 'denied' || device === 'failed') && (
        <Notice icon="pin">Location is off. Set a ZIP code or town to see distances.</Notice>
      )}
      <Text variant="label" tone="muted">
        {`${counted(menus.length, 'place')}, ${origin ? 'nearest first' : 'by name'}`}
      </Text>
    </View>
  );

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <PlacesMap places={places} />
      <View style={[styles.list, isWide && styles.besideMap]}>
        <FlatList
          data={menus}
          keyExtractor={({ place }) => place.id}
          renderItem={({ item: menu }) => (
            <PlaceRow
              place={menu.place}
              quality={averages[menu.place.id]}
              note={describePrices(menu)}
              style={styles.row}
              onPress={() => stack.navigate('Place', { id: menu.place.id })}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon="map"
              title="No places here"
              advice="Try another filter, or look farther."
            />
          }
          ListFooterComponent={
            <Button
              variant="quiet"
              icon="add"
              label="Suggest a missing place"
              onPress={() => openAsScout('SuggestPlace')}
            />
          }
          refreshControl={useRefreshControl()}
          windowSize={9}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  list: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
  besideMap: { maxWidth: 440, borderTopWidth: 0, borderRightWidth: 1 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  row: { borderBottomWidth: 1, borderColor: colors.line },
}));
