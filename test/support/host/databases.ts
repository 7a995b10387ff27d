import { randomBytes } from 'node:crypto';
import { withDatabase } from '@pizza/server/db/database';
import { migrate } from '@pizza/server/db/migrate';
import { exitWith } from '@pizza/server/operator-error';
import { createDatabase, dropDatabase, listDatabases } from '../../../dev/databases';

const unique = () => randomBytes(4).toString('hex');

// Workers inherit it, and every database of a run starts with it.
const template = (process.env.PIZZA_TEST_TEMPLATE ??= `pizza_test_${unique()}`);

export const createTemplate = () =>
  createDatabase(template)
    .then((url) => withDatabase(url, ({ db }) => migrate(db)))
    .catch(exitWith);

export async function scratchDatabase({ isMigrated = true } = {}) {
  const name = `${template}_${unique()}`;
  const url = await createDatabase(name, isMigrated ? template : undefined);
  return { url, drop: () => dropDatabase(name) };
}

export async function dropAllDatabases() {
  const names = (await listDatabases()).filter((name) => name.startsWith(template));
  await Promise.all(names.map(dropDatabase));
}
