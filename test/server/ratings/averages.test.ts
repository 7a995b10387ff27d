import { contract } from '@pizza/core/api/contract';
import { seeded } from '../../../dev/random';
import { atOnce, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { block, edit, judge, rate, ratingsSeenBy, remove, unblock, undo } from './actions';

test('pages hold each rating once, newest first, though more arrive meanwhile', async () => {
  const server = await startServer();
  const [place, scout] = [await server.addPlace(), await server.addMember()];
  const newestFirst = [];
  for (let day = 10; day <= 31; day++) {
    const { id } = await server.addRating(place, { visitDate: `2026-12-${day}` }, scout);
    newestFirst.unshift({ id });
  }

  const first = await ratingsSeenBy(server, place);
  await server.addRating(place);
  const second = await ratingsSeenBy(server, place, first.next!);
  const ownFirst = await scout.api('GET /me/ratings', { query: {} });
  const ownSecond = await scout.api('GET /me/ratings', { query: { before: ownFirst.next! } });

  const pages = [{ items: newestFirst.slice(0, 20) }, { items: newestFirst.slice(20), next: null }];
  expect([first, second]).toMatchObject(pages);
  expect([ownFirst, ownSecond]).toMatchObject(pages);
  expect(contract['GET /places/:id/ratings'].reply.parse(first)).toEqual(first);
});

test('averages show from three ratings on, and the typical amount leaves out free meals', async () => {
  const server = await startServer();
  const place = await server.addPlace();
  const summary = async () => (await ratingsSeenBy(server, place)).summary;
  await server.addRating(place, { quality: 5, value: 1, amountPaidCents: 1_000 });
  await server.addRating(place, { quality: 5, priceAccuracy: 2, amountPaidCents: 45_000 });
  expect(await summary()).toMatchObject({ count: 2, quality: null, typicalPaidCents: null });

  await server.addRating(place, { fulfillmentScore: 5, amountPaidCents: 0 });
  expect(await summary()).toEqual({
    count: 3,
    quality: 4.7,
    value: 3,
    priceAccuracy: 3.3,
    fulfillmentScore: 4.3,
    typicalPaidCents: null,
  });

  await server.addRating(place, { amountPaidCents: 1_850 });
  expect(await summary()).toMatchObject({ typicalPaidCents: 1_850 });
});

test('a block works both ways, in lists and averages, until the blocker lifts it', async () => {
  const server = await startServer();
  const place = await server.addPlace();
  const [ann, bob, cat, dan] = await atOnce(4, () => server.addMember());
  await server.addRating(place, { quality: 5 }, ann);
  await server.addRating(place, { quality: 1 }, bob);
  await server.addRating(place, { quality: 3 }, cat);
  await server.addRating(place, { quality: 4 }, dan);
  async function viewOf(viewer: typeof ann) {
    const { items, summary } = await ratingsSeenBy(viewer, place);
    const inLists = await viewer.api('GET /quality-averages');
    expect(inLists[place.id] ?? null).toBe(summary.quality);
    return { scores: items.map(({ quality }) => quality).sort(), average: summary.quality };
  }

  await atOnce(2, () => block(ann, bob));
  await unblock(bob, ann);
  expect(await viewOf(ann)).toEqual({ scores: [3, 4, 5], average: 4 });
  expect(await viewOf(bob)).toEqual({ scores: [1, 3, 4], average: 2.7 });
  expect(await viewOf(cat)).toEqual({ scores: [1, 3, 4, 5], average: 3.3 });
  expect(await ann.api('GET /me/blocks')).toEqual([{ id: bob.id, nickname: bob.nickname }]);
  expect(await bob.api('GET /me/blocks')).toEqual([]);

  await block(cat, ann);
  expect(await viewOf(ann)).toEqual({ scores: [4, 5], average: null });

  await unblock(ann, bob);
  expect(await viewOf(bob)).toEqual({ scores: [1, 3, 4, 5], average: 3.3 });
  await expect(block(ann, { id: ann.id.toUpperCase() })).rejects.toThrow('cannot block yourself');
});

test('running totals equal a recount after random concurrent operations', async () => {
  const server = await startServer();
  const { pick, between } = seeded('running totals');
  const curator = await server.addCurator();
  const places = await atOnce(3, () => server.addPlace());
  const scouts = await atOnce(6, () => server.addMember());
  const scores = () => ({
    quality: between(1, 5),
    value: between(1, 5),
    priceAccuracy: between(1, 5),
    fulfillmentScore: between(1, 5),
  });
  const visits = await atOnce(18, async (index) => {
    const [scout, place] = [scouts[index % 6], places[Math.floor(index / 6)]];
    return { scout, place, rating: await rate(scout, place, scores()) };
  });
  const operations: ((visit: (typeof visits)[number]) => Promise<unknown>)[] = [
    async (visit) => (visit.rating = await rate(visit.scout, visit.place, scores())),
    ({ scout, rating }) => edit(scout, rating, scores()),
    ({ scout, rating }) => remove(scout, rating),
    ({ rating }) => judge(curator, rating, 'hide'),
    async ({ rating }) => undo(curator, await judge(curator, rating, 'hide')),
  ];
  async function expectTotalsToEqualRecount() {
    const totals = await server.pool.query('select * from rating_totals order by place_id');
    const recount = await server.pool.query(`
      select places.id as place_id, count(ratings.id), coalesce(sum(quality), 0) as quality,
        coalesce(sum(value), 0) as value, coalesce(sum(price_accuracy), 0) as price_accuracy,
        coalesce(sum(fulfillment_score), 0) as fulfillment_score
      from places left join ratings on place_id = places.id and status = 'visible'
      group by places.id order by places.id`);
    expect(totals.rows).toMatchObject(recount.rows);
  }

  const statuses = [];
  for (let round = 0; round < 15; round++) {
    statuses.push(...(await atOnce(6, () => statusOf(pick(operations)(pick(visits))))));
    await expectTotalsToEqualRecount();
  }
  await atOnce(3, (index) => scouts[index].api('DELETE /me'));

  await expectTotalsToEqualRecount();
  expect(new Set(statuses)).toEqual(new Set(['ok', 404, 409]));
});
