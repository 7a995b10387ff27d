import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { unavailable } from './refusals';

const MAX_WAITING_FOR_DATABASE = 1_000;

/** Answers 503 at once when work would only join a queue that it could not get through in time. */
export async function shedOverload(
  api: FastifyInstance,
  { pool, settings }: Services,
): Promise<void> {
  await api.register(underPressure, { maxEventLoopDelay: settings.OVERLOAD_DELAY_MS });
  api.addHook('onRequest', (_request, _reply, done) => {
    done(pool.waitingCount > MAX_WAITING_FOR_DATABASE ? unavailable() : undefined);
  });
}
