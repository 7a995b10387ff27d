import { openCatalog } from '@pizza/core/catalog/catalog';
import { countyDay, DAY_MS } from '@pizza/core/county/time';
import { freshnessOf } from '@pizza/core/prices/freshness';
import type { TestServer } from '../../support/server';
import { suspend, undo } from '../ratings/actions';
import { confirm, editPrice, open, outcomesOf, recheck } from './actions';
import { startPizzeria } from './pizzeria';

/** What the only price's row tells a resident. */
async function rowOf(server: TestServer) {
  const now = server.now().getTime();
  const [price] = openCatalog(await server.api('GET /catalog'), countyDay(now)).prices;
  return `${freshnessOf(price.refreshedAt, now)} by ${price.confirmedByScouts ? 'scouts' : 'curator'}`;
}

test('it takes two different scouts within a week to refresh a price', async () => {
  const { server, ann, bob, price } = await startPizzeria();
  async function confirmOn(day: number, scout: typeof ann) {
    server.setTime(Date.now() + day * DAY_MS);
    return [(await confirm(scout, price)).outcome, await rowOf(server)];
  }

  expect(await confirmOn(0, ann)).toEqual(['awaiting_second', 'stale by curator']);
  expect(await confirmOn(2, ann)).toEqual(['awaiting_second', 'stale by curator']);
  expect(await confirmOn(9.1, bob)).toEqual(['awaiting_second', 'stale by curator']);
  expect(await confirmOn(16, ann)).toEqual(['confirmed', 'fresh by scouts']);
  expect(await outcomesOf(ann)).toEqual(['lapsed', 'lapsed', 'confirmed']);
  expect(await outcomesOf(bob)).toEqual(['confirmed']);
});

test("confirmations never outrank a curator's word, even one with an earlier date", async () => {
  const { server, curator, ann, bob, place, price } = await startPizzeria();
  const [seen] = (await open(curator, place)).prices;
  const bothConfirm = (priceCents: number) =>
    Promise.all([ann, bob].map((scout) => confirm(scout, { ...price, priceCents })));

  await bothConfirm(1_200);
  await editPrice(curator, seen, { priceCents: 1_300 });
  expect(await rowOf(server)).toBe('stale by curator');
  await expect(confirm(ann, price)).rejects.toThrow('has just been updated to $13.00');

  await bothConfirm(1_300);
  await recheck(curator, await open(curator, place));
  expect(await rowOf(server)).toBe('fresh by curator');
  expect(await outcomesOf(ann)).toEqual(['superseded', 'superseded']);
});

test('a confirmation stops waiting for a second once its price is retired', async () => {
  const { curator, ann, place, price } = await startPizzeria();
  await confirm(ann, price);

  await recheck(curator, await open(curator, place), { Cheese: 'retired' });

  expect(await outcomesOf(ann)).toEqual(['superseded']);
});

test('a confirmation names nobody in public, and goes with suspension or deletion', async () => {
  const { server, curator, ann, bob, place, price } = await startPizzeria();
  await confirm(ann, price);
  await confirm(bob, price);
  const inPublic = JSON.stringify([
    await server.api('GET /catalog'),
    await server.api('GET /places/:id', { params: { id: place.id } }),
    await server.api('GET /prices/:id/history', { params: { id: price.id } }),
  ]);
  for (const name of [ann.id, ann.nickname, bob.id, bob.nickname])
    expect(inPublic).not.toContain(name);

  const suspension = await suspend(curator, ann);
  expect(await rowOf(server)).toBe('stale by curator');
  await undo(curator, suspension);
  expect(await rowOf(server)).toBe('fresh by scouts');
  await bob.api('DELETE /me');
  expect(await rowOf(server)).toBe('stale by curator');
});
