import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { dropSilentConnections } from './silent-connections';
import type { Tables } from './tables';

/** The query builder, or a transaction of it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** The same connections, for prepared statements, which Kysely does not offer. */
  pool: pg.Pool;
}

const LONG_JOB_MS = 600_000;
const CONNECT_TIMEOUT_MS = 3_000;
const IDLE_MS = 10_000;
const PROBE_AFTER_MS = 5_000;

// Leaves PostgreSQL the time to report a timeout itself, which keeps the connection.
const SILENCE_PER_TIMEOUT = 4 / 3;

const types = new pg.TypeOverrides();
// A date is a day on the county's calendar, and a Date would move it into the server's zone.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
// Counts and revisions stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);

/** No statement, and no pause within a transaction, may take longer than `timeoutMs`. */
export function openDatabase(url: string, timeoutMs = LONG_JOB_MS): Database {
  // pg falls back on $USER, which services and containers often lack.
  if (!url.includes('@')) pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: url,
    types,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_MS,
    // PostgreSQL would hold a place for hours for each connection that the network has lost.
    options: `-c idle_session_timeout=${IDLE_MS + timeoutMs}`,
    // A long job learns from TCP's probes that the other end is gone, well before its timeout.
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
  });
  dropSilentConnections(pool, timeoutMs * SILENCE_PER_TIMEOUT);
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

/** Opens a database for one long job, such as a migration or an import, and closes it after. */
export async function withDatabase<Result>(
  url: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(url);
  try {
    return await work(database);
  } finally {
    await database.pool.end();
  }
}
