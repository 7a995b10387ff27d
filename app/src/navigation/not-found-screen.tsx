import type { ReactNode } from 'react';
import { CatalogNotLoaded, useCatalogQuery } from '../catalog/catalog-provider';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useStack } from './use-stack';

export function NotFoundScreen(): ReactNode {
  const stack = useStack();
  return (
    <EmptyState
      icon="search"
      title="This isn’t here"
      advice="The link may be wrong, or what it led to is no longer listed."
    >
      <Button
        label="See all prices"
        variant="primary"
        onPress={() => stack.popTo('Tabs', { screen: 'Prices' })}
      />
    </EmptyState>
  );
}

/** For a place or price that the catalog lacks. A newer catalog, still on its way, may have it. */
export function NotInCatalog(): ReactNode {
  const { data, isFetching } = useCatalogQuery();
  return !data || isFetching ? <CatalogNotLoaded /> : <NotFoundScreen />;
}
