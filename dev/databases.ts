import { withDatabase } from '@pizza/server/db/database';
import { loadEnvironment } from '@pizza/server/settings';
import { sql } from 'kysely';

/** The address of a database on the PostgreSQL server that DATABASE_URL names. */
export function databaseUrl(name: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL || 'postgres://localhost');
  url.pathname = `/${name}`;
  return url.href;
}

export function listDatabases(): Promise<string[]> {
  return withDatabase(databaseUrl('postgres'), async ({ db }) => {
    const { rows } = await sql<{ datname: string }>`select datname from pg_database`.execute(db);
    return rows.map(({ datname }) => datname);
  });
}

/** Returns the new database's address. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await withDatabase(databaseUrl('postgres'), ({ db }) =>
    sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`.execute(db),
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await withDatabase(databaseUrl('postgres'), ({ db }) =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(db),
  );
}
