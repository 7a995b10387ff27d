import { describeCounts } from '@pizza/core/imports/summary';
import { counted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/params';
import { useStack } from '../../navigation/use-stack';
import { LoadedFresh } from '../../runtime/loaded';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ShareBar } from '../../ui/figure';
import { Columns, Stack } from '../../ui/layout';
import { ToggleRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { ColumnMapping } from './column-mapping';
import { ImportPreview } from './import-preview';
import { SheetDefaults } from './sheet-defaults';
import { UndoImportButton } from './undo-import-button';
import { useDraft, useImportStatus, type ImportStatus } from './use-import';

function Progress({ progress }: Pick<ImportStatus, 'progress'>): ReactNode {
  const { step, share } = progress ?? { step: 'Working', share: 0.02 };
  return (
    <Stack gap="xs" role="progressbar" aria-label={step} aria-valuenow={Math.round(share * 100)}>
      <Text variant="small">{`${step}…`}</Text>
      <ShareBar parts={[{ share, tone: 'tomato' }]} />
    </Stack>
  );
}

function Finished({ id, state, report }: ImportStatus): ReactNode {
  const stack = useStack();
  const isApplied = state === 'applied' && report;
  return (
    <EmptyState
      icon={isApplied ? 'check' : 'undo'}
      title={isApplied ? 'Imported' : 'Undone'}
      advice={isApplied ? `${describeCounts(report.counts)}.` : 'This import was taken back.'}
    >
      <Button variant="primary" label="Done" onPress={() => stack.popTo('Imports')} />
      {isApplied && <UndoImportButton id={id} />}
    </EmptyState>
  );
}

function Import({ status }: { status: ImportStatus }): ReactNode {
  const { kind, state, report } = status;
  const { reading, setReading, isPreviewed, failure, preview, apply } = useDraft(status);
  const [skipInvalid, setSkipInvalid] = useState(false);
  if (state === 'applied' || state === 'undone') return <Finished {...status} />;

  const { wrong = 0, added = 0, changed = 0, older = 0 } = report?.counts ?? {};
  const isReady = isPreviewed && added + changed + older > 0 && (wrong === 0 || skipInvalid);
  const footer = (
    <>
      {state === 'working' && <Progress progress={status.progress} />}
      {failure && (
        <Notice
          kind="error"
          action={<Button variant="quiet" label="Try again" onPress={preview} />}
        >
          {failure}
        </Notice>
      )}
      {wrong > 0 && (
        <ToggleRow
          title={`Skip ${counted(wrong, 'bad row')}`}
          isOn={skipInvalid}
          onChange={setSkipInvalid}
        />
      )}
      <Button
        variant="primary"
        label={`Import ${kind}`}
        disabled={!isReady}
        onPress={() => apply(skipInvalid)}
      />
    </>
  );

  return (
    <Screen width="desk" footer={footer}>
      <Heading variant="title">{status.fileName}</Heading>
      <Columns least={380} gap="xl">
        <SheetDefaults
          kind={kind}
          defaults={reading.defaults}
          onChange={(defaults) => setReading({ ...reading, defaults })}
        />
        {report && report.headings.length > 0 && (
          <ColumnMapping
            kind={kind}
            headings={report.headings}
            mapping={reading.mapping ?? report.mapping}
            onChange={(mapping) => setReading({ ...reading, mapping })}
          />
        )}
      </Columns>
      {report && <ImportPreview report={report} />}
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  return (
    <LoadedFresh query={useImportStatus(Number(route.params.id))}>
      {(status) => <Import status={status} />}
    </LoadedFresh>
  );
}
