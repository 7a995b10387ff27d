import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Storage } from '../platform/platform';
import { readJson, writeJson } from './stored-json';

/** A set of queries that is saved under one storage key, for reading offline. */
export interface Shelf {
  storageKey: string;
  /** The start that its queries' keys have in common. */
  queryKey: QueryKey;
  isSound?: (data: never) => boolean;
}

interface Saved {
  format: number;
  queries: { queryKey: QueryKey; data: never; updatedAt: number }[];
}

/** Raise this when a saved reply changes shape: devices then fetch it again. */
const FORMAT = 1;
const MAX_QUERIES = 30;

export const ratingsShelf = (viewerKey: string): Shelf => ({
  storageKey: `ratings:${viewerKey}`,
  queryKey: ['viewer', viewerKey, 'saved'],
});

/** Puts a shelf's queries back, however old they are. A damaged or outdated one is passed over. */
export async function restore(client: QueryClient, storage: Storage, shelf: Shelf): Promise<void> {
  const saved = await readJson<Saved>(storage, shelf.storageKey);
  if (saved?.format !== FORMAT) return;
  try {
    for (const { queryKey, data, updatedAt } of saved.queries) {
      if (shelf.isSound?.(data) ?? true) client.setQueryData(queryKey, data, { updatedAt });
    }
  } catch {
    // The next fetch replaces it.
  }
}

/** Of a list that comes in pages, only the first is kept, which bounds what a shelf can hold. */
function firstPageOf(data: unknown): unknown {
  const isPaged = data instanceof Object && 'pages' in data && Array.isArray(data.pages);
  return isPaged ? { pages: (data.pages as unknown[]).slice(0, 1), pageParams: [null] } : data;
}

/** Saves a shelf's newest queries. One whose refresh failed still has its data, and is kept. */
export function save(client: QueryClient, storage: Storage, shelf: Shelf): Promise<boolean> {
  const queries = client
    .getQueryCache()
    .findAll({ queryKey: shelf.queryKey, predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES)
    .map(({ queryKey, state }) => ({
      queryKey,
      data: firstPageOf(state.data),
      updatedAt: state.dataUpdatedAt,
    }));
  return writeJson(storage, shelf.storageKey, { format: FORMAT, queries });
}

/** Calls back each time that a query under a key is fetched, until it is stopped. */
export function onFetched(
  client: QueryClient,
  keyNow: () => QueryKey,
  listener: () => void,
): () => void {
  return client.getQueryCache().subscribe((event) => {
    const isFetched = event.type === 'updated' && event.action.type === 'success';
    if (isFetched && matchQuery({ queryKey: keyNow() }, event.query)) listener();
  });
}
