import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useCatalogQuery, useIsOffline } from '../catalog/catalog-provider';
import { useRuntime } from '../runtime/runtime';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

function Crashed({ onLeave }: { onLeave: () => void }): ReactNode {
  const { queries } = useRuntime();
  const isOffline = useIsOffline();

  function leave(): void {
    // Damaged saved data may be the cause, so all is fetched afresh if it can be.
    if (!isOffline) void queries.resetQueries();
    onLeave();
  }

  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title="This screen couldn’t open"
      advice={isOffline ? 'It may need a connection.' : 'Your settings and favorites are safe.'}
    >
      <Button label="Back to prices" variant="primary" onPress={leave} />
      <Button label="Restart the app" onPress={() => void reloadAppAsync()} />
    </EmptyState>
  );
}

/** Offers a way back from a crash, and tries again by itself when a new catalog comes. */
export function CrashBoundary({
  onLeave,
  children,
}: {
  onLeave?: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <ErrorBoundary
      resetKeys={[useCatalogQuery().data]}
      onReset={({ reason }) => reason === 'imperative-api' && onLeave?.()}
      fallbackRender={({ resetErrorBoundary }) => <Crashed onLeave={resetErrorBoundary} />}
    >
      {children}
    </ErrorBoundary>
  );
}
