import type { ColumnName } from '@pizza/core/imports/columns';
import { memoize } from '@pizza/core/memoize';
import { plainDollars, readDollars } from '@pizza/core/money';
import { read, refuse, type Reading } from '@pizza/core/reading';
import { isReadable } from '@pizza/core/text-schema';
import type * as z from 'zod';
import type { Cells } from './csv';
import { cellReader, excerpt, OVERLONG, refuseRow, type Sheet, type SheetRow } from './sheet';

/** How one field stands in a file. Import and export share it, so that each undoes the other. */
export interface Cell<Value> {
  column: ColumnName;
  isRequired?: boolean;
  /** Reading null is the same as an empty cell. */
  read(text: string): Reading<Value | null>;
  write?(value: Value): string | number;
}

export type Layout<Fields> = { [Field in keyof Fields]-?: Cell<NonNullable<Fields[Field]>> };

export const textCell = (column: ColumnName): Cell<string> => ({ column, read });

export const dollarsCell = (column: ColumnName): Cell<number> => ({
  column,
  read: readDollars,
  write: plainDollars,
});

export const required = <Value>(cell: Cell<Value>): Cell<Value> => ({ ...cell, isRequired: true });

const NOT_TEXT = 'This is garbled or not UTF-8. Save the file as “CSV UTF-8” or as .xlsx.';

const FAILED_FORMULA = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|ERROR|SPILL)!)$/;

function readChecked(text: string, cell: Cell<unknown>, schema: z.ZodType): Reading<unknown> {
  if (text.length >= OVERLONG) return refuse('This is far too long for its column.');
  if (FAILED_FORMULA.test(text)) return refuse('This is a formula that failed. Enter its value.');
  const reading = isReadable(text) ? cell.read(text) : refuse(NOT_TEXT);
  if (!reading.ok || reading.value === null) return reading;
  const checked = schema.safeParse(reading.value);
  return checked.success ? read(checked.data) : refuse(checked.error.issues[0].message);
}

/** A function that gives the fields that a row fills in, and notes on the row what is wrong. */
export function fieldReader<Fields>(
  sheet: Sheet,
  layout: Layout<Fields>,
  schemas: Record<keyof Fields, z.ZodType> & Record<string, z.ZodType>,
): (row: SheetRow) => Partial<Fields> {
  const readers = Object.entries<Cell<unknown>>(layout)
    .filter(([, { column }]) => sheet.mapping.includes(column) || sheet.defaults[column])
    .map(([field, cell]) => ({
      field,
      cell,
      textOf: cellReader(sheet, cell.column),
      // Columns repeat themselves, and dates are slow to read.
      readText: memoize((text: string) => readChecked(text, cell, schemas[field])),
    }));

  return (row) => {
    const fields: Record<string, unknown> = {};
    for (const { field, cell, textOf, readText } of readers) {
      const text = textOf(row) || sheet.defaults[cell.column];
      if (!text) {
        if (cell.isRequired) refuseRow(row, cell.column, 'This cell cannot be empty.');
        continue;
      }
      const reading = readText(text);
      if (!reading.ok) refuseRow(row, cell.column, `“${excerpt(text)}”. ${reading.problem}`);
      else if (reading.value !== null) fields[field] = reading.value;
    }
    // Each value has just passed its field's schema.
    return fields as Partial<Fields>;
  };
}

export function writeFields<Fields extends object>(
  layout: Layout<Fields>,
  fields: Partial<Fields>,
): Cells {
  const cells: Cells = {};
  const values: Record<string, unknown> = fields;
  for (const [field, cell] of Object.entries<Cell<unknown>>(layout)) {
    const value = values[field];
    if (value === null || value === undefined) continue;
    if (cell.write) cells[cell.column] = cell.write(value);
    else
      cells[cell.column] =
        typeof value === 'number' || typeof value === 'string' ? value : JSON.stringify(value);
  }
  return cells;
}
