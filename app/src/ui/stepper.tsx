import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, themed } from './theme';

interface Props {
  label: string;
  value: number;
  least: number;
  most: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, least, most, onChange }: Props): ReactNode {
  const styles = useStyles();
  const noun = label.toLowerCase();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        label={`Fewer ${noun}`}
        icon="subtract"
        tone="tomato"
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Stack gap="none" fill accessible aria-live="polite" style={styles.reading}>
        <Text variant="price">{value}</Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Stack>
      <IconButton
        label={`More ${noun}`}
        icon="add"
        tone="tomato"
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  stepper: {
    paddingVertical: 2,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  reading: { alignItems: 'center' },
}));
