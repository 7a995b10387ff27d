import { formatCents } from '@pizza/core/money';
import { describeDeal } from '@pizza/core/prices/deal';
import { freshnessOf, isDoubtful } from '@pizza/core/prices/freshness';
import { nameWithoutSize, type PriceEntry } from '@pizza/core/prices/price-entry';
import { describeValue } from '@pizza/core/value/portions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../runtime/clock';
import { usePreference } from '../runtime/runtime';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { Touchable, type TouchableProps } from '../ui/touchable';
import { FreshnessLine } from './freshness-line';

interface Props extends TouchableProps {
  entry: PriceEntry;
  /** The line under the item: where it is sold, in lists that span places. */
  children?: ReactNode;
}

export function PriceRow({ entry, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  const [adultSlices] = usePreference('adultSlices');
  const isGreyed = isDoubtful(freshnessOf(entry.refreshedAt, useNow()));
  const tone = isGreyed ? 'muted' : 'ink';
  const value = describeValue(entry, adultSlices);
  const deal = describeDeal(entry.deal);
  return (
    <Touchable testID="price-row" style={[styles.row, isGreyed && styles.greyed]} {...props}>
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {nameWithoutSize(entry)}
          {entry.size.label !== '' && (
            <Text
              variant="small"
              tone="muted"
              style={styles.size}
            >{`  ${entry.size.label.replace(/(?<=\d) /, '\u00A0')}`}</Text>
          )}
        </Text>
        {children}
        {deal !== '' && (
          <Text variant="caption" tone="tomato">
            {deal}
          </Text>
        )}
        <FreshnessLine entry={entry} />
      </View>
      <View style={styles.figures}>
        <Text variant="price" tone={tone}>
          {formatCents(entry.priceCents)}
        </Text>
        <Text variant="caption" tone="muted" style={styles.value}>
          {value.unit ? `${value.portion}\n${value.unit}` : value.portion}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  greyed: { backgroundColor: colors.ground },
  words: { flex: 1, gap: 1, paddingTop: 2 },
  size: { fontWeight: '400' },
  figures: { alignItems: 'flex-end' },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
