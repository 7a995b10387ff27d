import type { Place } from '@pizza/core/places/place';
import { useEffect, useState, type ReactNode } from 'react';
import { PlacesMap } from '../map/places-map';

const TYPING_PAUSE_MS = 700;

/** The map beside the list. It waits for a pause, since redrawing its pins would delay a key. */
export function MatchesMap({ places }: { places: Place[] }): ReactNode {
  const [shown, setShown] = useState(places);
  useEffect(() => {
    const timer = setTimeout(() => setShown(places), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [places]);
  return <PlacesMap places={shown} />;
}
