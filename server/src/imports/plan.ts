import { Tally } from './tally';
import type { Changes } from './write-changes';

/** What a sheet would do: the records to write, and what to tell the curator of them. */
export interface Plan {
  changes: Changes;
  tally: Tally;
}

export function emptyPlan(): Plan {
  return { changes: { added: [], changed: [], older: [] }, tally: new Tally() };
}
