import { isRefusal } from '@pizza/core/api/api-error';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState, Loading } from '../ui/empty-state';
import { RuledPanel } from '../ui/layout';
import type { Pages } from './use-read';

type Query<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'isFetchedAfterMount'
> & {
  refetch: () => Promise<unknown>;
};

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** What stands in for a query's data while there is none. */
export function NotLoaded({
  query: { error, isFetching, refetch },
  advice = 'Check your connection, then try again.',
}: {
  query: Omit<Query<unknown>, 'data' | 'isFetchedAfterMount'>;
  advice?: string;
}): ReactNode {
  if (!error) return <Loading />;
  if (isRefusal(error))
    return <EmptyState icon="warning" title="This can’t be shown" advice={error.message} />;
  return (
    <EmptyState icon="offline" title="Can’t reach the server" advice={advice}>
      <Button label="Try again" isBusy={isFetching} onPress={() => void refetch()} />
    </EmptyState>
  );
}

export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}

/** For forms: waits for data fresh from the server, and never goes back to waiting. */
export function LoadedFresh<Data>({ query, children }: Props<Data>): ReactNode {
  const [held, hold] = useState<Data>();
  const isFresh = query.isFetchedAfterMount && !query.isFetching && !query.error;
  if (isFresh && query.data !== undefined && query.data !== held) hold(query.data);
  return <Loaded query={{ ...query, data: held }}>{children}</Loaded>;
}

export interface PagedProps<Item> {
  query: Pages<{ items: Item[] }>;
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

export function LoadedPages<Item>({ query, empty, children }: PagedProps<Item>): ReactNode {
  if (!query.data) return <NotLoaded query={query} />;
  const items = query.data.pages.flatMap((page) => page.items);
  if (items.length === 0) return empty;
  return (
    <>
      <RuledPanel>{items.map(children)}</RuledPanel>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          icon="down"
          label={query.isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Show older'}
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
