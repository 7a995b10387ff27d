import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { keepCatalog } from '../catalog/saved-catalog';
import type { Platform } from '../platform/platform';
import { loadPreferences, type Preferences } from './preferences';
import { onFetched, ratingsShelf, restore, save, type Shelf } from './saved-queries';
import { openSession, type Session } from './session';

/** What lives for as long as the app does. */
export interface Runtime extends Session {
  platform: Platform;
  queries: QueryClient;
  preferences: StoreApi<Preferences>;
  stop: () => void;
}

/** Loads what the device has saved. It waits for storage, and never for the network. */
export async function startRuntime(platform: Platform): Promise<Runtime> {
  const { storage } = platform;
  // No network and an unreachable server look the same, so requests are simply tried.
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const preferences = await loadPreferences(storage);
  const ratings = (): Shelf => ratingsShelf(preferences.getState().viewerKey);
  const [session, stopSavingCatalog] = await Promise.all([
    openSession(platform, queries, preferences),
    keepCatalog(queries, storage),
    restore(queries, storage, ratings()),
  ]);

  const stopSavingRatings = onFetched(
    queries,
    () => ratings().queryKey,
    () => void save(queries, storage, ratings()),
  );
  const refresh = (): void => void queries.invalidateQueries(undefined, { cancelRefetch: false });
  const stopWatchingNetwork = platform.onConnectionChange(refresh);
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && refresh(),
  );

  function stop(): void {
    stopSavingCatalog();
    stopSavingRatings();
    stopWatchingNetwork();
    foreground.remove();
    queries.clear();
  }
  return { ...session, platform, queries, preferences, stop };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the App above it');
  return runtime;
}

/** Like useState, for a choice that the device remembers. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useRuntime();
  return [
    useStore(preferences, (all) => all[name]),
    (value) => preferences.setState({ [name]: value }),
  ];
}
