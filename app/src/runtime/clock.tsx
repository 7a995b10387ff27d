import { HOUR_MS, MINUTE_MS } from '@pizza/core/county/time';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

const NowContext = createContext(0);

/** The time, renewed on each minute, so that ages and deals move on with no network. */
export function useNow(): number {
  return use(NowContext);
}

export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    // Timers stand still while the app is in the background.
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now]);
  return <NowContext value={now}>{children}</NowContext>;
}

/** The time, renewed only on the hour or when `basis` changes, for work too heavy to redo each minute. */
export function useHourlyNow(basis: unknown): number {
  const now = useNow();
  const [held, hold] = useState({ now, basis });
  if (held.basis === basis && Math.floor(held.now / HOUR_MS) === Math.floor(now / HOUR_MS))
    return held.now;
  hold({ now, basis });
  return now;
}
