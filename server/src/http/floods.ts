import { setTimeout as sleep } from 'node:timers/promises';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Route } from './route';

export const PROMPT_REFUSALS_PER_SECOND = 25;
const PAUSE_MS = 1_000;

/**
 * Makes these routes slow to refuse once refusals come faster than people could cause them. A
 * flood sends its next guess when the last is answered, so quick refusals would give it the thread.
 */
export function slowingFloods(route: Route): Route {
  const refusals = new RateLimiterMemory({ points: PROMPT_REFUSALS_PER_SECOND, duration: 1 });
  return (name, handler) =>
    route(name, async (call) => {
      try {
        return await handler(call);
      } catch (refusal) {
        await refusals.consume('all').catch(() => sleep(PAUSE_MS));
        throw refusal;
      }
    });
}
