import { openCatalog } from '@pizza/core/catalog/catalog';
import { countyDay } from '@pizza/core/county/time';
import { withDatabase } from '@pizza/server/db/database';
import { migrate } from '@pizza/server/db/migrate';
import { LIMITS } from '@pizza/server/http/throttle';
import { priceFields } from '../support/fixtures';
import { newDatabase, startServer } from '../support/server';
import { startBuilt, statusOf } from './support';

const migrationsOf = (url: string) =>
  withDatabase(url, async ({ pool }) => {
    const { rows } = await pool.query('select name from kysely_migration order by name');
    return rows;
  });

async function startPair() {
  const one = await startServer();
  return [one, await startServer({ DATABASE_URL: one.databaseUrl })];
}

test('servers that start together on an empty database both come up', async () => {
  const url = await newDatabase({ isMigrated: false });
  const [one, other] = await Promise.all([startBuilt(url), startBuilt(url)]);
  expect(await one.api('GET /catalog')).toEqual(await other.api('GET /catalog'));
});

test('migrations that begin at the same instant each run once', async () => {
  const url = await newDatabase({ isMigrated: false });
  await Promise.all([1, 2, 3, 4].map(() => withDatabase(url, ({ db }) => migrate(db))));
  expect(await migrationsOf(url)).toEqual(await migrationsOf(await newDatabase()));
});

test('a price changed on one server is in the other’s next catalog', async () => {
  const [one, other] = await startPair();
  const curator = await one.addCurator();
  const { id, revision } = await one.addPrice(await one.addPlace(), { priceCents: 1_200 });
  const pricesOnOther = async () =>
    openCatalog(await other.api('GET /catalog'), countyDay(Date.now())).prices;
  expect(await pricesOnOther()).toMatchObject([{ priceCents: 1_200 }]);

  await curator.api('PUT /curator/prices/:id', {
    params: { id },
    body: { ...priceFields({ priceCents: 1_350 }), isRetired: false, revision },
  });
  expect(await pricesOnOther()).toMatchObject([{ priceCents: 1_350 }]);
});

test('a sign-out on one server holds on the other’s next request', async () => {
  const [one, other] = await startPair();
  const { api, token } = await one.addMember();
  expect(await statusOf(other.apiAs(token)('GET /me/blocks'))).toBe(200);

  await api('POST /auth/sign-out');
  expect(await statusOf(other.apiAs(token)('GET /me/blocks'))).toBe(401);
});

test('a limit reached on one server holds on the other’s next request', async () => {
  const [one, other] = await startPair();
  const { api, token } = await one.addMember();
  const rename = { body: { nickname: 'Crust Fan', acceptsRules: true } };
  for (let done = 0; done < LIMITS.accountChanges.points; done++) {
    await api('PUT /me/nickname', rename);
  }
  expect(await statusOf(other.apiAs(token)('PUT /me/nickname', rename))).toBe(429);
});
