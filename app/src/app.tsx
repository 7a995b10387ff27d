import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CatalogProvider } from './catalog/catalog-provider';
import { LocationProvider } from './location/location-provider';
import { Navigator } from './navigation/navigator';
import type { Platform } from './platform/platform';
import { ClockProvider } from './runtime/clock';
import { RuntimeContext, startRuntime, type Runtime } from './runtime/runtime';
import { SchemeContext } from './ui/theme';
import { ToastProvider } from './ui/toast';

export function App({ platform }: { platform: Platform }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const starting = startRuntime(platform);
    void starting.then(setRuntime);
    return () => void starting.then(({ stop }) => stop());
  }, [platform]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>
        <SchemeContext value={scheme}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <ClockProvider>
              <CatalogProvider>
                <LocationProvider>
                  <ToastProvider>
                    <Navigator />
                  </ToastProvider>
                </LocationProvider>
              </CatalogProvider>
            </ClockProvider>
          </SafeAreaProvider>
        </SchemeContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
