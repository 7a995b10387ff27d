import type { Catalog } from '@pizza/core/catalog/catalog';
import { PRICES_MAY_CHANGE } from '@pizza/core/prices/price-entry';
import { listPrices } from '@pizza/core/prices/price-list';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CatalogNotLoaded, useCatalog } from '../catalog/catalog-provider';
import { DropsBanner } from '../favorites/drops-banner';
import { useWhereabouts } from '../location/location-provider';
import { usePreference, useRuntime } from '../runtime/runtime';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { SearchField } from '../ui/field';
import { Text } from '../ui/text';
import { space, themed, useIsWide } from '../ui/theme';
import { MatchesMap } from './matches-map';
import { NO_FILTERS, PriceFilters } from './price-filters';
import { PriceList } from './price-list';
import { usePriceIndex } from './use-price-index';

export function PricesScreen(): ReactNode {
  const catalog = useCatalog();
  return catalog ? <Prices catalog={catalog} /> : <CatalogNotLoaded />;
}

function NoPrices({
  isFiltered,
  onClear,
}: {
  isFiltered: boolean;
  onClear: () => void;
}): ReactNode {
  const { preferences } = useRuntime();
  const { origin, radiusMiles } = useWhereabouts();
  const widen = origin && radiusMiles !== null && (
    <Button
      label="Look at any distance"
      onPress={() => preferences.setState({ radiusMiles: null })}
    />
  );
  return isFiltered ? (
    <EmptyState
      icon="search"
      title="No prices match"
      advice="Try fewer words, or take a filter off."
    >
      <Button label="Clear search and filters" onPress={onClear} />
      {widen}
    </EmptyState>
  ) : (
    <EmptyState
      icon="restaurant"
      title="No prices yet for this area."
      advice="Prices appear here as soon as a curator adds them."
    >
      {widen}
    </EmptyState>
  );
}

function Prices({ catalog }: { catalog: Catalog }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { origin, radiusMiles, areaName } = useWhereabouts();
  const [type, setType] = usePreference('lastFilter');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);

  const index = usePriceIndex(catalog);
  const query = useMemo(
    () => ({ ...filters, search, type, origin, radiusMiles }),
    [filters, search, type, origin, radiusMiles],
  );
  const listing = useMemo(() => listPrices(index, query), [index, query]);

  function clear(): void {
    setSearch('');
    setType('all');
    setFilters({ ...NO_FILTERS, sort: filters.sort });
  }

  const isFiltered = Boolean(search || filters.category || filters.kind || type !== 'all');
  return (
    <View style={styles.split}>
      <View style={[styles.list, isWide && styles.besideMap]}>
        <View style={styles.search}>
          <SearchField label="Search pizzas or places" value={search} onChangeText={setSearch} />
        </View>
        <PriceList
          listing={listing}
          question={JSON.stringify({ ...query, origin: areaName })}
          header={
            <>
              <PriceFilters filters={filters} onChange={setFilters} />
              <ListNotices />
            </>
          }
          empty={<NoPrices isFiltered={isFiltered && catalog.prices.length > 0} onClear={clear} />}
        />
      </View>
      {isWide && <MatchesMap places={listing.places} />}
    </View>
  );
}

function ListNotices(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <DropsBanner />
      <Text variant="caption" tone="muted" style={styles.warning}>
        {PRICES_MAY_CHANGE}
      </Text>
    </>
  );
}

const useStyles = themed((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  besideMap: { maxWidth: 520, borderRightWidth: 1, borderColor: colors.line },
  search: { paddingHorizontal: space.lg, paddingTop: space.sm },
  warning: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
