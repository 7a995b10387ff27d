import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { themed, useColors, type Tone } from './theme';

/** A number with what it measures beneath it. */
export function Figure({
  value,
  label,
  tone,
}: {
  value: string;
  label: string;
  tone?: Tone;
}): ReactNode {
  return (
    <Stack gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="price" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Stack>
  );
}

/** Shares of a whole, from 0 to 1, side by side. It only pictures figures that are also written out. */
export function ShareBar({ parts }: { parts: { share: number; tone: Tone }[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(({ share, tone }) => (
        <View key={tone} style={{ width: `${share * 100}%`, backgroundColor: colors[tone] }} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
