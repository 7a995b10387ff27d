import type { ListedRating, RatingSummary } from '@pizza/core/api/ratings';
import { formatCents } from '@pizza/core/money';
import { MIN_RATINGS_FOR_AVERAGE, SCORE_LABELS, SCORES } from '@pizza/core/ratings/rating';
import { counted, dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMember, useOpenAsScout, usePostingObstacle } from '../account/use-member';
import { LoadedPages } from '../runtime/loaded';
import { usePreference } from '../runtime/runtime';
import { Button, IconButton } from '../ui/button';
import { Figure } from '../ui/figure';
import { Panel, Row, Section } from '../ui/layout';
import { Obstacle } from '../ui/notice';
import { Text } from '../ui/text';
import { EditRatingButton } from './own-ratings';
import { RatingCard } from './rating-card';
import { RatingMenu } from './rating-menu';
import { usePlaceRatings } from './use-ratings';

function Averages({ summary }: { summary: RatingSummary }): ReactNode {
  const { count, quality, typicalPaidCents } = summary;
  return (
    <Panel gap="sm">
      {quality === null ? (
        <Text variant="strong">Not enough ratings</Text>
      ) : (
        <Row wrap gap="md" style={styles.averages}>
          {SCORES.map((score) => (
            <Figure
              key={score}
              label={SCORE_LABELS[score]}
              value={summary[score]?.toFixed(1) ?? ''}
            />
          ))}
        </Row>
      )}
      <Text variant="small" tone="muted">
        {dotted(
          counted(count, 'rating'),
          quality === null && `averages show from ${MIN_RATINGS_FOR_AVERAGE}`,
          typicalPaidCents !== null && `typically paid ${formatCents(typicalPaidCents)}`,
        )}
      </Text>
    </Panel>
  );
}

export function PlaceRatings({ placeId }: { placeId: string }): ReactNode {
  const ratings = usePlaceRatings(placeId);
  const member = useMember().data;
  const openAsScout = useOpenAsScout();
  const obstacle = usePostingObstacle();
  const [hideFlaggedWords] = usePreference('hideFlaggedWords');
  const [hidePending] = usePreference('hidePending');
  const [menuFor, setMenuFor] = useState<ListedRating | null>(null);

  function card(rating: ListedRating): ReactNode {
    const isOwn = rating.authorId === member?.id;
    if (rating.isPending && hidePending && !isOwn) return null;
    return (
      <RatingCard
        key={rating.id}
        rating={rating}
        isMasked={hideFlaggedWords}
        title={rating.nickname}
        action={
          isOwn ? (
            <EditRatingButton id={rating.id} />
          ) : (
            <IconButton
              icon="more"
              label={`Options for ${rating.nickname}’s rating`}
              onPress={() => setMenuFor(rating)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title="Community ratings">
      {ratings.data && <Averages summary={ratings.data.pages[0].summary} />}
      <Button
        icon="star"
        label="Rate this place"
        disabled={obstacle !== null}
        onPress={() => openAsScout('Rate', placeId)}
      />
      <Obstacle message={obstacle} />
      {(ratings.data || !obstacle) && (
        <LoadedPages query={ratings} empty={null}>
          {card}
        </LoadedPages>
      )}
      {menuFor && <RatingMenu rating={menuFor} onClose={() => setMenuFor(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ averages: { justifyContent: 'space-between' } });
