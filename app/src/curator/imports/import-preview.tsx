import type { ImportCounts, ImportReport, PreviewRow } from '@pizza/core/api/imports';
import { describeProblem } from '@pizza/core/imports/summary';
import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '../../ui/choice';
import { PanelItem, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';
import { Table, type TableColumn } from '../table';

type Group = keyof ImportCounts;

// In the order in which they need a curator's eye.
const GROUPS: Group[] = ['wrong', 'suspicious', 'added', 'changed', 'older', 'unchanged'];

const LABELS: Record<Group, string> = {
  wrong: 'wrong',
  suspicious: 'to check',
  added: 'new',
  changed: 'changed',
  older: 'older',
  unchanged: 'unchanged',
};

const NOTES: Partial<Record<Group, string>> = {
  suspicious:
    'These are over three times, or under a third of, the last price. They will be imported.',
  older: 'A newer price is known, so these go into the history only.',
};

const COLUMNS: TableColumn<PreviewRow>[] = [
  { title: 'What', flex: 4, textOf: ({ subject }) => subject },
  { title: 'Read as', flex: 4, textOf: ({ detail }) => detail },
  { title: 'Where', flex: 4, textOf: ({ place }) => place },
  { title: 'Sheet', flex: 1.5, textOf: ({ row }) => `Row ${row}` },
];

export function ImportPreview({
  report: { counts, problems, rows },
}: {
  report: ImportReport;
}): ReactNode {
  const [chosen, choose] = useState<Group>();
  const groups = GROUPS.filter((each) => counts[each] > 0);
  const group = groups.find((each) => each === chosen) ?? groups.at(0);
  if (!group)
    return (
      <Notice kind="warning">
        {problems.map(describeProblem).join() || 'The sheet has no rows under its headings.'}
      </Notice>
    );

  const listed = rows.filter(({ outcome, isSuspicious }) =>
    group === 'suspicious' ? isSuspicious : outcome === group,
  );
  const isPartial = (group === 'wrong' ? problems : listed).length < counts[group];
  return (
    <Section title="Preview">
      <ChoiceChips
        label="Rows to show"
        options={groups}
        nameOf={(each) => `${counts[each].toLocaleString('en-US')} ${LABELS[each]}`}
        value={group}
        onChange={choose}
      />
      {NOTES[group] && (
        <Notice kind={group === 'older' ? 'info' : 'warning'}>{NOTES[group]}</Notice>
      )}
      {group === 'wrong' ? (
        <ShowMore items={problems} first={20}>
          {(problem) => (
            <PanelItem key={`${problem.row} ${problem.column}`}>
              <Text variant="small">{describeProblem(problem)}</Text>
            </PanelItem>
          )}
        </ShowMore>
      ) : (
        <Table
          columns={COLUMNS}
          items={listed}
          keyOf={({ row, isSuspicious }) => `${row} ${isSuspicious}`}
        />
      )}
      {isPartial && (
        <Text variant="caption" tone="muted">
          Only the first rows are listed, and a chain’s row once for all its branches.
        </Text>
      )}
    </Section>
  );
}
