import { ratingFields } from '../../support/fixtures';
import { atOnce, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { edit, rate, ratingsSeenBy, remove } from './actions';

async function scoutAtPlace(time: string | number = Date.now()) {
  const server = await startServer();
  server.setTime(time);
  return { server, scout: await server.addMember(), place: await server.addPlace() };
}

test('twenty identical ratings at once leave one, which shows only a nickname and an id', async () => {
  const { server, scout, place } = await scoutAtPlace();
  const fields = ratingFields({ comment: 'Crisp crust' });

  const replies = await atOnce(20, () => rate(scout, place, fields));

  const { id } = replies[0];
  expect(replies).toEqual(Array(20).fill({ id }));
  expect((await ratingsSeenBy(server, place)).items).toEqual([
    {
      ...fields,
      id,
      placeId: place.id,
      authorId: scout.id,
      nickname: scout.nickname,
      isPending: false,
      reportedByViewer: false,
    },
  ]);
});

test('a scout has one rating of a place for each visit date, to edit or delete', async () => {
  const { scout, place } = await scoutAtPlace('2027-03-10T12:00:00-05:00');
  const monday = await rate(scout, place, { visitDate: '2027-03-08' });
  const tuesday = await rate(scout, place, { visitDate: '2027-03-09' });
  const second = { visitDate: '2027-03-08', comment: 'On second thought' };
  const taken = { status: 409, fields: { visitDate: expect.stringContaining('already rated') } };

  await expect(rate(scout, place, second)).rejects.toMatchObject(taken);
  await expect(edit(scout, tuesday, second)).rejects.toMatchObject(taken);
  await remove(scout, monday);
  await edit(scout, tuesday, second);

  const { items } = await scout.api('GET /me/ratings', { query: {} });
  expect(items).toMatchObject([{ id: tuesday.id, ...second }]);
});

test("at 11:30 pm the visit date is the county's, though the server's day has turned", async () => {
  const { server, scout, place } = await scoutAtPlace('2027-03-10T23:30:00-05:00');
  const rateFor = (visitDate: string) => statusOf(rate(scout, place, { visitDate }));

  expect(server.now().getDate()).toBe(11);
  expect(await rateFor('2027-03-10')).toBe('ok');
  expect(await rateFor('2027-03-11')).toBe(400);
  expect(await rateFor('2026-03-10')).toBe('ok');
  expect(await rateFor('2026-03-09')).toBe(400);
});

test('a rating stays editable once its visit is a year old, but cannot move to such a date', async () => {
  const { server, scout, place } = await scoutAtPlace();
  const rating = await server.addRating(place, { visitDate: '2024-05-01' }, scout);

  expect(await statusOf(edit(scout, rating, { visitDate: '2024-05-01', quality: 1 }))).toBe('ok');
  await expect(edit(scout, rating, { visitDate: '2024-05-02' })).rejects.toThrow('past year');
});

test('a deactivated place neither takes ratings nor shows them', async () => {
  const { server, scout } = await scoutAtPlace();
  const closed = await server.addPlace({ active: false });
  await atOnce(3, () => server.addRating(closed));

  expect(await statusOf(rate(scout, closed))).toBe(404);
  expect(await statusOf(ratingsSeenBy(server, closed))).toBe(404);
  expect(await server.api('GET /quality-averages')).toEqual({});
});
