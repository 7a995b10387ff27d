import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { unavailable } from './refusals';

/** Tells a load balancer or a monitor whether this server can reach its database. */
export function serveHealth(server: FastifyInstance, pool: Pool): void {
  server.get('/healthz', async (request, reply) => {
    await pool.query('select 1').catch((err: unknown) => {
      request.log.error({ err }, 'The health check failed');
      throw unavailable('The database is not answering.');
    });
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
}
