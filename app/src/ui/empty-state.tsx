import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Heading, Text } from './text';
import { space, themed, useColors } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack style={styles.center}>
      <View style={styles.plate}>
        <Icon name={icon} size={34} tone="tomato" />
      </View>
      <Heading style={styles.words}>{title}</Heading>
      <Text tone="muted" style={styles.words}>
        {advice}
      </Text>
      {children}
    </Stack>
  );
}

export function Loading(): ReactNode {
  const styles = useStyles();
  const { tomato } = useColors();
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={tomato} style={styles.center} />
  );
}

const useStyles = themed((colors) => ({
  center: { alignItems: 'center', padding: space.xl, paddingVertical: 40 },
  plate: { padding: 20, borderRadius: 40, backgroundColor: colors.tomatoWash },
  words: { textAlign: 'center', maxWidth: 380 },
}));
