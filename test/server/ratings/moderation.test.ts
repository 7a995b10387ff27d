import { atOnce, overtaken, statusOf } from '../../support/requests';
import { startServer } from '../../support/server';
import { edit, judge, rate, ratingsSeenBy, remove, report, suspend, undo } from './actions';

async function reportedRating() {
  const server = await startServer({ CONTACT_EMAIL: '' });
  const [curator, colleague] = await atOnce(2, () => server.addCurator());
  const [author, ...reporters] = await atOnce(4, () => server.addMember());
  const place = await server.addPlace({ name: 'Vesuvio' });
  const rating = await server.addRating(place, { comment: 'Buy watches' }, author);
  await Promise.all(reporters.map((reporter) => report(reporter, rating)));
  const queue = () => curator.api('GET /curator/reports');
  const log = async () => (await curator.api('GET /curator/moderation-log', { query: {} })).items;
  return { server, curator, colleague, author, reporters, place, rating, queue, log };
}

test('a hidden rating is gone for everyone, even once edited, and its author is told', async () => {
  const { server, curator, author, place, rating, queue } = await reportedRating();

  await judge(curator, rating, 'hide');
  await edit(author, rating, { comment: 'Sorry' });

  for (const viewer of [server, author, curator]) {
    expect(await ratingsSeenBy(viewer, place)).toMatchObject({ items: [], summary: { count: 0 } });
  }
  expect(await queue()).toEqual([]);
  const own = await author.api('GET /me/ratings', { query: {} });
  expect(own.items).toMatchObject([{ comment: 'Sorry', isHidden: true }]);
});

test('dismissing closes the reports, which the same scouts cannot file again', async () => {
  const { server, curator, reporters, place, rating, queue } = await reportedRating();

  const dismissal = await judge(curator, rating, 'dismiss');
  await report(reporters[0], rating);

  expect(await queue()).toEqual([]);
  expect((await ratingsSeenBy(server, place)).items).toMatchObject([{ isPending: false }]);
  await undo(curator, dismissal);
  expect(await queue()).toMatchObject([{ isPending: true }]);
});

test('undo restores a rating with its reports, is logged, and never undoes a later action', async () => {
  const { curator, colleague, author, rating, queue, log } = await reportedRating();
  const first = await judge(curator, rating, 'hide');

  await undo(colleague, first);
  expect(await queue()).toMatchObject([{ id: rating.id, isPending: true }]);
  await judge(curator, rating, 'hide');
  await undo(colleague, first);

  expect(await queue()).toEqual([]);
  const entry = {
    action: 'hide',
    curator: curator.nickname,
    member: author.nickname,
    placeName: 'Vesuvio',
    comment: 'Buy watches',
  };
  expect(await log()).toMatchObject([
    { ...entry, undoneAt: null, undoneBy: null },
    { ...entry, undoneAt: expect.any(String), undoneBy: colleague.nickname },
  ]);
});

test('a repeated verdict is logged once, and a late dismissal is refused', async () => {
  const { curator, colleague, rating, log } = await reportedRating();

  const replies = await atOnce(5, () => judge(curator, rating, 'hide', true));

  await expect(judge(colleague, rating, 'dismiss')).rejects.toThrow('Another curator');
  expect(replies).toEqual(Array(5).fill(replies[0]));
  expect(await log()).toMatchObject([{ id: replies[0].logId }]);
});

test('a hide that answers dismissed reports is refused, though a deliberate one is not', async () => {
  const { server, curator, colleague, place, rating } = await reportedRating();
  await judge(colleague, rating, 'dismiss');

  await expect(judge(curator, rating, 'hide', true)).rejects.toThrow('Another curator');
  expect((await ratingsSeenBy(server, place)).items).toHaveLength(1);

  const hiding = await judge(curator, rating, 'hide');
  expect((await ratingsSeenBy(server, place)).items).toEqual([]);
  expect(await judge(curator, rating, 'hide', true)).toEqual(hiding);
});

test("an author's deletions never deadlock with a curator's actions", async () => {
  const { server, curator, author, place, rating } = await reportedRating();
  const race = (...calls: (() => Promise<unknown>)[]) =>
    overtaken(
      server,
      (trx) => trx.selectFrom('ratings').select('id').forUpdate().execute(),
      ...calls,
    );
  const hiding = await judge(curator, rating, 'hide');

  const withUndo = await race(
    () => remove(author, rating),
    () => undo(curator, hiding),
  );
  const another = await rate(author, place);
  const withVerdict = await race(
    () => judge(curator, another, 'hide'),
    () => author.api('DELETE /me'),
  );

  expect([...withUndo, ...withVerdict]).toEqual(['ok', 'ok', 'ok', 'ok']);
});

test('a suspension stops a scout posting until it is undone, and cannot touch a curator', async () => {
  const { curator, colleague, reporters, place, log } = await reportedRating();
  const [scout] = reporters;

  const [suspension, repeat] = await atOnce(2, () => suspend(curator, scout));

  expect(repeat).toEqual(suspension);
  await expect(rate(scout, place)).rejects.toMatchObject({ status: 403, message: 'Not allowed' });
  await expect(suspend(curator, colleague)).rejects.toThrow('Revoke the role first');
  await undo(curator, suspension);
  expect(await statusOf(rate(scout, place))).toBe('ok');
  expect(await log()).toMatchObject([{ action: 'suspend', member: scout.nickname }]);
});
