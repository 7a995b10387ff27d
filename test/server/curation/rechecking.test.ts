import { contract } from '@pizza/core/api/contract';
import { countyDay } from '@pizza/core/county/time';
import { daysAgo } from '../../support/fixtures';
import { atOnce } from '../../support/requests';
import { decide, dispute, menuOf, open, outcomesOf, recheck, sayGone } from './actions';
import { startPizzeria } from './pizzeria';

test('the queue runs: disputed, without prices, longest unchecked, deactivated', async () => {
  const { server, curator, ann, place } = await startPizzeria();
  const addChecked = async (name: string, days: number) =>
    server.addPrice(await server.addPlace({ name }), { refreshedAt: daysAgo(days) });
  await server.addPlace({ name: 'Closed', active: false });
  await addChecked('Aging', 10);
  await dispute(ann, await addChecked('Disputed', 1), 1_300);
  const empty = await server.addPlace({ name: 'Empty' });
  await server.addPrice(place, { itemName: 'One fresh price', refreshedAt: daysAgo(0) });
  const queue = async () => (await curator.api('GET /curator/places')).map(({ name }) => name);
  expect(await queue()).toEqual(['Disputed', 'Empty', place.name, 'Aging', 'Closed']);

  await recheck(curator, await open(curator, empty));
  await recheck(curator, await open(curator, place));

  expect(await queue()).toEqual(['Disputed', 'Aging', 'Empty', place.name, 'Closed']);
  const reply = await curator.api('GET /curator/places');
  expect(contract['GET /curator/places'].reply.parse(reply)).toEqual(reply);
});

test('the overview counts the prices that residents see, by whole days elapsed', async () => {
  const { server, curator, ann, place, price } = await startPizzeria();
  for (const days of [7.9, 8, 30.9, 31]) {
    await server.addPrice(place, { itemName: `${days} days`, refreshedAt: daysAgo(days) });
  }
  await server.addPrice(place, { itemName: 'Undated', refreshedAt: null });
  await server.addPrice(place, { deal: { endsOn: '2026-01-01' } });
  await server.addPrice(await server.addPlace({ active: false }));
  await sayGone(ann, price);

  expect(await curator.api('GET /curator/overview')).toEqual({
    freshness: { fresh: 1, aging: 2, stale: 3 },
    reportedRatings: 0,
    openChecks: 1,
  });
});

test('a recheck corrects, retires and refreshes, settles disputes, and is safe to repeat', async () => {
  const { server, curator, ann, bob, place, price } = await startPizzeria();
  await server.addPrice(place, { itemName: 'Veggie' });
  const white = await server.addPrice(place, { itemName: 'White', refreshedAt: daysAgo(40) });
  await dispute(ann, price, 1_350);
  await sayGone(bob, white);
  const seen = await open(curator, place);

  await atOnce(2, () => recheck(curator, seen, { Cheese: 1_350, Veggie: 'retired' }));

  expect(await menuOf(server, place)).toEqual({ Cheese: 1_350, White: 1_200 });
  const { freshness } = await curator.api('GET /curator/overview');
  expect(freshness).toEqual({ fresh: 2, aging: 0, stale: 0 });
  expect([await outcomesOf(ann), await outcomesOf(bob)]).toEqual([['accepted'], ['declined']]);
});

test('a change goes to the chosen branches, unless a colleague has just changed one', async () => {
  const { server, curator, colleague, place, addBranch } = await startPizzeria();
  const [chosen, contested] = await atOnce(2, addBranch);
  await server.addPrice(chosen, { priceCents: 1_100 });
  await server.addPrice(contested);
  const seen = await open(curator, place);
  await recheck(colleague, await open(colleague, contested), { Cheese: 1_500 });

  await expect(recheck(curator, seen, { Cheese: 1_300 }, seen.branches)).rejects.toThrow(
    'Another curator',
  );
  expect(await menuOf(server, place)).toEqual({ Cheese: 1_200 });
  await atOnce(2, () => recheck(curator, seen, { Cheese: 1_300 }, [chosen]));

  const menus = await Promise.all([place, chosen, contested].map((each) => menuOf(server, each)));
  expect(menus.map(({ Cheese }) => Cheese)).toEqual([1_300, 1_300, 1_500]);
});

test("“all unchanged” neither vouches for a branch's own price nor declines its disputes", async () => {
  const { server, curator, ann, place, addBranch } = await startPizzeria();
  const [alike, dearer] = await atOnce(2, addBranch);
  const refreshedAt = daysAgo(40);
  await dispute(ann, await server.addPrice(alike, { refreshedAt }), 1_400);
  await server.addPrice(dearer, { refreshedAt, priceCents: 1_500 });

  await recheck(curator, await open(curator, place), {}, [alike, dearer]);

  expect((await open(curator, alike)).prices[0].refreshedAt).not.toBe(refreshedAt);
  expect((await open(curator, dearer)).prices).toMatchObject([{ refreshedAt, priceCents: 1_500 }]);
  expect(await outcomesOf(ann)).toEqual(['open']);
});

test("history keeps each day's last price with its true source", async () => {
  const { server, curator, ann, place, price } = await startPizzeria();
  const today = countyDay(Date.now());
  server.setTime(`${today}T17:00:00Z`);
  const history = () => server.api('GET /prices/:id/history', { params: { id: price.id } });
  const first = {
    day: countyDay(Number(price.refreshedAt)),
    priceCents: 1_200,
    sourceType: 'public_menu',
    sourceNote: null,
  };
  const latest = { day: today, sourceType: 'curator_entry' };

  await decide(curator, await dispute(ann, price, 1_300), 'accepted');
  expect(await history()).toEqual([
    first,
    { ...latest, priceCents: 1_300, sourceNote: 'Reported by a scout' },
  ]);

  await recheck(curator, await open(curator, place), { Cheese: 1_400 });
  expect(await history()).toEqual([first, { ...latest, priceCents: 1_400, sourceNote: null }]);
});
