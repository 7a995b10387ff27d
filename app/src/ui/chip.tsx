import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, themed } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  label: string;
  isOn?: boolean;
  icon?: IconName;
}

/** A pill that is smaller to the eye than it is to the thumb. */
export function Chip({ label, isOn = false, icon, role = 'checkbox', ...props }: Props): ReactNode {
  const styles = useStyles();
  const tone = isOn ? 'ground' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isOn && styles.on]}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  isSingle,
  children,
}: {
  label: string;
  isSingle?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role={isSingle ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm - 2 },
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: 22 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
