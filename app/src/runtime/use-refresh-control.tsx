import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../ui/theme';
import { useRuntime } from './runtime';

/** Pull to refresh, for any list: it reads again whatever is on screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { queries } = useRuntime();
  const { tomato } = useColors();
  const [isRefreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void queries.invalidateQueries().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={tomato}
      colors={[tomato]}
    />
  );
}
