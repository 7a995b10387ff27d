import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import { keyedHash } from '@pizza/server/accounts/keyed-hash';
import { openDatabase, withDatabase } from '@pizza/server/db/database';
import { holdsSamples } from '@pizza/server/db/installation';
import { migrate } from '@pizza/server/db/migrate';
import { OperatorError, runCommand } from '@pizza/server/operator-error';
import { buildServer } from '@pizza/server/server';
import { loadEnvironment, readSettings } from '@pizza/server/settings';
import qrCode from 'qrcode-terminal';
import { startExpo } from '../build/expo';
import { createDatabase, databaseUrl, listDatabases } from './databases';
import { freePort } from './ports';
import { addSamples } from './samples/add-samples';
import { SAMPLE_PASSWORD } from './samples/community';
import { addressFileGeocoder, printingMailbox, workerFromSource } from './stand-ins';

const DATABASE = 'pizza_dev';
const APP_SECRET = 'this secret guards nothing but sample data';
const isForPhone = process.argv.includes('--phone');

function addressOnLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found)
    throw new OperatorError('This machine is on no network: join the one that your phone is on.');
  return found.address;
}

async function startBundler(port: number, apiUrl: string): Promise<void> {
  const bundler = startExpo(
    ['start', '--port', String(port), isForPhone ? '--lan' : '--localhost'],
    {
      env: { EXPO_PUBLIC_API_URL: apiUrl },
      // Its own greeting names its own port, which is not the one to open.
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  bundler.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await sleep(200);
}

runCommand(async () => {
  const settings = readSettings({
    CONTACT_EMAIL: 'curator@example.com',
    ...loadEnvironment(),
    APP_SECRET,
    DATABASE_URL: databaseUrl(DATABASE),
    HOST: isForPhone ? '0.0.0.0' : '127.0.0.1',
    PUBLIC_URL: 'http://localhost',
  });
  const host = isForPhone ? addressOnLocalNetwork() : 'localhost';
  const url = `http://${host}:${settings.PORT}`;

  if (!(await listDatabases()).includes(DATABASE)) await createDatabase(DATABASE);
  await withDatabase(settings.DATABASE_URL, async ({ db }) => {
    await migrate(db);
    if (!(await holdsSamples(db))) await addSamples(db, keyedHash(APP_SECRET));
  });

  const bundlerPort = await freePort();
  const server = await buildServer({
    ...openDatabase(settings.DATABASE_URL, settings.QUERY_TIMEOUT_MS),
    settings: { ...settings, PUBLIC_URL: url },
    mailer: printingMailbox,
    geocoder: addressFileGeocoder,
    now: () => new Date(),
    logStream: process.stdout,
    workerScript: workerFromSource,
    // The app and the API share one origin, as they do in production.
    webApp: async (web) =>
      void (await web.register(proxy, {
        upstream: `http://localhost:${bundlerPort}`,
        websocket: true,
        disableRequestLogging: true,
      })),
  });
  // So that the printed codes are not lost among routine lines.
  server.log.level = 'warn';
  await server.listen({ host: settings.HOST, port: settings.PORT });
  await startBundler(bundlerPort, url);

  console.log(`
  Open ${url}  (the first load takes a moment)

  Sample sign-ins, both with the password "${SAMPLE_PASSWORD}":
    scout@example.com
    curator@example.com

  E-mailed codes are printed here. Ctrl-C stops everything.
`);
  if (isForPhone) {
    console.log(`  In Expo Go, scan this or open exp://${host}:${bundlerPort}`);
    qrCode.generate(`exp://${host}:${bundlerPort}`, { small: true });
  }
});
