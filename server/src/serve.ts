import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import type { FastifyBaseLogger } from 'fastify';
import { openDatabase } from './db/database';
import { censusGeocoder } from './geocoding/census-geocoder';
import { webAppFrom } from './http/web-app';
import { smtpMailer } from './mail/smtp-mailer';
import { buildServer } from './server';
import type { Settings } from './settings';

const STOP_DEADLINE_MS = 20_000;

function warnOfGaps(log: FastifyBaseLogger, { SMTP_URL, PUBLIC_URL, TRUST_PROXY }: Settings): void {
  if (!SMTP_URL) log.warn('Nobody can sign up until SMTP_URL is set');
  // This server speaks plain HTTP, so an https address means that a proxy stands in front of it.
  if (PUBLIC_URL.startsWith('https:') && TRUST_PROXY === 0) {
    log.warn('All visitors share one limit on sign-ins until TRUST_PROXY is set');
  }
}

/** Builds the server from its real parts, and listens until a signal stops it. */
export async function serve(settings: Settings): Promise<void> {
  const database = openDatabase(settings.DATABASE_URL, settings.QUERY_TIMEOUT_MS);
  const server = await buildServer({
    ...database,
    settings,
    mailer: smtpMailer(settings),
    geocoder: censusGeocoder(settings.GEOCODER_URL),
    now: () => new Date(),
    logStream: process.stdout,
    workerScript: { filename: path.join(__dirname, 'sheet-tasks.js'), execArgv: [] },
    webApp: webAppFrom(path.join(__dirname, '../web'), settings),
  });
  closeWithGrace({ delay: STOP_DEADLINE_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'fatal' : 'info']({ ...(err && { err }), signal }, 'Stopping');
    await server.close();
    await database.pool.end();
  });

  await server.listen({
    host: settings.HOST,
    port: settings.PORT,
    listenTextResolver: (address) => `Listening on port ${address.split(':').at(-1)}`,
  });
  warnOfGaps(server.log, settings);
}
