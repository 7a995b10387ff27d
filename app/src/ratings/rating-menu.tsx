import type { ListedRating } from '@pizza/core/api/ratings';
import { useState, type ReactNode } from 'react';
import { useMember, useOpenAsScout } from '../account/use-member';
import { useStack } from '../navigation/use-stack';
import { useWrite } from '../runtime/use-write';
import { Confirmation } from '../ui/confirm-sheet';
import { RuledPanel } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Failure } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { useToast } from '../ui/toast';

/** What can be done about someone else's rating. */
export function RatingMenu({
  rating,
  onClose,
}: {
  rating: ListedRating;
  onClose: () => void;
}): ReactNode {
  const stack = useStack();
  const toast = useToast();
  const member = useMember().data;
  const openAsScout = useOpenAsScout();
  const [isBlocking, setBlocking] = useState(false);

  const closeThen = (next: () => void) => (): void => {
    onClose();
    next();
  };
  const block = useWrite({
    send: (api) => api('PUT /me/blocks/:id', { params: { id: rating.authorId } }),
    onDone: closeThen(() => toast('Blocked. You can undo this in your profile.')),
  });
  const hide = useWrite({
    send: (api) =>
      api('PUT /curator/ratings/:id/verdict', {
        params: { id: rating.id },
        body: { verdict: 'hide' },
      }),
    onDone: closeThen(() => toast('Hidden. You can undo this in the moderation log.')),
  });

  // One sheet serves both steps, since iOS cannot open a second while the first is closing.
  return (
    <Sheet
      title={isBlocking ? `Block ${rating.nickname}?` : `Rating by ${rating.nickname}`}
      onClose={onClose}
    >
      {isBlocking ? (
        <Confirmation
          message="You won’t see each other’s ratings, and theirs won’t count in the averages that you see."
          action="Block"
          isBusy={block.isBusy}
          failure={block.failure}
          onConfirm={block.run}
          onClose={onClose}
        />
      ) : (
        <RuledPanel>
          {rating.reportedByViewer ? (
            <ListRow icon="check" title="Reported" detail="You have reported this rating." />
          ) : (
            <ListRow
              icon="report"
              title="Report"
              onPress={closeThen(() => openAsScout('ReportRating', rating.id))}
            />
          )}
          <ListRow
            icon="block"
            title="Block author"
            onPress={
              member === null ? closeThen(() => stack.navigate('SignIn')) : () => setBlocking(true)
            }
          />
          {member?.isCurator && (
            <ListRow icon="shield" title="Hide for everyone" onPress={hide.run} />
          )}
        </RuledPanel>
      )}
      <Failure message={hide.failure} />
    </Sheet>
  );
}
