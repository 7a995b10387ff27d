import type { CuratedPlace } from '@pizza/core/api/curation';
import { openCatalog } from '@pizza/core/catalog/catalog';
import { countyDay } from '@pizza/core/county/time';
import { daysAgo, placeFields, priceFields } from '../../support/fixtures';
import { atOnce, overtaken, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { editPrice, menuOf, open, recheck } from './actions';
import { startPizzeria } from './pizzeria';

test('a place is added once however often it is sent, and only inside the county', async () => {
  const { curator } = await startPizzeria();
  const fields = placeFields({ name: 'Etna' });
  const add = (change = {}) =>
    curator.api('POST /curator/places', { body: { ...fields, ...change } });

  const replies = await atOnce(5, () => add());

  expect(replies).toEqual(Array(5).fill({ id: replies[0].id }));
  await expect(add({ name: 'ETNA' })).rejects.toThrow('already exists');
  await expect(add({ name: 'Far', lat: 39.07 })).rejects.toThrow('Outside the county');
});

test('of two curators editing a place the second is told, and the first may repeat', async () => {
  const { curator, colleague, place } = await startPizzeria();
  const seen = (await open(curator, place)).place;
  const save = ({ api }: typeof curator, change: Partial<CuratedPlace>) =>
    api('PUT /curator/places/:id', { params: { id: place.id }, body: { ...seen, ...change } });

  await atOnce(2, () => save(curator, { active: false }));

  await expect(save(colleague, { phone: '703-555-0100' })).rejects.toThrow('Another curator');
  expect((await open(curator, place)).place).toMatchObject({ active: false, phone: null });
});

test('a price is added once however often it is sent, and a deal stands beside it', async () => {
  const { curator, place } = await startPizzeria();
  const fields = priceFields({ deal: { code: 'TWO', weekdays: [2, 1] }, priceCents: 800 });
  const add = (change = {}) =>
    curator.api('POST /curator/places/:id/prices', {
      params: { id: place.id },
      body: { ...fields, ...change },
    });

  const replies = await atOnce(5, () => add());

  expect(replies).toEqual(Array(5).fill({ id: replies[0].id }));
  await expect(add({ itemName: 'CHEESE', deal: {} })).rejects.toThrow('already has this item');
  await expect(add({ itemName: 'Soon', refreshedAt: daysAgo(-2) })).rejects.toThrow('future');
  const { prices } = await open(curator, place);
  expect(prices).toMatchObject([{ priceCents: 1_200 }, { priceCents: 800 }]);
});

test('of two curators editing a price the second is told, and the first may repeat', async () => {
  const { server, curator, colleague, place } = await startPizzeria();
  const seen = await open(curator, place);

  await atOnce(2, () => editPrice(curator, seen.prices[0], { priceCents: 1_300 }));

  expect(await statusOf(editPrice(colleague, seen.prices[0], { isRetired: true }))).toBe(409);
  expect(await statusOf(recheck(colleague, seen))).toBe(409);
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_300 });
});

test('of two curators bringing back a retired price at once, the second is told', async () => {
  const { server, curator, colleague, place } = await startPizzeria();
  await recheck(curator, await open(curator, place), { Cheese: 'retired' });
  const add = ({ api }: typeof curator, priceCents: number) =>
    api('POST /curator/places/:id/prices', {
      params: { id: place.id },
      body: priceFields({ priceCents }),
    });

  const statuses = await overtaken(
    server,
    (trx) => trx.selectFrom('priceEntries').select('id').forUpdate().execute(),
    () => add(curator, 1_300),
    () => add(colleague, 1_400),
  );

  expect(statuses).toEqual(['ok', 409]);
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_300 });
});

test('a new item reaches each chosen branch that does not sell it now, and no other chain', async () => {
  const { server, curator, place, addBranch } = await startPizzeria();
  const [first, never, once] = await atOnce(3, addBranch);
  await server.addPrice(once);
  await recheck(curator, await open(curator, once), { Cheese: 'retired' });
  const addAt = (...branches: { id: string }[]) =>
    curator.api('POST /curator/places/:id/prices', {
      params: { id: first.id },
      body: { ...priceFields({ priceCents: 999 }), branchIds: branches.map(({ id }) => id) },
    });

  await expect(addAt(await server.addPlace())).rejects.toThrow('branches of the same chain');
  await addAt(never, once, once, place);

  const menus = await Promise.all([first, never, once, place].map((each) => menuOf(server, each)));
  expect(menus.map(({ Cheese }) => Cheese)).toEqual([999, 999, 999, 1_200]);
});

test("a place's size name outranks its chain's, and neither is replaced unseen", async () => {
  const { server, curator, place, addBranch } = await startPizzeria();
  const larges = [
    await server.addPrice(place, { sizeLabel: 'Large' }),
    await server.addPrice(await addBranch(), { sizeLabel: 'Large' }),
  ];
  const define = (
    scope: 'place' | 'chain',
    diameterIn: number | null,
    name = 'Large',
    seenDiameterIn?: number,
  ) =>
    curator.api('PUT /curator/places/:id/size-names', {
      params: { id: place.id },
      body: { name, scope, diameterIn, seenDiameterIn },
    });
  async function areas() {
    const { prices } = openCatalog(await server.api('GET /catalog'), countyDay(Date.now()));
    return larges.map(({ id }) =>
      prices.find((price) => price.id === id)?.size.areaSqIn?.toFixed(),
    );
  }

  await atOnce(3, () => define('chain', 14));
  await define('place', 16);
  await expect(define('chain', 12, 'LARGE')).rejects.toThrow('“Large” already means 14 inches');
  expect(await areas()).toEqual(['201', '154']);

  await atOnce(2, () => define('chain', 12, 'large', 14));
  await expect(define('chain', 18, 'Large', 14)).rejects.toThrow('already means 12 inches');
  expect(await areas()).toEqual(['201', '113']);

  await atOnce(2, () => define('chain', null));
  expect(await areas()).toEqual(['201', undefined]);
});

test('of two curators changing the tax rates the second is told, and the first may repeat', async () => {
  const { server, curator, colleague } = await startPizzeria();
  const seen = (await server.api('GET /catalog')).taxRates;
  const save = ({ api }: typeof curator, change: Partial<typeof seen>) =>
    api('PUT /curator/tax-rates', { body: { seen, rates: { ...seen, ...change } } });

  await atOnce(2, () => save(curator, { preparedBasisPoints: 1_100 }));

  await expect(save(colleague, { groceryBasisPoints: 0 })).rejects.toThrow('Another curator');
  const { taxRates } = await server.api('GET /catalog');
  expect(taxRates).toEqual({ preparedBasisPoints: 1_100, groceryBasisPoints: 100 });
});

test('an edit goes to the chosen branches, except those with a price of their own', async () => {
  const server = await startServer();
  const curator = await server.addCurator();
  const prices = [];
  for (const priceCents of [900, 900, 950]) {
    const branch = await server.addPlace({ chainName: 'Chain' });
    prices.push(await server.addPrice(branch, { priceCents, deal: { code: 'OLD' } }));
  }
  const [placeId, ...branchIds] = prices.map((price) => price.placeId);
  const [seen] = (await curator.api('GET /curator/places/:id', { params: { id: placeId } })).prices;
  await curator.api('PUT /curator/prices/:id', {
    params: seen,
    body: { ...seen, deal: { code: 'NEW' }, branchIds },
  });

  const stored = await server.db.selectFrom('priceEntries').select('deal').orderBy('id').execute();
  expect(stored.map(({ deal }) => deal.code)).toEqual(['NEW', 'NEW', 'OLD']);
});
