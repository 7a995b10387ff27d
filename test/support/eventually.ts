import { setTimeout as sleep } from 'node:timers/promises';

/** Retries an assertion until it holds, and returns what it returns. */
export async function eventually<Result>(assertion: () => Result, timeoutMs = 15_000) {
  const deadline = performance.now() + timeoutMs;
  for (let pause = 20; ; pause = Math.min(pause * 1.6, 200)) {
    try {
      return await assertion();
    } catch (failure) {
      if (performance.now() > deadline) throw failure;
      await sleep(pause);
    }
  }
}
