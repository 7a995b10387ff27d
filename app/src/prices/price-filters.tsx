import { CATEGORIES, CATEGORY_LABELS } from '@pizza/core/prices/price-entry';
import type { PriceQuery } from '@pizza/core/prices/price-list';
import { SORTS, type Sort } from '@pizza/core/prices/sort-keys';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWhereabouts } from '../location/location-provider';
import { TypeFilter } from '../places/type-filter';
import { Chip } from '../ui/chip';
import { MenuChip } from '../ui/choice';
import { Row } from '../ui/layout';
import { space, textRoom, themed } from '../ui/theme';
import { KindMenu } from './kind-menu';

export type Filters = Pick<PriceQuery, 'category' | 'kind' | 'sort'>;

export const NO_FILTERS: Filters = { category: null, kind: null, sort: 'price' };

const SORT_LABELS: Record<Sort, string> = {
  price: 'Price',
  value: 'Best value',
  distance: 'Distance',
  freshness: 'Freshness',
};

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export const PriceFilters = memo(function PriceFilters({ filters, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { origin } = useWhereabouts();

  return (
    <View style={styles.filters}>
      <Row wrap style={styles.top}>
        <View style={styles.types}>
          <TypeFilter />
        </View>
        <MenuChip
          label="Sort by"
          icon="sort"
          options={SORTS}
          nameOf={(sort) => (sort === 'distance' && !origin ? 'Name' : SORT_LABELS[sort])}
          value={filters.sort}
          onChange={(sort) => onChange({ ...filters, sort })}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <KindMenu value={filters.kind} onChange={(kind) => onChange({ ...filters, kind })} />
        {CATEGORIES.map((category) => {
          const isOn = filters.category === category;
          return (
            <Chip
              key={category}
              label={CATEGORY_LABELS[category]}
              isOn={isOn}
              onPress={() => onChange({ ...filters, category: isOn ? null : category })}
            />
          );
        })}
      </ScrollView>
    </View>
  );
});

const useStyles = themed((colors) => ({
  filters: { borderBottomWidth: 1, borderColor: colors.line },
  top: { paddingHorizontal: space.lg, paddingTop: space.sm, rowGap: 0 },
  types: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(210) },
  chips: { paddingHorizontal: space.lg, paddingVertical: 2, gap: space.sm - 2 },
}));
