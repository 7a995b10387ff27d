import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { space, textRoom, themed, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Partial<TouchableProps> {
  title: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** What stands at the right. A row that can be pressed has a chevron unless this is given. */
  end?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  iconTone = 'muted',
  onPress,
  end,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} tone={iconTone} />}
      <Stack gap="none" style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {end ?? (onPress && <Icon name="next" size={18} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

interface ToggleProps extends Pick<Props, 'title' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the knob is only its picture. */
export function ToggleRow({ isOn, onChange, ...text }: ToggleProps): ReactNode {
  const styles = useStyles();
  const knob = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <ListRow
      {...text}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      end={knob}
    />
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(90) },
  track: { width: 48, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.basil, alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));
