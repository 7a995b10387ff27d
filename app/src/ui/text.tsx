import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themed, TYPE, type Tone } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  style,
  ...props
}: Props): ReactNode {
  const tones = useTones();
  return <NativeText style={[styles.text, styles[variant], tones[tone], style]} {...props} />;
});

/** The title of a part of a screen. The screen's own title is in its header. */
export function Heading(props: Props): ReactNode {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}

const styles = StyleSheet.create({ ...TYPE, text: { flexShrink: 1 } });

// Made ahead, since on the web a style written inline is compiled again at every render.
const useTones = themed((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
