import { ApiError } from '@pizza/core/api/api-error';
import { createApi } from '@pizza/core/api/client';
import type { Db } from '@pizza/server/db/database';
import { eventually } from './eventually';
import type { TestServer } from './server';

/** How a call ended: 'ok', or the status that refused it. */
export const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok' as const,
    (error) => (error instanceof ApiError ? error.status : Promise.reject(error)),
  );

export const atOnce = <Result>(count: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export const BEHIND_PROXY = { TRUST_PROXY: '1' };

/** A guest at an IP address, as a server that is BEHIND_PROXY is told of it. */
export const clientAt = (server: TestServer, address: string) =>
  createApi({
    origin: server.url,
    fetch: (url, init) =>
      host.fetch(url, { ...init, headers: { ...init.headers, 'x-forwarded-for': address } }),
  });

async function countWaiting({ pool }: TestServer) {
  const { rowCount } = await pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Stages a race: `change` commits only once the calls have lined up, in order, behind its locks. */
export async function overtaken(
  server: TestServer,
  change: (trx: Db) => Promise<unknown>,
  ...calls: (() => Promise<unknown>)[]
) {
  const pending = await server.db.transaction().execute(async (trx) => {
    await change(trx);
    const started = [];
    for (const call of calls) {
      started.push(statusOf(call()));
      await eventually(async () => expect(await countWaiting(server)).toBe(started.length));
    }
    return started;
  });
  return Promise.all(pending);
}
