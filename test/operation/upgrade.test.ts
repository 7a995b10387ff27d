import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Api } from '@pizza/core/api/client';
import { openCatalog } from '@pizza/core/catalog/catalog';
import { withDatabase, type Db } from '@pizza/server/db/database';
import { requireMatchingSecret } from '@pizza/server/db/installation';
import { migrate } from '@pizza/server/db/migrate';
import { sql } from 'kysely';
import { ratingFields } from '../support/fixtures';
import { newDatabase, startServer } from '../support/server';
import { statusOf } from './support';

const APP_SECRET = 'the secret that release 1.0 was first used with';
const UPGRADE_DAY = '2026-03-10';
const pizzeria = { params: { id: 'pizzeria' } };
const firstPage = { query: {} };

async function emptyTables(db: Db) {
  const empty = [];
  for (const { name, isView } of await db.introspection.getTables()) {
    const { rows } = await sql`select from ${sql.table(name)}`.execute(db);
    if (!isView && rows.length === 0) empty.push(name);
  }
  return empty;
}

async function expectWhatGuestsSaw(api: Api) {
  const catalog = openCatalog(await api('GET /catalog'), UPGRADE_DAY);
  expect(catalog.taxRates).toEqual({ preparedBasisPoints: 950, groceryBasisPoints: 100 });
  expect([...catalog.menus.keys()].sort()).toEqual(['market', 'pizzeria']);
  expect(catalog.prices.toSorted((a, b) => a.id - b.id)).toMatchObject([
    { priceCents: 1_500, size: { areaSqIn: expect.closeTo(201, 0) }, confirmedByScouts: true },
    { priceCents: 1_800, deal: { code: 'TWO', weekdays: [2] }, refreshedAt: null },
    { priceCents: 649, size: { weightOz: 27.5 }, source: { type: 'store_shelf' } },
  ]);
  expect(await api('GET /places/:id', pizzeria)).toMatchObject({
    name: 'Café Piña',
    chainName: 'Piña',
    lat: 38.9,
    phone: '703-555-0100',
    orderUrl: 'https://example.com/order',
    taxBasisPoints: 900,
    deliveryFeeCents: 299,
    osmId: 'node/1',
  });
  expect(await api('GET /prices/:id/history', { params: { id: 1 } })).toMatchObject([
    { day: '2026-02-01', priceCents: 1_400, sourceNote: 'Page 2' },
    { day: '2026-03-01', priceCents: 1_500 },
  ]);
  expect(await api('GET /places/:id/ratings', { ...pizzeria, ...firstPage })).toMatchObject({
    items: [{ nickname: 'Noor' }, { nickname: 'Sam' }, { nickname: 'Carla' }],
    summary: { count: 3, quality: 4 },
  });
}

async function expectWhatSamSaw(api: Api) {
  expect((await api('GET /me/ratings', firstPage)).items).toMatchObject([
    { comment: 'Crisp 🍕', visitDate: '2026-02-11', amountPaidCents: 1_650, quality: 5 },
  ]);
  expect(await api('GET /me/blocks')).toMatchObject([{ nickname: 'Troy' }]);
  expect((await api('GET /me/price-checks', firstPage)).items).toMatchObject([
    { itemName: 'Cheese', outcome: 'confirmed' },
  ]);
  const body = { nickname: 'Samuel', acceptsRules: true };
  expect(await statusOf(api('PUT /me/nickname', { body }))).toBe(429);
}

async function expectWhatCuratorsSaw(api: Api) {
  expect(await api('GET /curator/places')).toContainEqual(
    expect.objectContaining({ id: 'closed', active: false, checkedAt: '2026-03-01T17:00:00.000Z' }),
  );
  expect(await api('GET /curator/places/:id', pizzeria)).toMatchObject({
    prices: expect.arrayContaining([expect.objectContaining({ id: 3, isRetired: true })]),
    sizeNames: [{ name: 'Grande', diameterIn: 16, scope: 'chain' }],
    checks: [{ nickname: 'Noor', claim: { kind: 'price_changed', priceCents: 1_900 } }],
  });
  expect(await api('GET /curator/reports')).toMatchObject([
    { comment: 'Late', reports: [{ reason: 'other', note: 'Wrong shop' }] },
  ]);
  expect((await api('GET /curator/moderation-log', firstPage)).items).toMatchObject([
    { action: 'suspend', curator: 'Carla', member: 'Troy' },
    { action: 'hide', comment: 'Buy my coins' },
  ]);
  expect(await api('GET /curator/imports/:id', { params: { id: 1 } })).toMatchObject({
    fileName: 'shelf.csv',
    state: 'applied',
    report: { counts: { added: 1 } },
  });
  const undo = await api('POST /curator/imports/:id/undo', {
    params: { id: 1 },
    timeoutMs: 60_000,
  });
  expect(undo).toEqual({ undone: 1, kept: 0 });
}

async function expectNewRatingToShow(scout: Api, guest: Api) {
  const body = ratingFields({ visitDate: UPGRADE_DAY });
  const { id } = await scout('POST /places/:id/ratings', { ...pizzeria, body });
  const { items } = await guest('GET /places/:id/ratings', { ...pizzeria, ...firstPage });
  expect(items[0].id).toBe(id);
}

test('a filled database of release 1.0 loses nothing on its way to the newest schema', async () => {
  const DATABASE_URL = await newDatabase({ isMigrated: false });
  await withDatabase(DATABASE_URL, async ({ db, pool }) => {
    await migrate(db, '005-price-checks');
    await pool.query(readFileSync(path.join(__dirname, 'releases/1.0.sql'), 'utf8'));
    // That one holds rows only within a transaction.
    expect(await emptyTables(db)).toEqual(['catalog_changes']);
    await migrate(db);
  });

  const { api, apiAs, db, hash, setTime } = await startServer({ DATABASE_URL, APP_SECRET });
  setTime(`${UPGRADE_DAY}T17:00Z`);
  await requireMatchingSecret(db, hash);
  const carla = await api('POST /auth/password-sign-in', {
    body: { email: 'carla@example.com', password: 'basil on a thin crust', carrier: 'token' },
  });
  const sam = await api('POST /auth/code-sign-in', {
    body: {
      intent: { purpose: 'sign_in', email: 'sam@example.com' },
      challenge: '00000000-0000-4000-8000-00000000c0de',
      code: '123456',
      carrier: 'token',
    },
  });
  expect([carla.member.nickname, sam.member.nickname]).toEqual(['Carla', 'Sam']);

  await expectWhatGuestsSaw(api);
  await expectWhatSamSaw(apiAs('sam-token'));
  await expectWhatCuratorsSaw(apiAs(carla.token));
  await expectNewRatingToShow(apiAs(carla.token), api);
});
