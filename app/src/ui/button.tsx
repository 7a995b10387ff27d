import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, space, themed, useColors, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const TONES = { primary: 'onAccent', secondary: 'ink', quiet: 'tomato' } as const;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      // A busy button is not disabled, since that would take the keyboard's focus off it.
      onPress={() => isBusy || onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={variant === 'primary' ? 'strong' : 'label'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  label,
  icon,
  tone,
  size = 22,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.tomato, minHeight: 48, paddingHorizontal: space.lg },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
  quiet: { paddingHorizontal: space.sm },
  label: { textAlign: 'center' },
}));
