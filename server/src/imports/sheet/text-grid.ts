import { SHEET_LIMITS, type SheetKind } from '@pizza/core/imports/columns';
import Papa from 'papaparse';
import { isBlank, SheetError, TITLE_ROWS, tooManyColumns, tooManyRows, type Grid } from './grid';
import { byLikeness, findHeader, type Header } from './header';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;

// Empty rows are free up to the height of a spreadsheet, which some exports fill with them.
const MAX_LINES = 1_048_576;

// The parser holds all of a row before it can be checked, so a vast one is refused beforehand.
const VAST_LINE = /(?<=^|\n)[^\n]{100000}/;

/** The separator that gives the best header. A title or decimal commas would mislead a count. */
function separatorOf(text: string, kind: SheetKind): Header & { delimiter: string } {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: TITLE_ROWS,
    });
    return { delimiter, ...findHeader(data, kind) };
  });
  return trials.sort(byLikeness)[0];
}

/** A spreadsheet copies `"The Works" Pizza` as it is, which would read as a quoted cell gone wrong. */
function quotePastedCells(text: string): string {
  return text.replace(/(?<=^|\t)"[^"\t\n]*"(?!")[^\t\n]+/gm, (cell) =>
    cell.trimEnd().endsWith('"') ? cell : `"${cell.replaceAll('"', '""')}"`,
  );
}

/** CSV, TSV or pasted cells. Bytes that are not UTF-8 become U+FFFD, which their cell is refused for. */
export function textGrid(bytes: Uint8Array, kind: SheetKind): Grid {
  const text = new TextDecoder().decode(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  if (text.slice(0, 100).includes('\0')) {
    throw new SheetError('This is not UTF-8 text. Save it as “CSV UTF-8” or as .xlsx.', 1);
  }
  if (VAST_LINE.test(text)) throw new SheetError('A row is longer than 100,000 characters.');

  const { delimiter, index: headerIndex, worded: width } = separatorOf(text, kind);
  const grid: Grid = [];
  let filledRows = 0;
  Papa.parse<string[]>(delimiter === '\t' ? quotePastedCells(text) : text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first row can be counted.
    fastMode: false,
    step({ data: cells, errors }) {
      if (cells.length > SHEET_LIMITS.columns) throw tooManyColumns(grid.length + 1);
      // A bare inch mark is harmless unless it made its cell run on into the next cells or rows.
      const isShort = grid.length > headerIndex && cells.length < width;
      const ranOn = errors.length > 0 && (isShort || cells.some((cell) => cell.includes('\n')));
      if (ranOn || errors.some(({ code }) => code === 'MissingQuotes')) {
        const advice = 'Inside quotes, write an inch mark twice, like "Large 16""".';
        throw new SheetError(`A quotation mark is not closed. ${advice}`, grid.length + 1);
      }
      if (!isBlank(cells)) filledRows++;
      if (filledRows > SHEET_LIMITS.rows + TITLE_ROWS || grid.length > MAX_LINES)
        throw tooManyRows();
      grid.push(cells);
    },
  });
  return grid;
}
