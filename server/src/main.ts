import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { keyedHash } from './accounts/keyed-hash';
import { censusGeocoder } from './curation/census-geocoder';
import { openDatabase, withDatabase } from './db/database';
import { holdsSamples, requireMatchingSecret } from './db/installation';
import { migrate } from './db/migrate';
import { webAppFrom } from './http/web-app';
import { smtpMailer } from './mail/smtp-mailer';
import { OperatorError, runCommand } from './operator-error';
import { buildServer } from './server';
import { loadEnvironment, readSettings } from './settings';

const STOP_DEADLINE_MS = 20_000;

runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  await withDatabase(settings.DATABASE_URL, async ({ db }) => {
    await migrate(db);
    if (await holdsSamples(db)) {
      throw new OperatorError('This database holds sample data: set DATABASE_URL to a new one.');
    }
    await requireMatchingSecret(db, keyedHash(settings.APP_SECRET));
  });

  const database = openDatabase(settings.DATABASE_URL);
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
  if (!settings.SMTP_URL) server.log.warn('Nobody can sign up until SMTP_URL is set');

  await server.listen({
    host: settings.HOST,
    port: settings.PORT,
    listenTextResolver: () => `Listening on port ${settings.PORT}`,
  });
  closeWithGrace({ delay: STOP_DEADLINE_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'fatal' : 'info']({ ...(err && { err }), signal }, 'Stopping');
    await server.close();
    await database.pool.end();
  });
});
