import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '@pizza/server/db/database';
import { isDatabaseUnavailable } from '@pizza/server/db/errors';
import { sql } from 'kysely';
import { afterTest } from '../support/clean-up';
import { eventually } from '../support/eventually';
import { newDatabase, startServer } from '../support/server';
import { blockThread, faultyLinkTo, lockTable, startBuilt, statusOf } from './support';

const TIMEOUT_MS = 400;
const TOO_LONG_MS = 600;

function openImpatiently(url: string) {
  const database = openDatabase(url, TIMEOUT_MS);
  afterTest(() => database.pool.end());
  return database;
}

const healthOf = async ({ url }: { url: string }) => (await fetch(`${url}/healthz`)).status;

test('the health check and the API follow the database down and up again', async () => {
  const link = await faultyLinkTo(await newDatabase());
  const server = await startServer({ DATABASE_URL: link.url });
  const statuses = async () => [await healthOf(server), await statusOf(server.api('GET /catalog'))];

  expect(await statuses()).toEqual([200, 200]);
  link.fail('reset');
  expect(await statuses()).toEqual([503, 503]);
  link.restore();
  expect(await statuses()).toEqual([200, 200]);
});

test('the health check gives 503 when the database is gone for good', async () => {
  const { url, drop } = await host.scratchDatabase();
  const server = await startServer({ DATABASE_URL: url });
  await drop();
  expect(await healthOf(server)).toBe(503);
});

test('a query that runs out of time gives 503, and ends in PostgreSQL too', async () => {
  const data = await startServer();
  const { id } = await data.addPlace();
  const { api } = await startBuilt(data.databaseUrl, { QUERY_TIMEOUT_MS: String(TIMEOUT_MS) });
  const readPlace = () => statusOf(api('GET /places/:id', { params: { id } }));

  const lock = await lockTable(data, 'places');
  expect(await readPlace()).toBe(503);
  await lock.untilWaiting(0);
  await lock.release();
  await eventually(async () => expect(await readPlace()).toBe(200));
});

test('a transaction that is left open ends with an error that invites a retry', async () => {
  const { pool } = openImpatiently(await newDatabase());
  const client = await pool.connect();
  afterTest(() => client.release());
  await client.query('begin');
  blockThread(TOO_LONG_MS);
  expect(await client.query('select pg_sleep(1)').catch(isDatabaseUnavailable)).toBe(true);
});

test('once a query meets a silent network, no other connection from before is trusted', async () => {
  const link = await faultyLinkTo(await newDatabase());
  const { db, pool } = openImpatiently(link.url);
  const ping = () => db.transaction().execute((trx) => sql`select 1 as one`.execute(trx));
  await Promise.all([ping(), ping(), ping()]);

  link.fail('silence');
  link.restore();
  const late = sleep(TIMEOUT_MS).then(ping).catch(isDatabaseUnavailable);
  expect(await ping().catch(isDatabaseUnavailable)).toBe(true);
  await sleep(0);
  expect(pool.totalCount).toBe(0);
  expect(await late).toBe(true);
  expect((await ping()).rows).toEqual([{ one: 1 }]);
});

test('PostgreSQL is told to end a connection that outstays its time in the pool', async () => {
  const { pool } = openImpatiently(await newDatabase());
  const { rows } = await pool.query('show idle_session_timeout');
  expect(rows).toEqual([{ idle_session_timeout: '10400ms' }]);
});

test('neither an idle connection nor a busy thread passes for a silent network', async () => {
  const { pool } = openImpatiently(await newDatabase());
  const backendOf = async (client: Pick<typeof pool, 'query'>) =>
    (await client.query('select pg_backend_pid()')).rows;
  const backend = await backendOf(pool);
  await sleep(TOO_LONG_MS);

  const client = await pool.connect();
  afterTest(() => client.release());
  await backendOf(client);
  const answer = backendOf(client);
  blockThread(TOO_LONG_MS);
  expect(await answer).toEqual(backend);
});
