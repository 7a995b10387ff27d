import { once } from 'node:events';
import { contract } from '@pizza/core/api/contract';
import { openCatalog } from '@pizza/core/catalog/catalog';
import { countyDay } from '@pizza/core/county/time';
import { lockTable } from '../operation/support';
import { statusOf } from '../support/requests';
import { startServer } from '../support/server';

test('the catalog and a place’s own route show what is on sale, in the contract’s shape', async () => {
  const server = await startServer();
  const place = await server.addPlace({ chainName: 'Chain' });
  const closed = await server.addPlace({ active: false });
  await server.addPrice(closed);
  await server.addPrice(place, { itemName: 'Pepperoni', priceCents: 1_500 });
  await server.addPrice(place, { itemName: 'Retired', retiredAt: new Date() });
  await server.addPrice(place, { itemName: 'Ended', deal: { endsOn: '2020-01-01' } });
  await server.addPrice(place, { itemName: 'Cheese', deal: { code: 'HALF' }, refreshedAt: null });

  const document = await server.api('GET /catalog');
  expect(contract['GET /catalog'].reply.parse(document)).toEqual(document);
  expect(openCatalog(document, countyDay(Date.now())).prices).toMatchObject([
    {
      item: { name: 'Pepperoni', kinds: ['pepperoni'] },
      size: { areaSqIn: 153.9 },
      priceCents: 1_500,
    },
    { item: { name: 'Cheese' }, deal: { code: 'HALF' }, refreshedAt: null },
  ]);

  const page = await server.api('GET /places/:id', { params: place });
  expect(Object.keys(contract['GET /places/:id'].reply.parse(page)).sort()).toEqual(
    Object.keys(page).sort(),
  );
  expect(page).toMatchObject({
    isChain: true,
    prices: [{ itemName: 'Cheese' }, { itemName: 'Pepperoni' }],
  });
  await expect(server.api('GET /places/:id', { params: closed })).rejects.toMatchObject({
    status: 404,
  });
});

test('the catalog is compressed as asked, and its ETag moves only with its content', async () => {
  const server = await startServer();
  await server.addPrice(await server.addPlace());
  const get = (headers) => host.fetch(`${server.url}/api/v1/catalog`, { headers });

  for (const [accepted, used] of [
    ['gzip, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ]) {
    const response = await get({ 'accept-encoding': accepted });
    expect(response.headers.get('content-encoding')).toBe(used);
    expect((await response.json()).prices.cents).toEqual([1_200]);
  }

  const known = { 'if-none-match': (await get({})).headers.get('etag') };
  await server.db.updateTable('priceEntries').set({ priceCents: 1_200 }).execute();
  expect((await get(known)).status).toBe(304);
  await server.db.updateTable('priceEntries').set({ priceCents: 1_300 }).execute();
  expect((await (await get(known)).json()).prices.cents).toEqual([1_300]);
});

test('a request that follows a change is never given the build that was under way', async () => {
  const server = await startServer();
  await server.addPrice(await server.addPlace());
  const lock = await lockTable(server, 'size_names');
  const before = server.api('GET /catalog');
  await lock.untilWaiting(1);

  await server.db.updateTable('priceEntries').set({ priceCents: 1_300 }).execute();
  const after = server.api('GET /catalog');
  // Its look at the version is the only query that can end.
  await once(server.pool, 'release');
  await lock.release();

  expect((await before).prices.cents).toEqual([1_200]);
  expect((await after).prices.cents).toEqual([1_300]);
});

test('a build that failed is tried again by the next request', async () => {
  const { api, pool } = await startServer();
  await pool.query('alter table size_names rename to mislaid');
  expect(await statusOf(api('GET /catalog'))).toBe(500);
  await pool.query('alter table mislaid rename to size_names');
  expect(await statusOf(api('GET /catalog'))).toBe('ok');
});
