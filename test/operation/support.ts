import { createApi } from '@pizza/core/api/client';
import { linkTo } from '../../bench/faults/faulty-link';
import { startProduction } from '../../dev/production-server';
import { afterTest } from '../support/clean-up';
import { eventually } from '../support/eventually';
import type { TestServer } from '../support/server';

/** The built server in a process of its own, for the length of this test. */
export async function startBuilt(databaseUrl: string, settings: Record<string, string> = {}) {
  const server = await startProduction({
    DATABASE_URL: databaseUrl,
    // Other test files keep the machine busy.
    OVERLOAD_DELAY_MS: '0',
    QUERY_TIMEOUT_MS: '60000',
    ...settings,
  });
  afterTest(() => server.stop('SIGKILL'));
  const apiAs = (token: string | null) =>
    createApi({ origin: server.url, fetch, token: () => token });
  return { ...server, apiAs, api: apiAs(null) };
}

export async function faultyLinkTo(url: string) {
  const link = await linkTo(url);
  afterTest(link.close);
  return link;
}

/** Holds up every query of a table until `release` is called. */
export async function lockTable({ pool }: TestServer, table: string) {
  const holder = await pool.connect();
  afterTest(() => holder.release(true));
  await holder.query(`begin; lock table ${table}`);
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    untilWaiting: (queries: number) =>
      eventually(async () => expect((await pool.query(waiting)).rowCount).toBe(queries)),
    release: () => holder.query('commit'),
  };
}

export const logEntries = (output: string) =>
  output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

export const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    (error) => error.status,
  );

export const blockThread = (ms: number) =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);
