import { SHEET_LIMITS, type SheetKind } from '@pizza/core/imports/columns';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { SheetError, type Grid } from './grid';
import { byLikeness, findHeader } from './header';

// Small enough that even at deflate's best ratio, one piece unpacks to a few megabytes.
const PIECE_BYTES = 8_192;

// The reader fills in every cell up to the farthest, so one stray cell could cost gigabytes.
const MAX_CELLS = 12_000_000;
const CELL_ADDRESS = /\sr=["']([A-Z]{1,3})(\d+)["']/g;

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
}

function refuseIfOver(unpackedBytes: number): void {
  if (unpackedBytes > SHEET_LIMITS.unpackedBytes) {
    throw new SheetError('The workbook unpacks to more than 200 MB. Save the sheet as CSV.');
  }
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Checks the sizes that the archive declares, which is quick, and then the true ones. */
function refuseOversized(bytes: Uint8Array): void {
  let declared = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      refuseIfOver((declared += originalSize));
      return false;
    },
  });

  let unpacked = 0;
  let cells = 0;
  const archive = new Unzip((file) => {
    let [rows, columns, tail] = [0, 0, ''];
    file.ondata = (error, piece) => {
      if (error) throw error;
      refuseIfOver((unpacked += piece.length));
      const xml = tail + Buffer.from(piece).toString('latin1');
      tail = xml.slice(-20);
      cells -= rows * columns;
      for (const [, letters, row] of xml.matchAll(CELL_ADDRESS)) {
        rows = Math.max(rows, Number(row));
        columns = Math.max(columns, columnNumber(letters));
      }
      if ((cells += rows * columns) > MAX_CELLS) {
        throw new SheetError(
          'The workbook spans more than 12 million cells. Save the sheet as CSV.',
        );
      }
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    archive.push(bytes.subarray(start, start + PIECE_BYTES), start + PIECE_BYTES >= bytes.length);
  }
}

function asText(cell: unknown): string {
  // A date cell has no zone. The reader hands it over as if it were UTC.
  if (cell instanceof Date) return cell.toJSON()?.replace('Z', '') ?? 'an invalid date';
  // A formula's 6.99 may be stored as 6.989999999999999.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(14)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

async function readSheets(bytes: Uint8Array): Promise<{ name: string; grid: Grid }[]> {
  try {
    refuseOversized(bytes);
    const sheets = await readWorkbook(Buffer.from(bytes));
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
