import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalog } from '../catalog/catalog-provider';
import { OfflineBanner } from '../catalog/offline-banner';
import { IconButton } from '../ui/button';
import { Row } from '../ui/layout';
import { Tag } from '../ui/notice';
import { Heading } from '../ui/text';
import { space, themed } from '../ui/theme';

interface Props {
  title: string;
  onBack?: () => void;
  end?: ReactNode;
}

/** The red band at the top of every screen. */
export function Header({ title, onBack, end }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isSample = useCatalog()?.isSample;
  return (
    <View role="banner" style={[styles.band, { paddingTop: top }]}>
      <Row gap="none" wrap={!onBack} style={styles.bar}>
        {onBack && <IconButton label="Back" icon="back" tone="onBand" onPress={onBack} />}
        <Row wrap style={styles.title}>
          <Heading aria-level={1} tone="onBand" numberOfLines={2}>
            {title}
          </Heading>
          {isSample && <Tag kind="warning">Sample data</Tag>}
        </Row>
        {end}
      </Row>
      <OfflineBanner />
    </View>
  );
}

const useStyles = themed((colors) => ({
  band: { backgroundColor: colors.band },
  bar: { minHeight: 48, alignContent: 'center', paddingHorizontal: space.sm },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    rowGap: 0,
  },
}));
