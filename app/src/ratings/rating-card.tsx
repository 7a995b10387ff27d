import { formatDay } from '@pizza/core/county/time';
import { formatCents } from '@pizza/core/money';
import { FULFILLMENT_LABELS, SCORE_LABELS, SCORES } from '@pizza/core/ratings/rating';
import type { Rating } from '@pizza/core/ratings/rating-schema';
import { dotted } from '@pizza/core/words';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useModule } from '../runtime/use-module';
import { PanelItem, Row, Stack } from '../ui/layout';
import { Tag } from '../ui/notice';
import { Text } from '../ui/text';

function MaskedWords({ text }: { text: string }): ReactNode {
  const filter = useModule('word-filter', () => import('@pizza/core/ratings/word-filter'));
  return filter.data?.maskFlaggedWords(text) ?? (filter.isError && 'Connect to read this comment.');
}

interface Props {
  rating: Rating;
  title: string;
  isMasked?: boolean;
  action?: ReactNode;
  children?: ReactNode;
}

export function RatingCard({ rating, title, isMasked, action, children }: Props): ReactNode {
  return (
    <PanelItem testID="rating">
      <Row>
        <Stack fill gap="none">
          <Row wrap>
            <Text variant="strong">{title}</Text>
            {rating.isPending && <Tag kind="warning">Pending review</Tag>}
          </Row>
          <Text variant="caption" tone="muted">
            {dotted(
              formatDay(rating.visitDate),
              FULFILLMENT_LABELS[rating.fulfillmentMethod],
              `Paid ${formatCents(rating.amountPaidCents)}`,
            )}
          </Text>
        </Stack>
        {action}
      </Row>
      <Row wrap style={styles.scores}>
        {SCORES.map((score) => (
          <Text key={score} variant="caption" tone="muted">
            {SCORE_LABELS[score]} <Text variant="label" tone="amber">{`${rating[score]}★`}</Text>
          </Text>
        ))}
      </Row>
      {rating.comment !== '' && (
        <Text>{isMasked ? <MaskedWords text={rating.comment} /> : rating.comment}</Text>
      )}
      {children}
    </PanelItem>
  );
}

const styles = StyleSheet.create({ scores: { rowGap: 0 } });
