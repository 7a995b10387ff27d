import type { ImportOptions, ImportReport } from '@pizza/core/api/imports';
import type { Point } from '@pizza/core/county/distance';
import type { SheetKind } from '@pizza/core/imports/columns';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { planPlaces } from './plan-places';
import { planPrices } from './plan-prices';
import { SheetError } from './sheet/grid';
import { readSheet, type Sheet } from './sheet/sheet';
import { Tally } from './tally';
import { lockCatalog, tagHistory, writeChanges } from './write-changes';

export interface ImportJob {
  kind: SheetKind;
  fileName: string;
  file: Uint8Array;
  options: ImportOptions;
  /** What the geocoder has said so far. Null is an address that it does not know. */
  locations: Map<string, Point | null>;
  /** The console's draft and its curator. An import from the command line has neither. */
  draftId: number | null;
  curatorId: string | null;
  now: number;
}

export interface ImportResult {
  report: ImportReport;
  /** Addresses to look up before the job is run again. Nothing is written while there are any. */
  unlocated: string[];
  importId: number | null;
}

export type OnProgress = (progress: { step: string; share: number }) => void;

const MAX_PROBLEMS_SHOWN = 1_000;

// PostgreSQL and JavaScript disagree about the lower case of a few letters, such as İ.
const differentCase = (): Error =>
  new SheetError('Two names differ only in the case of an accented letter. Spell them alike.');

function reportOn(
  { headings, mapping, rows }: Pick<Sheet, 'headings' | 'mapping' | 'rows'>,
  tally: Tally,
): ImportReport {
  const wrong = rows.filter(({ problems }) => problems.length > 0);
  return {
    headings,
    mapping,
    counts: { ...tally.counts, wrong: wrong.length },
    problems: wrong.slice(0, MAX_PROBLEMS_SHOWN).flatMap(({ problems }) => problems),
    rows: tally.rows.sort((a, b) => a.row - b.row),
    isWritten: false,
  };
}

async function importIdOf(trx: Db, { draftId, kind, fileName }: ImportJob): Promise<number> {
  if (draftId !== null) return draftId;
  const { id } = await trx
    .insertInto('imports')
    .values({ kind, fileName, state: 'working' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function planAndWrite(
  trx: Db,
  job: ImportJob,
  sheet: Sheet,
  onProgress: OnProgress,
): Promise<ImportResult> {
  const { kind, options, curatorId, locations } = job;
  if (!options.dryRun) await lockCatalog(trx);

  const unlocated = new Set<string>();
  const locate = (address: string): Point | null => {
    if (!locations.has(address)) unlocated.add(address);
    return locations.get(address) ?? null;
  };
  const { changes, tally } = await (kind === 'places'
    ? planPlaces(trx, sheet, locate)
    : planPrices(trx, sheet, job.now));
  const preview = reportOn(sheet, tally);
  if (options.dryRun || unlocated.size > 0 || (preview.counts.wrong > 0 && !options.skipInvalid)) {
    return { report: preview, unlocated: [...unlocated], importId: null };
  }

  const importId = await importIdOf(trx, job);
  await tagHistory(trx, importId);
  await writeChanges({ trx, kind, importId, curatorId }, changes, (share) =>
    onProgress({ step: 'Saving', share: 0.4 + share * 0.6 }),
  ).catch(ifDuplicate(differentCase));
  const report = { ...preview, isWritten: true };
  await trx
    .updateTable('imports')
    .set({ state: 'applied', report, file: null, progress: null })
    .where('id', '=', importId)
    .where('state', '=', 'working')
    .returning('id')
    .executeTakeFirstOrThrow();
  return { report, unlocated: [], importId };
}

/** Previews or applies a sheet, in one transaction. The console and the command line both call it. */
export async function importSheet(
  db: Db,
  job: ImportJob,
  onProgress: OnProgress,
): Promise<ImportResult> {
  let heading: Pick<Sheet, 'headings' | 'mapping'> = { headings: [], mapping: [] };
  try {
    onProgress({ step: 'Reading the sheet', share: 0.05 });
    const sheet = await readSheet(job.file, job.kind, job.options);
    heading = sheet;
    onProgress({ step: 'Checking the rows', share: 0.2 });
    return await db.transaction().execute((trx) => planAndWrite(trx, job, sheet, onProgress));
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    const problems = [{ row: error.row, column: null, cause: error.message }];
    const report = { ...reportOn({ ...heading, rows: [] }, new Tally()), problems };
    return { report, unlocated: [], importId: null };
  }
}
