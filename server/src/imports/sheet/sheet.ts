import type { ImportOptions, ImportReport, RowProblem } from '@pizza/core/api/imports';
import { groupBy } from '@pizza/core/collections';
import {
  FILE_TOO_LARGE,
  SHEET_LIMITS,
  type ColumnName,
  type SheetKind,
} from '@pizza/core/imports/columns';
import { isReadable } from '@pizza/core/text-schema';
import { unescapeFormula } from './csv';
import { isBlank, SheetError, tooManyRows } from './grid';
import { findHeader, guessMapping } from './header';
import { textGrid } from './text-grid';
import { isWorkbook, workbookGrid } from './workbook-grid';

export interface SheetRow {
  number: number;
  cells: string[];
  /** What is wrong with the row. Each stage of an import adds what it finds. */
  problems: RowProblem[];
}

export interface Sheet extends Pick<ImportReport, 'headings' | 'mapping'> {
  headerRow: number;
  rows: SheetRow[];
  defaults: ImportOptions['defaults'];
}

/** Enough of a cell to recognise it by in a message. */
export function excerpt(cell: string): string {
  const shown = [...cell.trim().slice(0, 80)].map((letter) => (isReadable(letter) ? letter : '?'));
  return shown.length > 40 ? `${shown.slice(0, 40).join('')}…` : shown.join('');
}

export function refuseRow(row: SheetRow, column: ColumnName | null, cause: string): void {
  // A chain's row would otherwise repeat its fault for every branch.
  if (row.problems.some((problem) => problem.column === column)) return;
  row.problems.push({ row: row.number, column, cause });
}

/** A function that gives a row's own text for one column, or an empty string. */
export function cellReader(sheet: Sheet, column: ColumnName): (row: SheetRow) => string {
  const index = sheet.mapping.indexOf(column);
  return index === -1 ? () => '' : ({ cells }) => unescapeFormula(cells[index]?.trim() ?? '');
}

/** Requires one column, or a value for the whole sheet, from each group. No column may come twice. */
export function requireColumns(sheet: Sheet, groups: ColumnName[][]): void {
  const twice = sheet.mapping.find((name, index) => name && sheet.mapping.indexOf(name) !== index);
  if (twice)
    throw new SheetError(`Two columns hold “${twice}”. Keep one of them.`, sheet.headerRow);
  const missing = groups
    .filter((group) => !group.some((name) => sheet.mapping.includes(name) || sheet.defaults[name]))
    .map((group) => group.map((name) => `“${name}”`).join(' or '));
  if (missing.length > 0) {
    const advice = 'Say which column it is, or give one value for the whole sheet.';
    throw new SheetError(
      `There is no column for ${missing.join(', nor for ')}. ${advice}`,
      sheet.headerRow,
    );
  }
}

/** An unquoted separator inside a cell shifts all that follows it into the wrong columns. */
function refuseShiftedRows(rows: SheetRow[], headings: string[]): void {
  const lengths = [...groupBy(rows, ({ cells }) => cells.length).keys()];
  const isEvenlyPadded = lengths.length === 1 && rows.length > 1;
  for (const row of rows.filter(({ cells }) => cells.length > headings.length)) {
    if (isEvenlyPadded && isBlank(row.cells.slice(headings.length))) continue;
    refuseRow(
      row,
      null,
      'It has more cells than the header. Put quotes around any cell that contains the separator.',
    );
  }
}

/** Reads a file as people save it into rows under a header. */
export async function readSheet(
  bytes: Uint8Array,
  kind: SheetKind,
  { mapping, defaults }: Pick<ImportOptions, 'mapping' | 'defaults'>,
): Promise<Sheet> {
  if (bytes.length > SHEET_LIMITS.fileBytes) throw new SheetError(FILE_TOO_LARGE);
  const grid = isWorkbook(bytes) ? await workbookGrid(bytes, kind) : textGrid(bytes, kind);
  const { index, filled } = findHeader(grid, kind);
  if (filled === 0) throw new SheetError('The sheet is empty.');
  const header = grid[index];
  if (header.length > SHEET_LIMITS.columns) {
    throw new SheetError(`The sheet has more than ${SHEET_LIMITS.columns} columns.`, index + 1);
  }

  // Files that were joined together repeat their header.
  const isHeader = (cells: string[]): boolean => cells.every((cell, at) => cell === header[at]);
  const rows = grid.flatMap((cells, at): SheetRow[] =>
    at <= index || isBlank(cells) || isHeader(cells)
      ? []
      : [{ number: at + 1, cells, problems: [] }],
  );
  if (rows.length > SHEET_LIMITS.rows) throw tooManyRows();
  refuseShiftedRows(rows, header);

  return {
    headerRow: index + 1,
    headings: header.map((text, at) => ({
      text: excerpt(text),
      example: excerpt(rows[0]?.cells[at] ?? ''),
    })),
    mapping: mapping ? header.map((_, at) => mapping[at] ?? null) : guessMapping(header, kind),
    defaults,
    rows,
  };
}
