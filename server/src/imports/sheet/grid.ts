import { SHEET_LIMITS } from '@pizza/core/imports/columns';

/** A sheet's cells as text. A row's index, plus one, is the number that a spreadsheet shows for it. */
export type Grid = string[][];

/** A fault of the file as a whole, which no choice of rows to skip can get round. */
export class SheetError extends Error {
  constructor(
    message: string,
    readonly row: number | null = null,
  ) {
    super(message);
  }
}

/** How far down a header is looked for. */
export const TITLE_ROWS = 50;

export const tooManyRows = (): SheetError =>
  new SheetError(
    `The sheet has more than ${SHEET_LIMITS.rows.toLocaleString('en-US')} rows. Split it and import each part.`,
  );

export const tooManyColumns = (row: number): SheetError =>
  new SheetError(`The sheet has more than ${SHEET_LIMITS.columns} columns.`, row);

export const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');
