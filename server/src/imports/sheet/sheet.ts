import type { ImportOptions, ImportReport, RowProblem } from '@pizza/core/api/imports';
import {
  FILE_TOO_LARGE,
  SHEET_LIMITS,
  type ColumnName,
  type SheetKind,
} from '@pizza/core/imports/columns';
import { unescapeFormula } from './csv';
import { isBlank, SheetError, tooManyColumns, tooManyRows } from './grid';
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

/** More than any field holds. Readers see only this much of a cell, so that none can be slow. */
export const OVERLONG = 1_000;

const AMOUNT = /^\$\d|^-?\d+[.,]\d+$/;

/** Enough of a cell to recognise it by in a message. */
export function excerpt(cell: string): string {
  const start = cell.trim().slice(0, 80);
  const shown = [...start.replace(/\s+/g, ' ').replace(/[\p{C}\uFFFD]/gu, '?')];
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
  if (index === -1) return () => '';
  return ({ cells }) => unescapeFormula(cells[index]?.trim() ?? '').slice(0, OVERLONG);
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
  const lengths = new Set(rows.map(({ cells }) => cells.length));
  const isEvenlyPadded = lengths.size === 1 && rows.length > 1;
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
  if (grid.every(isBlank)) throw new SheetError('The sheet is empty.');
  const { index, familiar, worded } = findHeader(grid, kind);
  const header = grid[index].map((heading) => heading.trim());
  if (header.length > SHEET_LIMITS.columns) throw tooManyColumns(index + 1);
  if (worded === 0 || (familiar === 0 && header.some((heading) => AMOUNT.test(heading)))) {
    throw new SheetError('The sheet has no header. Add a row at the top that names the columns.');
  }

  // Files that were joined together repeat their header.
  const isHeader = (cells: string[]): boolean =>
    header.every((heading, at) => heading === (cells[at]?.trim() ?? ''));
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
