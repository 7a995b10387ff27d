import type { ImportOptions, ImportReport } from '@pizza/core/api/imports';
import { COLUMNS, type ColumnName, type SheetKind } from '@pizza/core/imports/columns';
import { describeCounts, describeProblem } from '@pizza/core/imports/summary';
import { counted, dotted } from '@pizza/core/words';
import type { Db } from '../db/database';
import type { Geocoder } from '../geocoding/geocoder';
import { OperatorError } from '../operator-error';
import { geocodeAndImport } from './geocode-and-import';
import { importSheet, type ImportJob, type OnProgress } from './import-sheet';

export interface ImportFlags {
  'dry-run'?: boolean;
  'skip-invalid'?: boolean;
  columns?: string;
  set?: string[];
}

function optionsFrom(kind: SheetKind, flags: ImportFlags): ImportOptions {
  const column = (name: string): ColumnName => {
    const known = COLUMNS[kind].find((each) => each === name.trim());
    if (!known)
      throw new OperatorError(`“${name}” is not a column: use ${COLUMNS[kind].join(', ')}.`);
    return known;
  };
  const defaults: ImportOptions['defaults'] = {};
  for (const [name, ...value] of (flags.set ?? []).map((pair) => pair.split('='))) {
    if (value.length === 0) throw new OperatorError(`Give a value, like --set ${name}=VALUE.`);
    defaults[column(name)] = value.join('=').trim();
  }
  return {
    mapping: flags.columns?.split(',').map((name) => (name.trim() ? column(name) : null)),
    defaults,
    dryRun: flags['dry-run'] ?? false,
    skipInvalid: flags['skip-invalid'] ?? false,
  };
}

function showStatus(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${text}`);
}

const showProgress: OnProgress = ({ step, share }) =>
  showStatus(`${step}… ${Math.round(share * 100)}%`);

function printFindings({ headings, mapping, problems, rows }: ImportReport): void {
  const ignored = headings
    .filter(({ text }, index) => text && !mapping[index])
    .map(({ text }) => text);
  if (ignored.length > 0) console.error(`Ignored columns: ${ignored.join(', ')}`);
  for (const { row, subject, detail } of rows.filter(({ isSuspicious }) => isSuspicious)) {
    console.error(`Check row ${row}, whose price is far from the last: ${dotted(subject, detail)}`);
  }
  for (const problem of problems) console.error(describeProblem(problem));
}

/** An import from the command line: findings go to standard error, and the summary to standard output. */
export async function importCommand(
  db: Db,
  geocoder: Geocoder | null,
  sheet: Pick<ImportJob, 'kind' | 'fileName' | 'file'>,
  flags: ImportFlags,
): Promise<void> {
  const options = optionsFrom(sheet.kind, flags);
  const { report, importId } = await geocodeAndImport(
    (job, onProgress) => importSheet(db, job, onProgress),
    { ...sheet, options, locations: new Map(), draftId: null, curatorId: null, now: Date.now() },
    geocoder,
    showProgress,
  );
  showStatus('');
  printFindings(report);

  const { wrong } = report.counts;
  if (report.problems.length > 0 && !(options.skipInvalid && wrong > 0)) {
    const advice = wrong > 0 ? `: mend ${counted(wrong, 'bad row')}, or pass --skip-invalid` : '';
    throw new OperatorError(`Nothing was imported${advice}.`);
  }
  const skipped = wrong > 0 ? `, ${wrong} skipped` : '';
  const ending =
    importId === null ? 'Dry run: nothing was written.' : `This is import ${importId}.`;
  console.log(`${describeCounts(report.counts)}${skipped}. ${ending}`);
}
