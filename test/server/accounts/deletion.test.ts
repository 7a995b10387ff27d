import { eventually } from '../../support/eventually';
import { priceFields, ratingFields } from '../../support/fixtures';
import { statusOf } from '../../support/requests';
import { startServer, type TestServer } from '../../support/server';
import { block, judge, report, suspend, undo } from '../ratings/actions';
import { dumpOf } from './dump';
import { askForCode, isSignedIn, signInByCode } from './sign-in';

/** A curator who has written, and been written about, in every way that there is. */
async function addBusyCurator(server: TestServer) {
  const [curator, scout] = [await server.addCurator(), await server.addMember()];
  const { api, email } = curator;
  const place = await server.addPlace();
  const params = { id: place.id };
  const theirs = await server.addRating(place, {}, scout);

  await api('PUT /me/nickname', { body: { nickname: 'Leaving Soon', acceptsRules: true } });
  await askForCode(server, { purpose: 'sign_in', email });
  const own = await api('POST /places/:id/ratings', {
    params,
    body: ratingFields({ comment: 'Leaving a comment' }),
  });
  await report(curator, theirs, 'Leaving a note');
  await report(scout, own, 'About Leaving Soon');
  await block(curator, scout);
  await block(scout, curator);
  await undo(curator, await judge(curator, own, 'hide'));
  await judge(curator, own, 'dismiss');
  await undo(curator, await suspend(curator, scout));

  const price = await api('POST /curator/places/:id/prices', { params, body: priceFields() });
  await api('POST /price-checks', {
    body: { kind: 'still_right', priceId: price.id, seenCents: 1_200 },
  });
  await api('POST /price-checks', {
    body: { kind: 'new_place', name: 'Leaving a tip', type: 'grocery', address: '1 Elm St' },
  });
  await api('POST /curator/imports', {
    query: { kind: 'prices', fileName: 'prices.csv' },
    file: new TextEncoder().encode('item,category,price\n'),
  });
  return { ...curator, params };
}

test('after deletion no table mentions the member, while their prices and log entries stay', async () => {
  const server = await startServer();
  const { api, id, email, params } = await addBusyCurator(server);
  const emailHash = server.hash('email', email);
  const throttleKeys = [id, emailHash].map((subject) => server.hash('throttle', subject));
  const traces = [id, emailHash, ...throttleKeys, 'Leaving'];
  const tracesIn = (dump: string) => traces.filter((trace) => dump.includes(trace));
  expect(tracesIn(await dumpOf(server))).toEqual(traces);

  await api('DELETE /me');

  expect(tracesIn(await dumpOf(server))).toEqual([]);
  expect(await isSignedIn(api)).toBe(false);
  expect((await server.api('GET /places/:id', { params })).prices).toHaveLength(1);
  expect((await server.api('GET /places/:id/ratings', { params, query: {} })).summary.count).toBe(
    1,
  );
  const log = await (await server.addCurator()).api('GET /curator/moderation-log', { query: {} });
  expect(log.items).toMatchObject([
    { action: 'suspend', curator: null, undoneBy: null, member: expect.any(String) },
    { action: 'dismiss', curator: null, member: null, comment: null },
    { action: 'hide', curator: null, member: null, comment: null, undoneBy: null },
  ]);
  const { member } = await signInByCode(server, { purpose: 'sign_in', email });
  expect(member).toMatchObject({ nickname: null, isCurator: false });
});

test('a failure midway through deletion leaves everything, and the member signed in', async () => {
  const server = await startServer();
  const { api } = await addBusyCurator(server);
  await server.pool.query(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'Disk fault'; end $$;
    create trigger fail after delete on price_checks execute function fail()`);
  const before = await dumpOf(server);

  expect(await statusOf(api('DELETE /me'))).toBe(500);

  await eventually(() => expect(server.log.join()).toContain('Disk fault'));
  expect(await dumpOf(server)).toBe(before);
  expect(await isSignedIn(api)).toBe(true);
});
