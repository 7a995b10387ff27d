import type { ReportedRating, Verdict } from '@pizza/core/api/moderation';
import { groupBy } from '@pizza/core/collections';
import { REPORT_REASON_LABELS } from '@pizza/core/ratings/rating';
import { dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { RatingCard } from '../../ratings/rating-card';
import { ListScreen } from '../../runtime/list-screen';
import { useRead } from '../../runtime/use-read';
import { useWrite } from '../../runtime/use-write';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Failure, Notice, Tag } from '../../ui/notice';
import { UndoButton } from './log-screen';

interface Done {
  logId: number;
  message: string;
}

/** A line for each different report: "Spam (3 scouts)". */
function describeReports({ reports }: ReportedRating): string {
  const alike = groupBy(reports, ({ reason, note }) => dotted(REPORT_REASON_LABELS[reason], note));
  return Array.from(alike, ([text, { length }]) =>
    length > 1 ? `${text} (${length} scouts)` : text,
  ).join('\n');
}

function ReportedCard({
  rating,
  onDone,
}: {
  rating: ReportedRating;
  onDone: (done: Done) => void;
}): ReactNode {
  const messages = {
    hide: 'Rating hidden.',
    dismiss: 'Reports dismissed.',
    suspend: `${rating.nickname} is suspended.`,
  };
  const act = useWrite({
    send: (api, action: Verdict | 'suspend') =>
      action === 'suspend'
        ? api('PUT /curator/members/:id/suspension', { params: { id: rating.authorId } })
        : api('PUT /curator/ratings/:id/verdict', {
            params: { id: rating.id },
            body: { verdict: action, onlyIfReported: true },
          }),
    onDone: ({ logId }, action) => onDone({ logId, message: messages[action] }),
  });
  return (
    <RatingCard rating={rating} title={`${rating.nickname} on ${rating.placeName}`}>
      <Notice icon="report">{describeReports(rating)}</Notice>
      <Row wrap>
        <Button label="Hide" disabled={act.isBusy} onPress={() => act.run('hide')} />
        <Button label="Dismiss" disabled={act.isBusy} onPress={() => act.run('dismiss')} />
        {rating.authorIsSuspended ? (
          <Tag>Author suspended</Tag>
        ) : (
          <Button
            variant="quiet"
            label="Suspend author"
            disabled={act.isBusy}
            onPress={() => act.run('suspend')}
          />
        )}
      </Row>
      <Failure message={act.failure} />
    </RatingCard>
  );
}

export function ReportsScreen(): ReactNode {
  const [done, setDone] = useState<Done | null>(null);
  const undo = done && (
    <Notice kind="good" action={<UndoButton logId={done.logId} onUndone={() => setDone(null)} />}>
      {done.message}
    </Notice>
  );
  return (
    <ListScreen
      query={useRead('GET /curator/reports')}
      footer={undo}
      empty={
        <EmptyState
          icon="shield"
          title="No open reports"
          advice="Ratings that scouts report will appear here."
        />
      }
    >
      {(rating) => <ReportedCard key={rating.id} rating={rating} onDone={setDone} />}
    </ListScreen>
  );
}
