import type { OpenCheck } from '@pizza/core/api/checks';
import type { ReactNode } from 'react';
import { CheckCard } from '../checks/check-card';
import { useStack } from '../navigation/use-stack';
import { ConfirmButton } from '../runtime/confirm-button';
import { ListScreen } from '../runtime/list-screen';
import { useRead } from '../runtime/use-read';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/layout';
import { Failure } from '../ui/notice';

export function OpenCheckCard({ check }: { check: OpenCheck }): ReactNode {
  const stack = useStack();
  const decide = useWrite({
    send: (api, decision: 'accepted' | 'declined') =>
      api('PUT /curator/price-checks/:id/decision', {
        params: { id: check.id },
        body: { decision },
      }),
  });
  return (
    <CheckCard check={check}>
      <Row wrap>
        <Button
          icon="check"
          label="Accept"
          disabled={decide.isBusy}
          onPress={() => decide.run('accepted')}
        />
        <Button
          variant="quiet"
          label="Decline"
          disabled={decide.isBusy}
          onPress={() => decide.run('declined')}
        />
        {check.claim.kind === 'new_place' && (
          <Button
            variant="quiet"
            label="Add by hand"
            onPress={() => stack.navigate('NewPlace', { check: String(check.id) })}
          />
        )}
        <ConfirmButton
          label="Suspend scout"
          question={`Suspend ${check.nickname}?`}
          consequence="They can no longer post, and their price checks stop counting. The moderation log can undo it."
          action="Suspend"
          send={(api) =>
            api('PUT /curator/members/:id/suspension', { params: { id: check.memberId } })
          }
        />
      </Row>
      <Failure message={decide.failure} />
    </CheckCard>
  );
}

export function ChecksScreen(): ReactNode {
  return (
    <ListScreen
      query={useRead('GET /curator/price-checks')}
      empty={
        <EmptyState
          icon="checklist"
          title="Nothing is waiting"
          advice="Scouts’ corrections and suggestions will appear here."
        />
      }
    >
      {(check) => <OpenCheckCard key={check.id} check={check} />}
    </ListScreen>
  );
}
