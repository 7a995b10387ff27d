import { API_PREFIX } from '@pizza/core/api/endpoint';
import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { keyedHash } from './accounts/keyed-hash';
import { createPasswords } from './accounts/passwords';
import { sessionFinder } from './accounts/sessions';
import { apiOf } from './api';
import { scheduleHousekeeping } from './housekeeping';
import { serveAppLinks } from './http/app-links';
import { drainOnClose } from './http/draining';
import { handleError } from './http/error-handler';
import { serveHealth } from './http/health';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { notFound } from './http/refusals';
import { createThrottle } from './http/throttle';
import { startSheetWorker, type WorkerScript } from './imports/sheet-worker';
import type { Parts, Services } from './services';
import type { Settings } from './settings';

export interface ServerParts extends Parts {
  logStream: LogStream;
  workerScript: WorkerScript;
  webApp?: FastifyPluginAsync;
}

function headersOfEveryReply({ PUBLIC_URL }: Settings): Record<string, string> {
  const httpsOnly = { 'strict-transport-security': 'max-age=31536000; includeSubDomains' };
  return { 'x-content-type-options': 'nosniff', ...(PUBLIC_URL.startsWith('https:') && httpsOnly) };
}

/** Builds the server without listening. Closing it leaves the database open for its owner to close. */
export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const { settings, pool } = parts;
  const proxies = settings.TRUST_PROXY;
  const headers = headersOfEveryReply(settings);
  const server = Fastify({
    logger: loggerOptions(parts.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: typeof proxies === 'number' ? (_address, hop) => hop < proxies : proxies,
    // Long enough to upload the largest sheet over a slow line.
    requestTimeout: 120_000,
    // A malformed address is refused before any hook has run.
    frameworkErrors: (error, request, reply) => handleError(error, request, reply.headers(headers)),
  });

  const hash = keyedHash(settings.APP_SECRET);
  const services: Services = {
    ...parts,
    log: server.log,
    hash,
    passwords: createPasswords(hash),
    findSession: sessionFinder(parts),
    throttle: createThrottle(pool, hash),
  };
  const sheetWorker = startSheetWorker(parts.workerScript, settings.DATABASE_URL);
  const stopHousekeeping = scheduleHousekeeping(services);
  server.addHook('onClose', () => Promise.all([stopHousekeeping(), sheetWorker.stop()]));
  drainOnClose(server);

  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  logRequests(server);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => Promise.reject(notFound('page')));

  serveHealth(server, pool);
  serveAppLinks(server, settings);
  await server.register(apiOf(services, sheetWorker), { prefix: API_PREFIX });
  if (parts.webApp) await server.register(parts.webApp);
  return server;
}
