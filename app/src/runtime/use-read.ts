import type { Arguments } from '@pizza/core/api/client';
import type { EndpointName, ReplyOf } from '@pizza/core/api/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePreference, useRuntime } from './runtime';

/** A key that belongs to the present viewer, so that nobody sees what was fetched for another. */
export function useViewerKey(...parts: unknown[]): QueryKey {
  const [viewerKey] = usePreference('viewerKey');
  return ['viewer', viewerKey, ...parts];
}

/** Reads an endpoint. The reply is kept in memory only. */
export function useRead<Name extends EndpointName & `GET ${string}`>(
  name: Name,
  ...request: Arguments<Name>
): UseQueryResult<ReplyOf<Name>> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: useViewerKey(name, ...request),
    queryFn: () => api(name, ...request),
  });
}

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** Reads a list that comes in pages. */
export function usePages<Page extends { next: number | null }>(
  key: unknown[],
  fetchPage: (query: { before?: number }) => Promise<Page>,
): Pages<Page> {
  return useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, number | null>({
    queryKey: useViewerKey(...key),
    queryFn: ({ pageParam }) => fetchPage({ before: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
  });
}
