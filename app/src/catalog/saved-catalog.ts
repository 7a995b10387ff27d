import { isIntact, openCatalog } from '@pizza/core/catalog/catalog';
import type { CatalogDocument } from '@pizza/core/catalog/document';
import { countyDay } from '@pizza/core/county/time';
import type { QueryClient } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import type { Storage } from '../platform/platform';
import { onFetched, restore, save, type Shelf } from '../runtime/saved-queries';
import { readJson, writeJson } from '../runtime/stored-json';

export const CATALOG_KEY = ['catalog'];

export const openOnce = memoizeOne(openCatalog);

const SHELF: Shelf = {
  storageKey: 'catalog',
  queryKey: CATALOG_KEY,
  // It is opened here, since damage met any later would stop the app before it had a screen.
  isSound: (document) => isIntact(document) && Boolean(openOnce(document, countyDay(Date.now()))),
};

// Most refreshes find no change. Their time is saved apart, to spare rewriting a megabyte for it.
const CHECK_KEY = 'catalog-check';

interface Check {
  version: string;
  updatedAt: number;
}

/** Brings back the saved catalog, and saves each later one until the returned function is called. */
export async function keepCatalog(queries: QueryClient, storage: Storage): Promise<() => void> {
  const held = (): CatalogDocument | undefined => queries.getQueryData(CATALOG_KEY);
  const [check] = await Promise.all([
    readJson<Check>(storage, CHECK_KEY),
    restore(queries, storage, SHELF),
  ]);
  let saved = held();
  if (saved && check?.version === saved.version)
    queries.setQueryData(CATALOG_KEY, saved, { updatedAt: check.updatedAt });

  async function keep(): Promise<void> {
    const fetched = held();
    if (fetched !== saved && !(await save(queries, storage, SHELF))) return;
    saved = fetched;
    await writeJson(storage, CHECK_KEY, { version: saved?.version, updatedAt: Date.now() });
  }
  return onFetched(
    queries,
    () => CATALOG_KEY,
    () => void keep(),
  );
}
