import { SHEET_LIMITS, type SheetKind } from '@pizza/core/imports/columns';
import Papa from 'papaparse';
import { isBlank, SheetError, TITLE_ROWS, tooManyRows, type Grid } from './grid';
import { byLikeness, findHeader } from './header';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;

// Empty rows are free up to the height of a spreadsheet, which some exports fill with them.
const MAX_LINES = 1_048_576;

/** The separator that gives the best header. A title or decimal commas would mislead a count. */
function separatorOf(text: string, kind: SheetKind): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: TITLE_ROWS,
    });
    return { delimiter, ...findHeader(data, kind) };
  });
  return trials.sort(byLikeness)[0].delimiter;
}

/** CSV, TSV or pasted cells. Bytes that are not UTF-8 become U+FFFD, which their cell is refused for. */
export function textGrid(bytes: Uint8Array, kind: SheetKind): Grid {
  const text = new TextDecoder().decode(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  if (text.slice(0, 100).includes('\0')) {
    throw new SheetError('This is not UTF-8 text. Save it as “CSV UTF-8” or as .xlsx.', 1);
  }

  const grid: Grid = [];
  let filledRows = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text, kind),
    newline: '\n',
    // Fast mode splits the whole text into lines before the first row can be counted.
    fastMode: false,
    step({ data: cells, errors }) {
      // A bare inch mark is harmless unless it made the cell run on into the rows below.
      const ranOn = errors.length > 0 && cells.some((cell) => cell.includes('\n'));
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
