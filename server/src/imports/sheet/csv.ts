import Papa from 'papaparse';

// What a spreadsheet would run as a formula. Text that already starts with apostrophes gets one
// more, so that taking one away always gives back the original.
const FORMULA = /^'*[=+\-@]/;

export type Cells = Partial<Record<string, string | number>>;

export const csvHeader = (columns: readonly string[]): string => `${columns.join(',')}\r\n`;

export function csvLines(columns: readonly string[], rows: Cells[]): string {
  const data = rows.map((row) => columns.map((column) => row[column]));
  return rows.length > 0 ? `${Papa.unparse(data, { escapeFormulae: FORMULA })}\r\n` : '';
}

export function toCsv(columns: readonly string[], rows: Cells[]): string {
  return csvHeader(columns) + csvLines(columns, rows);
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
