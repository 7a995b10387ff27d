import type { LogEntry } from '@pizza/core/api/moderation';
import { formatMoment } from '@pizza/core/county/time';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useNow } from '../../runtime/clock';
import { PagedScreen } from '../../runtime/list-screen';
import { useRuntime } from '../../runtime/runtime';
import { usePages } from '../../runtime/use-read';
import { useWrite } from '../../runtime/use-write';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';

const GONE = 'a deleted member';

export function UndoButton({
  logId,
  onUndone,
}: {
  logId: number;
  onUndone?: () => void;
}): ReactNode {
  const undo = useWrite({
    send: (api) => api('POST /curator/moderation-log/:id/undo', { params: { id: logId } }),
    onDone: onUndone,
  });
  return (
    <Button
      variant="quiet"
      icon="undo"
      label={undo.error ? 'Undo failed, try again' : 'Undo'}
      isBusy={undo.isBusy}
      onPress={undo.run}
    />
  );
}

function describeAction({ action, member, placeName }: LogEntry): string {
  if (action === 'suspend') return `Suspended ${member ?? GONE}`;
  return dotted(
    `${action === 'hide' ? 'Hid' : 'Dismissed reports on'} a rating by ${member ?? GONE}`,
    placeName,
  );
}

export function ModerationLogScreen(): ReactNode {
  const now = useNow();
  const { api } = useRuntime();
  const log = usePages(['moderation-log'], (query) =>
    api('GET /curator/moderation-log', { query }),
  );
  const by = (who: string | null, when: string): string =>
    `${who ?? GONE}, ${formatMoment(Date.parse(when), now)}`;
  return (
    <PagedScreen
      query={log}
      empty={
        <EmptyState
          icon="log"
          title="Nothing yet"
          advice="Each hiding, dismissal and suspension is recorded here."
        />
      }
    >
      {(entry) => (
        <ListRow
          key={entry.id}
          title={describeAction(entry)}
          detail={dotted(
            entry.comment && `“${entry.comment}”`,
            `By ${by(entry.curator, entry.createdAt)}`,
            entry.undoneAt && `Undone by ${by(entry.undoneBy, entry.undoneAt)}`,
          )}
          end={!entry.undoneAt && entry.member !== null && <UndoButton logId={entry.id} />}
        />
      )}
    </PagedScreen>
  );
}
