import { findArea } from '@pizza/core/county/areas';
import type { Point } from '@pizza/core/county/distance';
import type { Reach } from '@pizza/core/places/nearby';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { usePreference, useRuntime } from '../runtime/runtime';

export type DeviceFix = Point | 'unasked' | 'locating' | 'denied' | 'failed';

export interface Whereabouts extends Reach {
  /** The chosen ZIP code or town, which takes the place of the device's location. */
  areaName: string | null;
  /** Held in memory only, and never sent anywhere. */
  device: DeviceFix;
  /** Asks for the device's location, and says whether it came. */
  locate: () => Promise<boolean>;
}

const WhereaboutsContext = createContext<Whereabouts | null>(null);

export function useWhereabouts(): Whereabouts {
  const whereabouts = use(WhereaboutsContext);
  if (!whereabouts) throw new Error('useWhereabouts needs a LocationProvider above it');
  return whereabouts;
}

export function LocationProvider({ children }: { children: ReactNode }): ReactNode {
  const { locator } = useRuntime().platform;
  const area = findArea(usePreference('areaName')[0]);
  const [radiusMiles] = usePreference('radiusMiles');
  const [device, setDevice] = useState<DeviceFix>('unasked');

  const locate = useCallback(async () => {
    setDevice((last) => (typeof last === 'string' ? 'locating' : last));
    const fix = (await locator.locate().catch(() => 'failed' as const)) ?? 'denied';
    setDevice(fix);
    return typeof fix !== 'string';
  }, [locator]);

  useEffect(() => {
    if (area) return;
    // People move between uses of the app. This never raises the prompt.
    const follow = (): void =>
      void locator.isAllowed().then(
        (isAllowed) => isAllowed && locate(),
        () => {},
      );
    follow();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && follow(),
    );
    return () => foreground.remove();
  }, [area, locator, locate]);

  const whereabouts = useMemo(() => {
    const origin = area ?? (typeof device === 'string' ? null : device);
    return { origin, radiusMiles, areaName: area?.name ?? null, device, locate };
  }, [area, device, radiusMiles, locate]);
  return <WhereaboutsContext value={whereabouts}>{children}</WhereaboutsContext>;
}
