import { formatMiles, milesBetween } from '@pizza/core/county/distance';
import type { Place } from '@pizza/core/places/place';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useWhereabouts } from '../location/location-provider';
import { formatStars } from '../ratings/use-ratings';
import { Text } from '../ui/text';
import { PLACE_TONES } from '../ui/theme';

interface Props {
  place: Place;
  quality?: number;
  /** How many branches the row stands for, this one included. */
  branches?: number;
}

/** "Aldi · 1.2 mi · ★ 4.1 · +11 more", or "Aldi · 12 branches" when none is known to be nearest. */
export function PlaceLine({ place, quality, branches = 1 }: Props): ReactNode {
  const { origin } = useWhereabouts();
  const isWholeChain = branches > 1 && !origin;
  const facts = isWholeChain
    ? `${branches} branches`
    : dotted(
        origin && formatMiles(milesBetween(origin, place)),
        formatStars(quality),
        branches > 1 && `+${branches - 1} more`,
      );
  return (
    <Text variant="small" tone="muted">
      <Text variant="label" tone={PLACE_TONES[place.type]}>
        {isWholeChain ? place.chainName : place.name}
      </Text>
      {facts && ` · ${facts}`}
    </Text>
  );
}
