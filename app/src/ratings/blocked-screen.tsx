import type { ReactNode } from 'react';
import { ListScreen } from '../runtime/list-screen';
import { useRead } from '../runtime/use-read';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ListRow } from '../ui/list-row';
import { Failure } from '../ui/notice';

export function BlockedScreen(): ReactNode {
  const unblock = useWrite({
    send: (api, id: string) => api('DELETE /me/blocks/:id', { params: { id } }),
  });
  return (
    <ListScreen
      query={useRead('GET /me/blocks')}
      header={<Failure message={unblock.failure} />}
      empty={
        <EmptyState
          icon="block"
          title="Nobody is blocked"
          advice="You can block someone from the menu on their rating."
        />
      }
    >
      {({ id, nickname }) => (
        <ListRow
          key={id}
          title={nickname}
          end={
            <Button
              label="Unblock"
              aria-label={`Unblock ${nickname}`}
              onPress={() => unblock.run(id)}
            />
          }
        />
      )}
    </ListScreen>
  );
}
