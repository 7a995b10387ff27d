import { CHECK_OUTCOME_LABELS } from '@pizza/core/checks/check';
import type { ReactNode } from 'react';
import { PagedScreen } from '../runtime/list-screen';
import { useRuntime } from '../runtime/runtime';
import { usePages } from '../runtime/use-read';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/layout';
import { Tag } from '../ui/notice';
import { CheckCard } from './check-card';

export function MyChecksScreen(): ReactNode {
  const { api } = useRuntime();
  const checks = usePages(['own-checks'], (query) => api('GET /me/price-checks', { query }));
  return (
    <PagedScreen
      query={checks}
      empty={
        <EmptyState
          icon="checklist"
          title="No price checks yet"
          advice="Open any price, and say whether it is still right."
        />
      }
    >
      {(check) => (
        <CheckCard key={check.id} check={check}>
          <Row>
            <Tag
              kind={check.outcome === 'accepted' || check.outcome === 'confirmed' ? 'good' : 'info'}
            >
              {CHECK_OUTCOME_LABELS[check.outcome]}
            </Tag>
          </Row>
        </CheckCard>
      )}
    </PagedScreen>
  );
}
