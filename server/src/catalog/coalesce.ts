/**
 * Lets callers share one run of `work`, yet gives none an answer older than its call: whoever
 * arrives during a run waits for the next one.
 */
export function coalesce<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | null = null;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = null;
        return work();
      });
      running = next.catch(() => {});
    }
    return next;
  };
}
