import { notePrices, priceDrops, type PriceDrop } from '@pizza/core/favorites';
import equal from 'fast-deep-equal';
import { useEffect, useMemo } from 'react';
import { useCatalog } from '../catalog/catalog-provider';
import { usePreference, useRuntime } from '../runtime/runtime';

export function usePriceDrops(): PriceDrop[] {
  const catalog = useCatalog();
  const [favorites] = usePreference('favorites');
  return useMemo(() => (catalog ? priceDrops(favorites, catalog) : []), [favorites, catalog]);
}

/** Notes what favorites cost whenever they or the catalog change, so that a later drop shows. */
export function useWatchFavorites(): void {
  const { preferences } = useRuntime();
  const catalog = useCatalog();
  const [{ placeIds, priceIds }] = usePreference('favorites');
  useEffect(() => {
    const { favorites } = preferences.getState();
    const noted = catalog && notePrices(favorites, catalog);
    if (noted && !equal(noted, favorites)) preferences.setState({ favorites: noted });
  }, [preferences, catalog, placeIds, priceIds]);
}
