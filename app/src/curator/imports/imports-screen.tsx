import { ApiError } from '@pizza/core/api/api-error';
import { formatMoment } from '@pizza/core/county/time';
import {
  FILE_TOO_LARGE,
  SHEET_KINDS,
  SHEET_LIMITS,
  type SheetKind,
} from '@pizza/core/imports/columns';
import { describeCounts } from '@pizza/core/imports/summary';
import { dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { useStack } from '../../navigation/use-stack';
import type { PickedFile } from '../../platform/platform';
import { useNow } from '../../runtime/clock';
import { ListScreen } from '../../runtime/list-screen';
import { useRuntime } from '../../runtime/runtime';
import { useRead } from '../../runtime/use-read';
import { useWrite } from '../../runtime/use-write';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choice';
import { TextField } from '../../ui/field';
import { Columns, Panel, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Failure, Tag } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { UndoImportButton } from './undo-import-button';
import { PATIENTLY } from './use-import';

const KIND_LABELS: Record<SheetKind, string> = { prices: 'Prices', places: 'Places' };

// Without this mark, Excel reads a CSV file's accents in the wrong encoding.
const BYTE_ORDER_MARK = '\uFEFF';

function pastedFile(text: string): PickedFile {
  const bytes = new TextEncoder().encode(text);
  return { name: 'Pasted cells', size: bytes.length, read: () => Promise.resolve(bytes) };
}

function NewImport(): ReactNode {
  const stack = useStack();
  const { pickFile } = useRuntime().platform;
  const [kind, setKind] = useState<SheetKind>('prices');
  const [pasted, setPasted] = useState('');
  const upload = useWrite({
    async send(api, file: PickedFile) {
      if (file.size > SHEET_LIMITS.fileBytes) throw new ApiError(413, FILE_TOO_LARGE);
      return api('POST /curator/imports', {
        ...PATIENTLY,
        query: { kind, fileName: file.name },
        file: await file.read(),
      });
    },
    onDone: ({ id }) => stack.navigate('Import', { id: String(id) }),
  });
  return (
    <Panel>
      <Heading>Import</Heading>
      <Segmented
        label="What the sheet holds"
        options={SHEET_KINDS}
        nameOf={(each) => KIND_LABELS[each]}
        value={kind}
        onChange={setKind}
      />
      <Button
        variant="primary"
        icon="upload"
        label="Choose a file"
        isBusy={upload.isBusy}
        onPress={() => void pickFile().then((file) => file && upload.run(file))}
      />
      <Text variant="caption" tone="muted">
        CSV, TSV or .xlsx, up to 20 MB and 200,000 rows. You see a preview before anything is saved.
      </Text>
      <TextField
        label="Or paste cells"
        hint="Include the row of headings."
        multiline
        value={pasted}
        onChangeText={setPasted}
      />
      {pasted.trim() !== '' && (
        <Button label="Preview pasted cells" onPress={() => upload.run(pastedFile(pasted))} />
      )}
      <Failure message={upload.failure} />
    </Panel>
  );
}

function FindPlaces(): ReactNode {
  const stack = useStack();
  const find = useWrite({
    send: (api) => api('POST /curator/imports/find-places', PATIENTLY),
    onDone: ({ id }) => stack.navigate('Import', { id: String(id) }),
    describeOutage: (error) =>
      (error instanceof ApiError && error.message) || 'The search failed, try again',
  });
  return (
    <Panel>
      <Heading>From OpenStreetMap</Heading>
      <Text variant="small" tone="muted">
        The county’s pizza restaurants and supermarkets. Places that we have keep their details. It
        can take a minute.
      </Text>
      <Button icon="globe" label="Find places" isBusy={find.isBusy} onPress={find.run} />
      <Failure message={find.failure} />
    </Panel>
  );
}

function Exports(): ReactNode {
  const { saveFile } = useRuntime().platform;
  const download = useWrite({
    send: (api, kind: SheetKind) =>
      api('GET /curator/exports/:kind', { ...PATIENTLY, params: { kind } }),
    onDone: ({ csv }, kind) => saveFile(`${kind}.csv`, BYTE_ORDER_MARK + csv),
  });
  return (
    <Panel>
      <Heading>Export</Heading>
      {SHEET_KINDS.map((kind) => (
        <Button
          key={kind}
          icon="download"
          label={`Export ${kind}`}
          disabled={download.isBusy}
          onPress={() => download.run(kind)}
        />
      ))}
      <Failure message={download.failure} />
    </Panel>
  );
}

export function ImportsScreen(): ReactNode {
  const now = useNow();
  const header = (
    <>
      <Columns least={320} gap="lg">
        <NewImport />
        <Stack gap="lg">
          <FindPlaces />
          <Exports />
        </Stack>
      </Columns>
      <Heading>Past imports</Heading>
    </>
  );
  return (
    <ListScreen
      query={useRead('GET /curator/imports')}
      header={header}
      empty={<Text tone="muted">None yet. Each will be listed here, where it can be undone.</Text>}
    >
      {({ id, kind, fileName, state, counts, createdAt }) => (
        <ListRow
          key={id}
          title={fileName}
          detail={dotted(
            KIND_LABELS[kind],
            describeCounts(counts),
            formatMoment(Date.parse(createdAt), now),
          )}
          end={state === 'undone' ? <Tag>Undone</Tag> : <UndoImportButton id={id} />}
        />
      )}
    </ListScreen>
  );
}
