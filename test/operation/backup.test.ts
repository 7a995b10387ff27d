import { execFileSync } from 'node:child_process';
import { PASSWORD, priceFields, ratingFields } from '../support/fixtures';
import { newDatabase, startServer } from '../support/server';
import { startBuilt } from './support';

test('a restored backup signs members in, serves the same catalog and takes writes', async () => {
  const original = await startServer();
  const curator = await original.addMember({ isCurator: true, password: PASSWORD });
  const place = await original.addPlace({ name: 'Café Piña 🍕' });
  const price = await original.addPrice(place);
  await original.addRating(place);
  const catalog = await original.api('GET /catalog');

  const restoredUrl = await newDatabase({ isMigrated: false });
  const input = execFileSync('pg_dump', ['--format=custom', original.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '-d', restoredUrl], { input });
  const { api, apiAs } = await startBuilt(restoredUrl);

  expect(await api('GET /catalog')).toEqual(catalog);
  expect(await apiAs(curator.token)('GET /me')).toMatchObject({ member: { id: curator.id } });
  const { token } = await api('POST /auth/password-sign-in', {
    body: { email: curator.email, password: PASSWORD, carrier: 'token' },
  });

  // Each of these depends on a sequence or a trigger having come back as well.
  const params = { id: place.id };
  await apiAs(token)('POST /places/:id/ratings', { params, body: ratingFields() });
  const added = await apiAs(token)('POST /curator/places/:id/prices', {
    params,
    body: priceFields({ itemName: 'Pepperoni' }),
  });
  expect(added.id).toBeGreaterThan(price.id);
  expect(await api('GET /prices/:id/history', { params: added })).toHaveLength(1);
  expect((await api('GET /catalog')).version).not.toBe(catalog.version);
  expect((await api('GET /places/:id/ratings', { params, query: {} })).summary.count).toBe(2);
});
