import { SHEET_LIMITS } from '@pizza/core/imports/columns';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { SheetError, TITLE_ROWS, tooManyRows } from './grid';

// Small enough that even at deflate's best ratio, one piece unpacks to a few megabytes.
const PIECE_BYTES = 8_192;

// The reader fills in every cell up to the farthest, so one stray cell could cost gigabytes.
const MAX_CELLS = 12_000_000;
// An empty row costs the reader about as much as this many cells.
const ROW_COST = 10;

// The address of a row or a cell, and then the end of its tag unless the tag is an empty one.
const ADDRESS = /\sr=["']([A-Z]*)(\d+)["']([^>/]{0,60}>)?/g;
const OVERLAP = 80;

function refuseIfOver(unpackedBytes: number): void {
  if (unpackedBytes > SHEET_LIMITS.unpackedBytes) {
    throw new SheetError('The workbook unpacks to more than 200 MB. Save the sheet as CSV.');
  }
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** A function that takes a sheet's XML piece by piece, and says by how many cells each one grew it. */
function sheetGauge(): (xml: string) => number {
  let [rows, columns, filledRows, lastFilledRow] = [0, ROW_COST, 0, 0];
  return (xml) => {
    const cellsBefore = rows * columns;
    for (const [, letters, digits, opensValue] of xml.matchAll(ADDRESS)) {
      const row = Number(digits);
      rows = Math.max(rows, row);
      columns = Math.max(columns, columnNumber(letters));
      if (!letters || !opensValue || row <= lastFilledRow) continue;
      lastFilledRow = row;
      if (++filledRows > SHEET_LIMITS.rows + TITLE_ROWS) throw tooManyRows();
    }
    return rows * columns - cellsBefore;
  };
}

/**
 * Hands over a workbook's XML in overlapping pieces, and refuses it at the first sign of being too
 * large: by the sizes that the archive declares, which is quick, and then by the true ones.
 */
export function scanWithinLimits(bytes: Uint8Array, onXml: (xml: string) => void): void {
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
    refuseIfOver(unpacked + (file.originalSize ?? 0));
    const cellsAddedBy = sheetGauge();
    let xml = '';
    file.ondata = (error, piece) => {
      if (error) throw error;
      refuseIfOver((unpacked += piece.length));
      xml = xml.slice(-OVERLAP) + Buffer.from(piece).toString('latin1');
      onXml(xml);
      if ((cells += cellsAddedBy(xml)) > MAX_CELLS) {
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
