import type { ImportCounts, PreviewRow, RowOutcome } from '@pizza/core/api/imports';

const SHOWN_OF_EACH = 100;

export type Description = Pick<PreviewRow, 'subject' | 'place' | 'detail'>;

/** Counts what an import does with each record, and keeps the first few of each sort to show. */
export class Tally {
  readonly counts: ImportCounts = {
    added: 0,
    changed: 0,
    unchanged: 0,
    older: 0,
    wrong: 0,
    suspicious: 0,
  };
  readonly rows: PreviewRow[] = [];
  private readonly shownRows = new Map<string, Set<number>>();

  note(outcome: RowOutcome, row: number, describe: () => Description, isSuspicious = false): void {
    this.counts[outcome]++;
    if (isSuspicious) this.counts.suspicious++;

    // A chain's row is shown once for each outcome, and not once for each branch.
    const sort = isSuspicious ? 'suspicious' : outcome;
    const shown = this.shownRows.get(sort) ?? new Set();
    if (shown.size >= SHOWN_OF_EACH || shown.has(row)) return;
    this.shownRows.set(sort, shown.add(row));
    this.rows.push({ row, outcome, isSuspicious, ...describe() });
  }
}
