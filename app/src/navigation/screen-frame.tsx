import type { Access } from '@pizza/core/accounts/access';
import { useIsFocused } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { Gate } from '../account/gate';
import { useIsOffline } from '../catalog/catalog-provider';
import { useRuntime } from '../runtime/runtime';
import { Button } from '../ui/button';
import { EmptyState, Loading } from '../ui/empty-state';
import { useStack } from './routes';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const stack = useStack();
  const { queries } = useRuntime();
  const isOffline = useIsOffline();

  function leave(): void {
    // Damaged saved data may be the cause, so all is fetched afresh if it can be.
    if (!isOffline) void queries.resetQueries();
    stack.popTo('Tabs', { screen: 'Prices' });
    resetErrorBoundary();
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

/** What surrounds each screen: its access rule, its loading state and a way out of a crash. */
export function ScreenFrame({
  access,
  children,
}: {
  access: Access;
  children: ReactNode;
}): ReactNode {
  // A browser would otherwise let the keyboard wander into the tabs that lie behind this one.
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  return (
    <View role="main" style={[styles.frame, isBehind && styles.gone]}>
      <ErrorBoundary FallbackComponent={Crashed}>
        <Suspense fallback={<Loading />}>
          {access === 'guest' ? children : <Gate access={access}>{children}</Gate>}
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, gone: { display: 'none' } });
