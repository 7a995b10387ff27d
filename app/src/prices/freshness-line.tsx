import {
  FRESHNESS_LABELS,
  freshnessOf,
  timeAgo,
  type Freshness,
} from '@pizza/core/prices/freshness';
import { SOURCE_LABELS, type PriceEntry } from '@pizza/core/prices/price-entry';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../runtime/clock';
import { Text } from '../ui/text';
import type { Tone } from '../ui/theme';

export const FRESHNESS_TONES: Record<Freshness, Tone> = {
  fresh: 'basil',
  aging: 'amber',
  stale: 'muted',
  unknown: 'muted',
};

/** "Fresh · Store shelf · refreshed 2 days ago" */
export function FreshnessLine({ entry }: { entry: PriceEntry }): ReactNode {
  const now = useNow();
  const { refreshedAt, confirmedByScouts, source } = entry;
  const freshness = freshnessOf(refreshedAt, now);
  const age =
    refreshedAt !== null &&
    `${confirmedByScouts ? 'scouts confirmed' : 'refreshed'} ${timeAgo(refreshedAt, now)}`;
  return (
    <Text variant="caption" tone="muted">
      <Text variant="caption" tone={FRESHNESS_TONES[freshness]} style={styles.label}>
        {FRESHNESS_LABELS[freshness]}
      </Text>
      {` · ${dotted(SOURCE_LABELS[source.type], age)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { fontWeight: '700' } });
