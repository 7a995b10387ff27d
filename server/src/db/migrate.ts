import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';
import { accounts } from './migrations/001-accounts';
import { catalog } from './migrations/002-catalog';
import { ratings } from './migrations/003-ratings';
import { imports } from './migrations/004-imports';
import { priceChecks } from './migrations/005-price-checks';
import { ratingVersions } from './migrations/006-rating-versions';

const script = (statements: string): Migration => ({
  up: async (db) => void (await sql.raw(statements).execute(db)),
});

// A released migration never changes: add another.
const migrations = {
  '001-accounts': script(accounts),
  '002-catalog': script(catalog),
  '003-ratings': script(ratings),
  '004-imports': script(imports),
  '005-price-checks': script(priceChecks),
  '006-rating-versions': script(ratingVersions),
};

/** Brings the schema up to date, or up to `last`. Servers that start together take turns. */
export async function migrate(db: Db, last?: keyof typeof migrations): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error !== undefined) throw error as Error;
}
