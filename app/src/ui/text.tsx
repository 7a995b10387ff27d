import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useColors, type Tone } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  const color = useColors()[tone];
  return <NativeText style={[styles.text, styles[variant], { color }, style]} {...props} />;
}

/** The title of a part of a screen. The screen's own title is in its header. */
export function Heading(props: Props): ReactNode {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}

const styles = StyleSheet.create({ ...TYPE, text: { flexShrink: 1 } });
