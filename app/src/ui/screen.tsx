import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from './theme';

const WIDTHS = { form: 560, page: 760, desk: 1180 };

/** For anything that scrolls near a text field. A browser also scrolls to reveal one, so there it stays. */
export const KEYBOARD_MANNERS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;

interface Props extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  width?: keyof typeof WIDTHS;
  /** Stays in view below the part that scrolls. */
  footer?: ReactNode;
}

/** A scrolling page that stays clear of the keyboard and the home bar. */
export function Screen({ width = 'page', footer, ...props }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { surface, line } = useColors();
  const maxWidth = WIDTHS[width];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext)}
      style={styles.fill}
    >
      <ScrollView
        // So that a page of plain text can be scrolled from the keyboard.
        tabIndex={0}
        {...KEYBOARD_MANNERS}
        contentContainerStyle={[
          styles.column,
          styles.content,
          { maxWidth, paddingBottom: space.xl + bottom },
        ]}
        {...props}
      />
      {footer && (
        <View
          style={[
            styles.footer,
            { backgroundColor: surface, borderColor: line, paddingBottom: bottom },
          ]}
        >
          <View
            style={[styles.column, styles.actions, { maxWidth: Math.min(maxWidth, WIDTHS.page) }]}
          >
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  content: { paddingTop: space.lg, gap: 20 },
  footer: { borderTopWidth: 1 },
  actions: { paddingVertical: space.sm, gap: space.sm },
});
