import { API_PREFIX } from '@pizza/core/api/endpoint';
import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { keyedHash } from './accounts/keyed-hash';
import { createPasswords } from './accounts/passwords';
import { apiOf } from './api';
import { scheduleHousekeeping } from './housekeeping';
import { serveAppLinks } from './http/app-links';
import { handleError } from './http/error-handler';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { notFound } from './http/refusals';
import { createThrottle } from './http/throttle';
import { startSheetWorker, type WorkerScript } from './imports/sheet-worker';
import type { Parts, Services } from './services';

export interface ServerParts extends Parts {
  logStream: LogStream;
  workerScript: WorkerScript;
  webApp?: FastifyPluginAsync;
}

/** Builds the server without listening. Closing it leaves the database open for its owner to close. */
export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const { settings, pool } = parts;
  const proxies = settings.TRUST_PROXY;
  const server = Fastify({
    logger: loggerOptions(parts.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: typeof proxies === 'number' ? (_address, hop) => hop < proxies : proxies,
    // Long enough to upload the largest sheet over a slow line.
    requestTimeout: 120_000,
    frameworkErrors: handleError,
  });

  const hash = keyedHash(settings.APP_SECRET);
  const services: Services = {
    ...parts,
    log: server.log,
    hash,
    passwords: createPasswords(hash),
    throttle: createThrottle(pool, hash),
  };
  const sheetWorker = startSheetWorker(parts.workerScript, settings.DATABASE_URL);
  const stopHousekeeping = scheduleHousekeeping(services);
  server.addHook('onClose', () => Promise.all([stopHousekeeping(), sheetWorker.stop()]));

  const isHttps = settings.PUBLIC_URL.startsWith('https:');
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (isHttps) reply.header('strict-transport-security', 'max-age=31536000; includeSubDomains');
    done();
  });
  logRequests(server);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => Promise.reject(notFound('page')));

  server.get('/healthz', async (_request, reply) => {
    await pool.query('select 1');
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  serveAppLinks(server, settings);
  await server.register(apiOf(services, sheetWorker), { prefix: API_PREFIX });
  if (parts.webApp) await server.register(parts.webApp);
  return server;
}
