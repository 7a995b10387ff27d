import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '../ui/text';
import { scaled, space, themed, useColors, useIsWide } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const LABEL_GROWTH = 1.4;

// In a browser the tabs come first, so that the keyboard need not pass every price to reach them.
// They are drawn last all the same.
const IS_WEB = Platform.OS === 'web';
export const BAR_POSITION = IS_WEB ? 'top' : 'bottom';

/** Tabs along the bottom, or a rail at a desk. Unlike the stock bar, it grows with the text size. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isWide = useIsWide();
  return (
    <View
      role="navigation"
      style={[
        isWide ? styles.rail : styles.bar,
        isWide ? { paddingTop: insets.top } : { paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={!isWide && styles.across}>
        {state.routes.map(({ key, name, params }, index) => {
          const focused = index === state.index;
          const { tabBarIcon, tabBarBadge } = descriptors[key].options;
          const press = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!focused) navigation.navigate(name, params);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={focused}
              onPress={press}
              style={[styles.tab, isWide && styles.railTab]}
            >
              <View style={[styles.icon, focused && styles.focused]}>
                {tabBarIcon?.({ focused, size: 22, color: colors.muted })}
                {tabBarBadge !== undefined && <View style={styles.badge} />}
              </View>
              <Text
                variant="caption"
                tone={focused ? 'tomato' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={LABEL_GROWTH}
                style={styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    ...(IS_WEB && { order: 1 }),
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
  rail: { backgroundColor: colors.surface, borderColor: colors.line, borderRightWidth: 1 },
  across: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingVertical: space.xs },
  railTab: { paddingHorizontal: space.md, paddingVertical: space.md },
  icon: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: 14 },
  focused: { backgroundColor: colors.tomatoWash },
  badge: {
    position: 'absolute',
    top: 1,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.basil,
  },
  // Five labels must share one line, so they grow less than other text.
  label: {
    fontWeight: '600',
    fontSize: scaled(12, LABEL_GROWTH),
    lineHeight: scaled(17, LABEL_GROWTH),
  },
}));
