import type { Catalog } from '@pizza/core/catalog/catalog';
import { indexPrices, type PriceIndex } from '@pizza/core/prices/price-index';
import { SORT_KEYS } from '@pizza/core/prices/sort-keys';
import { useEffect, useMemo } from 'react';
import { useHourlyNow } from '../runtime/clock';

const STEP_MS = 300;

export function usePriceIndex(catalog: Catalog): PriceIndex {
  const now = useHourlyNow(catalog);
  const index = useMemo(() => indexPrices(catalog, now), [catalog, now]);

  // While the resident reads the first rows, get ready for their first key or sort, a step at a time.
  useEffect(() => {
    const steps = [index.texts, ...Object.values(SORT_KEYS).map((key) => () => index.keysBy(key))];
    const timers = steps.map((step, at) => setTimeout(() => step(), (at + 1) * STEP_MS));
    return () => timers.forEach(clearTimeout);
  }, [index]);
  return index;
}
