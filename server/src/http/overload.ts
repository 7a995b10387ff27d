import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { unavailable } from './refusals';

export const MAX_WAITING_FOR_DATABASE = 1_000;

/** Answers 503 at once when work would only join a queue that it could not get through in time. */
export async function shedOverload(
  api: FastifyInstance,
  { pool, settings }: Services,
): Promise<void> {
  await api.register(underPressure, {
    maxEventLoopDelay: settings.OVERLOAD_DELAY_MS,
    // The plugin's own error would be logged with its stack, when the thread can least afford it.
    pressureHandler: () => Promise.reject(unavailable()),
  });
  api.addHook('onRequest', (_request, _reply, done) => {
    done(pool.waitingCount > MAX_WAITING_FOR_DATABASE ? unavailable() : undefined);
  });
}
