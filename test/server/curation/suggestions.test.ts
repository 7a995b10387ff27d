import { atOnce, overtaken } from '../../support/requests';
import { claim, decide, menuOf, open, outcomesOf } from './actions';
import { startPizzeria } from './pizzeria';

const NEW_ITEM = {
  kind: 'new_item',
  itemName: 'Hawaiian',
  category: 'whole_pizza',
  sizeLabel: '14"',
  priceCents: 1_600,
} as const;

const NEW_PLACE = {
  kind: 'new_place',
  name: "Domino's Pizza",
  type: 'restaurant',
  address: '127 Center St S, Vienna, VA',
} as const;

test('an accepted item is added once, however many suggest it, and replaces no price', async () => {
  const { server, curator, ann, bob, place } = await startPizzeria();
  const item = { ...NEW_ITEM, placeId: place.id };
  const checks = [await claim(ann, item), await claim(bob, item)];
  const clashing = await claim(bob, { ...item, itemName: 'cheese' });
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_200 });

  for (const check of checks) await decide(curator, check, 'accepted');

  await expect(decide(curator, clashing, 'accepted')).rejects.toThrow('already has this item');
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_200, Hawaiian: 1_600 });
  expect(await outcomesOf(bob)).toEqual(['accepted', 'open']);
});

test("an accepted place is added once, with its coordinates and its chain's link", async () => {
  const { curator, ann, bob } = await startPizzeria();

  for (const check of [await claim(ann, NEW_PLACE), await claim(bob, NEW_PLACE)]) {
    await atOnce(2, () => decide(curator, check, 'accepted'));
  }

  expect(await curator.api('GET /curator/places')).toHaveLength(2);
  const [{ placeId }] = (await bob.api('GET /me/price-checks', { query: {} })).items;
  expect((await open(curator, { id: placeId! })).place).toMatchObject({
    lat: 38.9,
    lng: -77.263,
    chainName: "Domino's",
    orderUrl: expect.stringContaining('dominos.com'),
  });
});

test('a place that cannot be located is accepted once an active one is named for it', async () => {
  const { server, curator, ann, place } = await startPizzeria();
  const closed = await server.addPlace({ active: false });
  const check = await claim(ann, { ...NEW_PLACE, address: 'Behind the library' });

  await expect(decide(curator, check, 'accepted')).rejects.toThrow('Add the place by hand');
  await expect(decide(curator, check, 'accepted', closed.id)).rejects.toThrow('deactivated');
  await decide(curator, check, 'accepted', place.id);

  const { items } = await ann.api('GET /me/price-checks', { query: {} });
  expect(items).toMatchObject([{ outcome: 'accepted', placeId: place.id }]);
});

test('no place is added when a colleague declines it during the address look-up', async () => {
  const { server, curator, ann, place } = await startPizzeria();
  const check = await claim(ann, NEW_PLACE);

  const statuses = await overtaken(
    server,
    (trx) => trx.updateTable('priceChecks').set({ state: 'declined' }).execute(),
    () => decide(curator, check, 'accepted'),
  );

  expect(statuses).toEqual([409]);
  expect(await curator.api('GET /curator/places')).toMatchObject([{ id: place.id }]);
});
