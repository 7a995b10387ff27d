import type { TypeFilter as Filter } from '@pizza/core/places/nearby';
import { PLACE_TYPES } from '@pizza/core/places/place';
import { memo, type ReactNode } from 'react';
import { usePreference } from '../runtime/runtime';
import { Segmented } from '../ui/choice';

const LABELS: Record<Filter, string> = {
  all: 'All',
  restaurant: 'Restaurants',
  grocery: 'Grocery',
};

/** The one remembered filter that the list and the map share. */
export const TypeFilter = memo(function TypeFilter(): ReactNode {
  const [filter, setFilter] = usePreference('lastFilter');
  return (
    <Segmented<Filter>
      label="Type of place"
      options={['all', ...PLACE_TYPES]}
      nameOf={(option) => LABELS[option]}
      value={filter}
      onChange={setFilter}
    />
  );
});
