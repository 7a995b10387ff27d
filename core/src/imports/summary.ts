import type { ImportCounts, RowProblem } from '../api/imports';

export function describeCounts({ added, changed, unchanged, older }: ImportCounts): string {
  return `${added} added, ${changed} changed, ${unchanged} unchanged, ${older} older`;
}

export function describeProblem({ row, column, cause }: RowProblem): string {
  const where = [row !== null && `Row ${row}`, column !== null && `column ${column}`];
  return row === null ? cause : `${where.filter(Boolean).join(', ')}: ${cause}`;
}

/** A price that has tripled or fallen to a third is more often a slip than news. */
export function isSuspiciousMove(fromCents: number, toCents: number): boolean {
  return toCents > fromCents * 3 || toCents * 3 < fromCents;
}
