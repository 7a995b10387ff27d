import type { Access } from '@pizza/core/accounts/access';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gate } from '../account/gate';
import { CrashBoundary } from './crash-boundary';
import { useStack } from './use-stack';

/** What surrounds each screen: its access rule and a way out of a crash. */
export function ScreenFrame({
  access,
  children,
}: {
  access: Access;
  children: ReactNode;
}): ReactNode {
  const stack = useStack();
  // A browser would otherwise let the keyboard wander into the tabs that lie behind this one.
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  return (
    <View role="main" tabIndex={-1} style={[styles.frame, isBehind && styles.gone]}>
      <CrashBoundary onLeave={() => stack.popTo('Tabs', { screen: 'Prices' })}>
        {access === 'guest' ? children : <Gate access={access}>{children}</Gate>}
      </CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, gone: { display: 'none' } });
