import type { KeyedHash } from '../accounts/keyed-hash';
import { OperatorError } from '../operator-error';
import type { Db } from './database';

/** Ties the database to its first secret. Under another, no address would find its account. */
export async function requireMatchingSecret(db: Db, hash: KeyedHash): Promise<void> {
  const secretCheck = hash('secret-check');
  await db
    .updateTable('installation')
    .set({ secretCheck })
    .where('secretCheck', 'is', null)
    .execute();
  const stored = await db
    .selectFrom('installation')
    .select('secretCheck')
    .executeTakeFirstOrThrow();
  if (stored.secretCheck !== secretCheck) {
    throw new OperatorError('Set APP_SECRET to the secret that this database was first used with.');
  }
}

export async function holdsSamples(db: Db): Promise<boolean> {
  const row = await db.selectFrom('installation').select('holdsSamples').executeTakeFirstOrThrow();
  return row.holdsSamples;
}
