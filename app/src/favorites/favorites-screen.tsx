import { dismissDrops } from '@pizza/core/favorites';
import { formatCents } from '@pizza/core/money';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import type { ReactNode } from 'react';
import { CatalogNotLoaded, useCatalog } from '../catalog/catalog-provider';
import { useStack } from '../navigation/use-stack';
import { PlaceRow } from '../places/place-row';
import { PlaceLine } from '../prices/place-line';
import { PriceRow } from '../prices/price-row';
import { useQualityAverages } from '../ratings/use-ratings';
import { usePreference } from '../runtime/runtime';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Section } from '../ui/layout';
import { Screen } from '../ui/screen';
import { ShowMore } from '../ui/show-more';
import { Text } from '../ui/text';
import { usePriceDrops } from './use-favorites';

const FIRST_SHOWN = 20;

export function FavoritesScreen(): ReactNode {
  const stack = useStack();
  const catalog = useCatalog();
  const drops = usePriceDrops();
  const averages = useQualityAverages();
  const refreshControl = useRefreshControl();
  const [favorites, setFavorites] = usePreference('favorites');
  if (!catalog) return <CatalogNotLoaded />;

  const items = catalog.prices.filter(({ id }) => favorites.priceIds.includes(id));
  const places = favorites.placeIds.flatMap((id) => catalog.menus.get(id)?.place ?? []);

  const priceRow = (entry: PriceEntry, fromCents?: number): ReactNode => (
    <PriceRow
      key={entry.id}
      entry={entry}
      onPress={() => stack.navigate('Price', { id: String(entry.id) })}
    >
      <PlaceLine place={entry.place} quality={averages[entry.place.id]} />
      {fromCents !== undefined && (
        <Text variant="label" tone="basil">
          {`Down ${formatCents(fromCents - entry.priceCents)} from ${formatCents(fromCents)}`}
        </Text>
      )}
    </PriceRow>
  );

  return (
    <Screen refreshControl={refreshControl}>
      {drops.length > 0 && (
        <Section
          title="Dropped in price"
          action={
            <Button
              variant="quiet"
              label="Got it"
              onPress={() => setFavorites(dismissDrops(favorites, catalog))}
            />
          }
        >
          <ShowMore items={drops} first={FIRST_SHOWN}>
            {({ entry, fromCents }) => priceRow(entry, fromCents)}
          </ShowMore>
        </Section>
      )}
      {items.length > 0 && (
        <Section title="Items">
          <ShowMore items={items} first={FIRST_SHOWN}>
            {(entry) => priceRow(entry)}
          </ShowMore>
        </Section>
      )}
      {places.length > 0 && (
        <Section title="Places">
          <ShowMore items={places} first={FIRST_SHOWN}>
            {(place) => (
              <PlaceRow
                key={place.id}
                place={place}
                quality={averages[place.id]}
                onPress={() => stack.navigate('Place', { id: place.id })}
              />
            )}
          </ShowMore>
        </Section>
      )}
      {items.length + places.length === 0 && (
        <EmptyState
          icon="star"
          title="No favorites yet"
          advice="Star a place or an item, and you’ll see here when its price drops. Favorites stay on this device, and need no account."
        >
          <Button
            label="Browse prices"
            variant="primary"
            onPress={() => stack.navigate('Tabs', { screen: 'Prices' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
