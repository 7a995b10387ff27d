import path from 'node:path';
import { keyedHash } from '@pizza/server/accounts/keyed-hash';
import { createPasswords } from '@pizza/server/accounts/passwords';
import { startSession } from '@pizza/server/accounts/sessions';
import { openDatabase } from '@pizza/server/db/database';
import { censusGeocoder } from '@pizza/server/geocoding/census-geocoder';
import { webAppFrom } from '@pizza/server/http/web-app';
import { smtpMailer } from '@pizza/server/mail/smtp-mailer';
import { buildServer } from '@pizza/server/server';
import { readSettings, type Environment } from '@pizza/server/settings';
import { addressFileGeocoder, workerFromSource } from '../../../dev/stand-ins';

/** Builds the real server and listens on loopback. */
export async function serve(environment: Environment, webFolder?: string) {
  const settings = readSettings(environment);
  const database = openDatabase(settings.DATABASE_URL);
  const hash = keyedHash(settings.APP_SECRET);
  const log: string[] = [];
  let clockOffset = 0;
  const now = () => new Date(Date.now() + clockOffset);

  const server = await buildServer({
    ...database,
    settings,
    now,
    mailer: smtpMailer(settings),
    geocoder: censusGeocoder(settings.GEOCODER_URL) ?? addressFileGeocoder,
    logStream: { write: (line) => log.push(line) },
    workerScript: workerFromSource,
    webApp: webFolder ? webAppFrom(path.resolve(webFolder), settings) : undefined,
  });

  return {
    ...database,
    url: await server.listen({
      host: '127.0.0.1',
      port: settings.PORT,
      listenTextResolver: () => 'Listening',
    }),
    log,
    hash,
    now,
    /** Moves the server's clock, which then runs on from there. */
    setTime: (moment: string | number) =>
      void (clockOffset = new Date(moment).getTime() - Date.now()),
    hashPassword: createPasswords(hash).hash,
    startSession: (memberId: string) => startSession({ ...database, hash, now }, memberId, 'token'),
    async stop() {
      if (database.pool.ending) return;
      const closing = server.close();
      server.server.closeAllConnections();
      await closing;
      await database.pool.end();
    },
  };
}
