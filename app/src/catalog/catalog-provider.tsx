import { ApiError } from '@pizza/core/api/api-error';
import type { Api } from '@pizza/core/api/client';
import { type Catalog } from '@pizza/core/catalog/catalog';
import type { CatalogDocument } from '@pizza/core/catalog/document';
import { countyDay, MINUTE_MS } from '@pizza/core/county/time';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useNow } from '../runtime/clock';
import { NotLoaded } from '../runtime/loaded';
import { useRuntime } from '../runtime/runtime';
import { CATALOG_KEY, openOnce } from './saved-catalog';

const NOT_MODIFIED = 304;
const REFRESH_MS = 10 * MINUTE_MS;
const RETRY_MS = 15_000;

async function fetchCatalog(
  api: Api,
  saved: CatalogDocument | undefined,
): Promise<CatalogDocument> {
  // With nothing to show meanwhile, a slow connection is worth waiting for.
  if (!saved) return api('GET /catalog', { timeoutMs: MINUTE_MS });
  return api('GET /catalog', { headers: { 'if-none-match': `"${saved.version}"` } }).catch(
    (error: unknown) => {
      if (error instanceof ApiError && error.status === NOT_MODIFIED) return saved;
      throw error;
    },
  );
}

export function useCatalogQuery({ keepsFresh = false } = {}): UseQueryResult<CatalogDocument> {
  const { api, queries } = useRuntime();
  return useQuery({
    queryKey: CATALOG_KEY,
    queryFn: () => fetchCatalog(api, queries.getQueryData(CATALOG_KEY)),
    structuralSharing: false,
    refetchOnMount: keepsFresh,
    retryOnMount: keepsFresh,
    refetchInterval: ({ state }) => keepsFresh && (state.error ? RETRY_MS : REFRESH_MS),
  });
}

/** Whether the last try at reaching the server failed. */
export function useIsOffline(): boolean {
  return useCatalogQuery().isError;
}

const CatalogContext = createContext<Catalog | undefined>(undefined);

/** Keeps the catalog fresh, and unpacks it once for all screens. */
export function CatalogProvider({ children }: { children: ReactNode }): ReactNode {
  const { data } = useCatalogQuery({ keepsFresh: true });
  const today = countyDay(useNow());
  const catalog = data && openOnce(data, today);
  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}

/** The catalog, or undefined on a first launch until it has come. */
export function useCatalog(): Catalog | undefined {
  return use(CatalogContext);
}

export function CatalogNotLoaded(): ReactNode {
  return <NotLoaded query={useCatalogQuery()} />;
}

/** The price that a screen's address names. */
export function usePriceEntry(id: string): PriceEntry | undefined {
  const catalog = useCatalog();
  return useMemo(() => catalog?.prices.find((entry) => entry.id === Number(id)), [catalog, id]);
}
