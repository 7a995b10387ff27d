import type { ReplyOf } from '@pizza/core/api/contract';
import type { OwnRating } from '@pizza/core/api/ratings';
import type { ReactNode } from 'react';
import { useStack } from '../navigation/use-stack';
import { PagedScreen } from '../runtime/list-screen';
import { Loaded } from '../runtime/loaded';
import { useRuntime } from '../runtime/runtime';
import { usePages, type Pages } from '../runtime/use-read';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { RuledPanel, Section } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { RatingCard } from './rating-card';

const ON_PROFILE = 2;
const HOW_TO_RATE = 'Open a place that you have been to, and tap “Rate this place”.';

function useOwnRatings(): Pages<ReplyOf<'GET /me/ratings'>> {
  const { api } = useRuntime();
  return usePages(['own-ratings'], (query) => api('GET /me/ratings', { query }));
}

export function EditRatingButton({ id }: { id: string }): ReactNode {
  const stack = useStack();
  return (
    <Button
      variant="quiet"
      icon="edit"
      label="Edit"
      aria-label="Edit your rating"
      onPress={() => stack.navigate('EditRating', { id })}
    />
  );
}

function ownCard(rating: OwnRating): ReactNode {
  return (
    <RatingCard
      key={rating.id}
      rating={rating}
      title={rating.placeName}
      action={<EditRatingButton id={rating.id} />}
    >
      {rating.isHidden && (
        <Notice kind="warning">A curator hid this rating. Only you can see it.</Notice>
      )}
    </RatingCard>
  );
}

export function LatestOwnRatings(): ReactNode {
  const stack = useStack();
  const ratings = useOwnRatings();
  const hasMore = (ratings.data?.pages[0].items.length ?? 0) > ON_PROFILE;
  return (
    <Section
      title="My ratings"
      action={
        hasMore && (
          <Button variant="quiet" label="See all" onPress={() => stack.navigate('MyRatings')} />
        )
      }
    >
      <Loaded query={ratings}>
        {({ pages: [{ items }] }) =>
          items.length > 0 ? (
            <RuledPanel>{items.slice(0, ON_PROFILE).map(ownCard)}</RuledPanel>
          ) : (
            <Text tone="muted">None yet. {HOW_TO_RATE}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

export function MyRatingsScreen(): ReactNode {
  return (
    <PagedScreen
      query={useOwnRatings()}
      empty={<EmptyState icon="star" title="No ratings yet" advice={HOW_TO_RATE} />}
    >
      {ownCard}
    </PagedScreen>
  );
}
