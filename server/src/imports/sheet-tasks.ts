// The entry point of the worker thread that sheet-worker.ts starts.
import type { MessagePort } from 'node:worker_threads';
import type { SheetKind } from '@pizza/core/imports/columns';
import { withDatabase } from '../db/database';
import { exportSheet } from './export-sheet';
import { importSheet, type ImportJob, type ImportResult } from './import-sheet';
import { findPlaces } from './osm/find-places';
import type { OsmElement } from './osm/overpass';
import { undoImport, type UndoResult } from './undo-import';

export interface Task<Input> {
  databaseUrl: string;
  input: Input;
  progress: MessagePort;
}

export const importTask = ({
  databaseUrl,
  input,
  progress,
}: Task<ImportJob>): Promise<ImportResult> =>
  withDatabase(databaseUrl, ({ db }) =>
    importSheet(db, input, (step) => progress.postMessage(step)),
  );

export const exportTask = ({ databaseUrl, input }: Task<SheetKind>): Promise<string> =>
  withDatabase(databaseUrl, ({ db }) => exportSheet(db, input));

export const findPlacesTask = ({ databaseUrl, input }: Task<OsmElement[]>): Promise<Uint8Array> =>
  withDatabase(databaseUrl, ({ db }) => findPlaces(db, input));

export const undoTask = ({ databaseUrl, input }: Task<number>): Promise<UndoResult | null> =>
  withDatabase(databaseUrl, ({ db }) => undoImport(db, input));
