import { DAY_MS } from '@pizza/core/county/time';
import { atOnce, overtaken, statusOf } from '../../support/requests';
import { suspend, undo } from '../ratings/actions';
import { decide, dispute, editPrice, menuOf, open, outcomesOf, sayGone } from './actions';
import { startPizzeria } from './pizzeria';

test('a dispute waits in the queue once, however often it is sent, up to a daily limit', async () => {
  const { server, curator, ann, place, price } = await startPizzeria();
  const check = await dispute(ann, price, 1_300);

  server.setTime(Date.now() + 2 * DAY_MS);
  expect(await atOnce(59, () => dispute(ann, price, 1_300))).toEqual(Array(59).fill(check));

  await expect(sayGone(ann, price)).rejects.toThrow('Too many tries. Try again in 24 hours.');
  expect(await curator.api('GET /curator/price-checks')).toMatchObject([
    { id: check.id, nickname: ann.nickname, itemName: 'Cheese', placeName: place.name },
  ]);
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_200 });
});

test('two curators can accept two scouts who say the same at once', async () => {
  const { server, curator, colleague, ann, bob, place, price } = await startPizzeria();
  const [anns, bobs] = [await dispute(ann, price, 1_300), await dispute(bob, price, 1_300)];

  const statuses = await overtaken(
    server,
    (trx) => trx.selectFrom('priceEntries').select('id').forNoKeyUpdate().execute(),
    () => decide(curator, anns, 'accepted'),
    () => decide(curator, anns, 'accepted'),
    () => decide(colleague, bobs, 'accepted'),
  );

  expect(statuses).toEqual(['ok', 'ok', 'ok']);
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_300 });
});

test('declining changes nothing, accepting “no longer sold” retires, and both are final', async () => {
  const { server, curator, colleague, ann, bob, place, price } = await startPizzeria();
  const [cheaper, gone] = [await dispute(ann, price, 100), await sayGone(ann, price)];
  await sayGone(bob, price);

  await decide(curator, cheaper, 'declined');
  await expect(decide(colleague, cheaper, 'accepted')).rejects.toThrow('already decided');
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_200 });

  await decide(curator, gone, 'accepted');
  await expect(decide(colleague, gone, 'declined')).rejects.toThrow('already decided');
  expect(await menuOf(server, place)).toEqual({});
  expect(await outcomesOf(ann)).toEqual(['declined', 'accepted']);
  expect(await outcomesOf(bob)).toEqual(['accepted']);
});

test("a curator's edit accepts the disputes that it bears out, and no other can undo it", async () => {
  const { server, curator, ann, bob, place, price } = await startPizzeria();
  await dispute(ann, price, 1_300);
  const outdated = await dispute(bob, price, 1_250);

  await editPrice(curator, (await open(curator, place)).prices[0], { priceCents: 1_300 });

  await expect(decide(curator, outdated, 'accepted')).rejects.toThrow('changed since the scout');
  expect([await outcomesOf(ann), await outcomesOf(bob)]).toEqual([['accepted'], ['open']]);
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_300 });
});

test('a dispute can be accepted after a bulk write has borne it out', async () => {
  const { server, curator, ann, price } = await startPizzeria();
  const check = await dispute(ann, price, 1_300);
  await server.db.updateTable('priceEntries').set({ priceCents: 1_300 }).execute();

  expect(await statusOf(decide(curator, check, 'accepted'))).toBe('ok');
});

test("a suspended scout's checks wait for no curator until the suspension is lifted", async () => {
  const { curator, ann, price } = await startPizzeria();
  await sayGone(ann, price);
  const counts = async () => [
    (await curator.api('GET /curator/price-checks')).length,
    (await curator.api('GET /curator/overview')).openChecks,
    (await curator.api('GET /curator/places'))[0].disputes,
  ];

  const suspension = await suspend(curator, ann);
  expect(await counts()).toEqual([0, 0, 0]);
  await undo(curator, suspension);
  expect(await counts()).toEqual([1, 1, 1]);
});
