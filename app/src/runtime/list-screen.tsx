import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { ShowMore } from '../ui/show-more';
import { Loaded, LoadedPages, type PagedProps } from './loaded';
import { useRefreshControl } from './use-refresh-control';

interface Props<Item> {
  query: UseQueryResult<Item[]>;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A screen that is one list from the server, with its loading, empty and error states. */
export function ListScreen<Item>({
  query,
  header,
  footer,
  empty,
  children,
}: Props<Item>): ReactNode {
  return (
    <Screen footer={footer} refreshControl={useRefreshControl()}>
      {header}
      <Loaded query={query}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <ShowMore items={items} first={30}>
              {children}
            </ShowMore>
          )
        }
      </Loaded>
    </Screen>
  );
}

/** The same, for a list that comes in pages. */
export function PagedScreen<Item>(props: PagedProps<Item>): ReactNode {
  return (
    <Screen refreshControl={useRefreshControl()}>
      <LoadedPages {...props} />
    </Screen>
  );
}
