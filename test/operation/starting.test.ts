import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { withDatabase } from '@pizza/server/db/database';
import { migrate } from '@pizza/server/db/migrate';
import { adviceFor } from '@pizza/server/operator-error';
import { freePort, listenOnLoopback } from '../../dev/ports';
import { afterTest } from '../support/clean-up';
import { newDatabase, startServer } from '../support/server';
import { logEntries, startBuilt } from './support';

/** The sentence is all that the server printed. */
const expectRefusal = (start: Promise<unknown>, sentence: string) =>
  expect(start.catch(({ message, exitCode }) => [message, exitCode])).resolves.toEqual([
    sentence,
    1,
  ]);

function listen(onConnection?: (socket: Socket) => void) {
  const server = createServer(onConnection);
  afterTest(() => server.close());
  return listenOnLoopback(server);
}

/** The address of a PostgreSQL that has one answer to whatever it is sent first. */
async function postgresAnswering(answer: Buffer | string) {
  const port = await listen((socket) =>
    socket.on('error', () => {}).once('data', () => socket.end(answer)),
  );
  return `postgres://pizza:hunter2@127.0.0.1:${port}/pizza`;
}

function errorResponse(sqlState: string, message: string) {
  const response = Buffer.from(`E....SFATAL\0C${sqlState}\0M${message}\0\0`);
  response.writeInt32BE(response.length - 1, 1);
  return response;
}

const UNREACHABLE = 'Cannot reach PostgreSQL: start it, or set DATABASE_URL to where it runs.';

describe('the server says in one sentence why it cannot start', () => {
  test('a bad setting', () =>
    expectRefusal(
      startBuilt(''),
      'Set DATABASE_URL to your PostgreSQL database, like postgres://user:password@localhost/pizza.',
    ));

  test('no PostgreSQL at the port', async () => {
    await expectRefusal(startBuilt(`postgres://localhost:${await freePort()}/pizza`), UNREACHABLE);
  });

  test('no PostgreSQL at the Unix socket', () =>
    expectRefusal(startBuilt(`postgres:///pizza?host=${tmpdir()}/no-such-folder`), UNREACHABLE));

  test('a wrong password', async () => {
    await expectRefusal(
      startBuilt(await postgresAnswering(errorResponse('28P01', 'password authentication failed'))),
      'PostgreSQL refused the user name or password: correct them in DATABASE_URL.',
    );
  });

  test('a database of samples', async () => {
    const { db, databaseUrl } = await startServer();
    await db.updateTable('installation').set({ holdsSamples: true }).execute();
    await expectRefusal(
      startBuilt(databaseUrl),
      'This database holds sample data: set DATABASE_URL to a new one.',
    );
  });

  test('a busy port, and then a secret other than the first', async () => {
    const databaseUrl = await newDatabase();
    await expectRefusal(
      startBuilt(databaseUrl, { PORT: String(await listen()) }),
      'The port is in use: stop the program that holds it, or set PORT to another.',
    );
    await expectRefusal(
      startBuilt(databaseUrl, { APP_SECRET: 'another secret, and just as long as the first' }),
      'Set APP_SECRET to the secret that this database was first used with.',
    );
  });
});

// These take the same way out as those above, so they are spared a process each.
describe('a rarer failure has its sentence too', () => {
  const adviceOn = (url: string) => withDatabase(url, ({ db }) => migrate(db)).catch(adviceFor);

  test.each([
    ['hangs up', '', UNREACHABLE],
    ['has no such database', errorResponse('3D000', 'no database'), 'create it with `createdb`'],
    ['is full', errorResponse('53300', 'too many clients'), 'raise max_connections'],
  ])('a PostgreSQL that %s', async (_, answer, advice) => {
    expect(await adviceOn(await postgresAnswering(answer))).toContain(advice);
  });

  test('a PostgreSQL without the TLS that the address asks for', async () => {
    const url = `${await postgresAnswering('N')}?sslmode=verify-full`;
    expect(await adviceOn(url)).toContain('check sslmode');
  });

  test('a database that a newer release has migrated', async () => {
    const url = await newDatabase();
    await withDatabase(url, ({ pool }) =>
      pool.query(`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00Z')`),
    );
    expect(await adviceOn(url)).toContain('A newer release has migrated this database');
  });
});

test('a server that starts names its port, and warns of settings that will hurt', async () => {
  const server = await startBuilt(await newDatabase(), {
    PORT: '0',
    PUBLIC_URL: 'https://pizza.example.com',
  });
  await server.stop();
  expect(logEntries(server.output()).map(({ msg }) => msg)).toEqual([
    expect.stringMatching(/^Listening on port [1-9]\d+$/),
    'Nobody can sign up until SMTP_URL is set',
    'All visitors share one limit on sign-ins until TRUST_PROXY is set',
    'Stopping',
  ]);
});
