import { formatMiles, milesBetween } from '@pizza/core/county/distance';
import { formatPhone, phoneLink } from '@pizza/core/places/links';
import { PLACE_TYPE_LABELS, type Place } from '@pizza/core/places/place';
import { CONFIRM_TOTAL } from '@pizza/core/prices/price-entry';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FavoriteButton } from '../favorites/favorite-button';
import { useWhereabouts } from '../location/location-provider';
import { Row, Stack } from '../ui/layout';
import { Tag } from '../ui/notice';
import { Heading, Text } from '../ui/text';
import { OrderButton, OutwardButton, ShareButton } from './link-buttons';

function directionsTo({ lat, lng }: Place): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}

export function PlaceSummary({ place }: { place: Place }): ReactNode {
  const { origin } = useWhereabouts();
  const contact = dotted(
    origin && `${formatMiles(milesBetween(origin, place))} away`,
    place.phone && formatPhone(place.phone),
  );
  return (
    <Stack>
      <Stack gap="xs">
        <Row>
          <Stack fill>
            <Heading variant="title">{place.name}</Heading>
          </Stack>
          <FavoriteButton id={place.id} name={place.name} />
        </Row>
        <Row wrap>
          <Tag kind={place.type === 'grocery' ? 'good' : 'error'}>
            {PLACE_TYPE_LABELS[place.type]}
          </Tag>
          <Tag>{place.chainName ? `Chain: ${place.chainName}` : 'Independent'}</Tag>
        </Row>
        <Text>{place.address}</Text>
        {contact !== '' && (
          <Text variant="small" tone="muted">
            {contact}
          </Text>
        )}
      </Stack>
      <OrderButton place={place} variant="primary" />
      <Row wrap>
        <OutwardButton
          label="Directions"
          icon="directions"
          url={directionsTo(place)}
          style={styles.action}
        />
        <OutwardButton
          label="Call"
          icon="phone"
          url={phoneLink(place.phone)}
          style={styles.action}
        />
        <ShareButton title={place.name} path={`/places/${place.id}`} style={styles.action} />
      </Row>
      <Text variant="small" tone="muted">
        {CONFIRM_TOTAL}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
