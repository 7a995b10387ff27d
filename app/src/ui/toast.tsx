import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { RADIUS, space, themed } from './theme';
import { useAnnouncement } from './use-announcement';

const SHOWN_MS = 4_000;
const ABOVE_TAB_BAR = 100;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Shows a short message that outlasts the screen that it came from. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [message, setMessage] = useState('');
  useAnnouncement(message);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(''), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <View role="status" style={[styles.dock, { bottom: bottom + ABOVE_TAB_BAR }]}>
        {message ? (
          <Text variant="label" tone="ground" style={styles.toast}>
            {message}
          </Text>
        ) : null}
      </View>
    </ToastContext>
  );
}

const useStyles = themed((colors) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
}));
