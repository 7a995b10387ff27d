import { dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { RADIUS, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useWhereabouts } from './location-provider';
import { describeRadius, LocationSheet } from './location-sheet';

/** In a header: says where distances are measured from, and opens the way to change it. */
export function LocationButton(): ReactNode {
  const { origin, areaName, radiusMiles } = useWhereabouts();
  const [isOpen, setOpen] = useState(false);
  const label = origin
    ? dotted(areaName ?? 'Near me', radiusMiles !== null && describeRadius(radiusMiles))
    : 'Set location';
  return (
    <>
      <Touchable
        aria-label={origin ? `Location: ${label}` : label}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Icon name="pin" size={16} tone="onBand" />
        <Text variant="label" tone="onBand">
          {label}
        </Text>
        <Icon name="down" size={16} tone="onBand" />
      </Touchable>
      {isOpen && <LocationSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: RADIUS,
  },
});
