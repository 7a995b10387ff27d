import { formatMiles, milesBetween } from '@pizza/core/county/distance';
import type { Place } from '@pizza/core/places/place';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useWhereabouts } from '../location/location-provider';
import { formatStars } from '../ratings/use-ratings';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { PLACE_TONES } from '../ui/theme';
import type { TouchableProps } from '../ui/touchable';

interface Props extends TouchableProps {
  place: Place;
  quality?: number;
  note?: string;
}

/** Street and town. The state and ZIP code tell a resident nothing. */
export const shortAddress = (address: string): string =>
  address.replace(/, VA( \d{5}(-\d{4})?)?$/, '');

export function PlaceRow({ place, quality, note, ...props }: Props): ReactNode {
  const { origin } = useWhereabouts();
  return (
    <ListRow
      testID="place-row"
      icon={place.type}
      iconTone={PLACE_TONES[place.type]}
      title={place.name}
      detail={dotted(
        origin && formatMiles(milesBetween(origin, place)),
        formatStars(quality),
        shortAddress(place.address),
      )}
      end={note && <Text variant="small">{note}</Text>}
      {...props}
    />
  );
}
