import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pizza/core/county/time';
import { removeExpired, scheduleHousekeeping } from '@pizza/server/housekeeping';
import type { Services } from '@pizza/server/services';
import { afterTest } from '../support/clean-up';
import { startServer, type TestServer } from '../support/server';

const TABLES = ['codes', 'rateLimits', 'imports', 'sessions'] as const;

async function serverInUse() {
  const server = await startServer();
  await server.addMember();
  await server.api('POST /auth/codes', { body: { purpose: 'sign_in', email: 'dana@example.com' } });
  await server.db.insertInto('imports').values({ kind: 'prices', fileName: 'draft.csv' }).execute();
  return server;
}

async function tablesWithRows({ db }: TestServer) {
  const rows = await Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));
  return TABLES.filter((_, index) => rows[index].length > 0);
}

async function leftAfter(server: TestServer, elapsedMs: number) {
  server.setTime(Date.now() + elapsedMs);
  await removeExpired(server);
  return tablesWithRows(server);
}

async function runScheduleForAMinute({ db, now }: TestServer) {
  const log = { warn: jest.fn() };
  jest.useFakeTimers();
  afterTest(jest.useRealTimers);
  const stop = scheduleHousekeeping({ db, now, log, mailer: null } as unknown as Services);
  jest.advanceTimersByTime(MINUTE_MS);
  await stop();
  return log;
}

test('codes, counters, drafts and sessions each go once they have run out', async () => {
  const server = await serverInUse();
  expect(await leftAfter(server, MINUTE_MS)).toEqual(TABLES);
  expect(await leftAfter(server, 11 * MINUTE_MS)).toEqual(['rateLimits', 'imports', 'sessions']);
  expect(await leftAfter(server, 25 * HOUR_MS)).toEqual(['sessions']);
  expect(await leftAfter(server, 31 * DAY_MS)).toEqual([]);
});

test('yesterday’s draft stays while it is worked on, and for good once applied', async () => {
  const server = await serverInUse();
  const draft = server.db.updateTable('imports');

  await draft.set({ state: 'working', heartbeatAt: new Date(Date.now() + 25 * HOUR_MS) }).execute();
  expect(await leftAfter(server, 25 * HOUR_MS)).toContain('imports');
  await draft.set({ state: 'applied' }).execute();
  expect(await leftAfter(server, 400 * DAY_MS)).toContain('imports');
});

test('a round runs every minute', async () => {
  const server = await serverInUse();
  server.setTime(Date.now() + 31 * DAY_MS);
  await runScheduleForAMinute(server);
  expect(await tablesWithRows(server)).toEqual([]);
});

test('a round that fails is logged, and does not end the server', async () => {
  const server = await startServer();
  await server.pool.query('drop table codes');
  const log = await runScheduleForAMinute(server);
  expect(log.warn).toHaveBeenCalledWith(expect.anything(), 'Housekeeping failed');
});
