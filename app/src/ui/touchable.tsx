import type { KeyboardEvent, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from './theme';

declare module 'react-native' {
  interface ViewProps {
    /** React Native for Web's. Phones ignore it. */
    onKeyDown?: (event: KeyboardEvent) => void;
  }
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be pressed: big enough for a thumb, and visibly pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      // On the web, Space presses buttons by itself but not radios, checkboxes or switches.
      onKeyDown={(event) => {
        if (event.key !== ' ' || props['aria-checked'] === undefined) return;
        event.preventDefault();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.55 },
});
