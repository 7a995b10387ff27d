import type { SheetKind } from '@pizza/core/imports/columns';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { SheetError, type Grid } from './grid';
import { byLikeness, findHeader } from './header';
import { scanWithinLimits } from './workbook-size';

const ERROR_CELL = ' t="e"';

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
}

/** A date cell has no zone. The reader hands it over as if in UTC, and up to a millisecond early. */
function dateAsText(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / 1_000) * 1_000);
  return rounded.toJSON()?.replace(/(T00:00:00)?\.000Z/, '') ?? 'an invalid date';
}

function asText(cell: unknown): string {
  if (cell instanceof Date) return dateAsText(cell);
  // A formula's 6.99 may be stored as 6.989999999999999.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(14)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

/** The reader takes #N/A for an empty cell, which would quietly drop a size or a deal's code. */
function withErrorsAsText(bytes: Uint8Array): Uint8Array {
  const parts = unzipSync(bytes);
  for (const name of Object.keys(parts).filter((each) => each.startsWith('xl/worksheets/'))) {
    const xml = new TextDecoder().decode(parts[name]);
    parts[name] = Buffer.from(xml.replaceAll(ERROR_CELL, ' t="str"'));
  }
  return zipSync(parts, { level: 0 });
}

async function readSheets(bytes: Uint8Array): Promise<{ name: string; grid: Grid }[]> {
  try {
    let hasErrorCells = false;
    scanWithinLimits(bytes, (xml) => (hasErrorCells ||= xml.includes(ERROR_CELL)));
    const sheets = await readWorkbook(Buffer.from(hasErrorCells ? withErrorsAsText(bytes) : bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map((row) => row.map(asText)),
    }));
  } catch (error) {
    if (error instanceof SheetError) throw error;
    throw new SheetError('This workbook cannot be read. Save it again as .xlsx or as CSV.');
  }
}

/** The one sheet of an .xlsx workbook that holds the table. */
export async function workbookGrid(bytes: Uint8Array, kind: SheetKind): Promise<Grid> {
  const sheets = (await readSheets(bytes)).map((sheet) => ({
    ...sheet,
    ...findHeader(sheet.grid, kind),
  }));
  const likely = sheets.filter(({ familiar }) => familiar > 3).map(({ name }) => `“${name}”`);
  if (likely.length > 1) {
    throw new SheetError(
      `The sheets ${likely.join(' and ')} each look like ${kind}. Import them one at a time.`,
    );
  }
  return sheets.sort(byLikeness)[0]?.grid ?? [];
}
