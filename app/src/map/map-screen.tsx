import type { Catalog, Menu } from '@pizza/core/catalog/catalog';
import { formatCents } from '@pizza/core/money';
import { finderOf, isOfType } from '@pizza/core/places/nearby';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import { counted } from '@pizza/core/words';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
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

function describePrices(prices: PriceEntry[]): string {
  if (prices.length === 0) return 'No prices yet';
  const meals = prices.filter(({ item }) => item.isMeal);
  const least = (meals.length > 0 ? meals : prices).reduce(
    (cents, entry) => Math.min(cents, entry.priceCents),
    Infinity,
  );
  return `from ${formatCents(least)}`;
}

const NearbyPlace = memo(function NearbyPlace({
  place,
  prices,
  quality,
}: Menu & { quality?: number }): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  return (
    <PlaceRow
      place={place}
      quality={quality}
      note={describePrices(prices)}
      style={styles.row}
      onPress={() => stack.navigate('Place', { id: place.id })}
    />
  );
});

function NearbyPlaces({ catalog }: { catalog: Catalog }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const openAsScout = useOpenAsScout();
  const averages = useQualityAverages();
  const { origin, radiusMiles, device } = useWhereabouts();
  const [type] = usePreference('lastFilter');

  const menusWithin = useMemo(() => finderOf([...catalog.menus.values()]), [catalog]);
  const menus = useMemo(
    () => menusWithin({ origin, radiusMiles }).filter(({ place }) => isOfType(place, type)),
    [menusWithin, origin, radiusMiles, type],
  );
  const places = useMemo(() => menus.map(({ place }) => place), [menus]);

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
          renderItem={({ item: { place, prices } }) => (
            <NearbyPlace place={place} prices={prices} quality={averages[place.id]} />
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
          initialNumToRender={5}
          maxToRenderPerBatch={5}
          windowSize={7}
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
