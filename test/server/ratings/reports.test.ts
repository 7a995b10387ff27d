import { MINUTE_MS } from '@pizza/core/county/time';
import type { Mail } from '@pizza/server/mail/mailer';
import { sendPendingNotices } from '@pizza/server/moderation/pending-notices';
import { LOCAL_SETTINGS } from '../../../dev/production-server';
import { eventually } from '../../support/eventually';
import { atOnce } from '../../support/requests';
import { startServer } from '../../support/server';
import { edit, judge, ratingsSeenBy, report } from './actions';

test('twenty identical reports at once leave one, which only its reporter is told of', async () => {
  const server = await startServer();
  const place = await server.addPlace();
  const [author, reporter] = await atOnce(2, () => server.addMember());
  const rating = await server.addRating(place, {}, author);

  await atOnce(20, () => report(reporter, rating));

  await expect(report(author, rating)).rejects.toThrow('your own rating');
  expect(await server.db.selectFrom('reports').selectAll().execute()).toHaveLength(1);
  expect((await ratingsSeenBy(reporter, place)).items).toMatchObject([{ reportedByViewer: true }]);
  expect((await ratingsSeenBy(author, place)).items).toMatchObject([{ reportedByViewer: false }]);
});

test('the third report makes a rating pending, puts it first in the queue and sends one mail', async () => {
  const server = await startServer();
  const [author, curator] = [await server.addMember(), await server.addCurator()];
  const place = await server.addPlace({ name: 'Vesuvio' });
  const older = await server.addRating(place);
  const rating = await server.addRating(place, { comment: 'Buy watches' }, author);
  const newest = async () => (await ratingsSeenBy(server, place)).items[0];
  await report(author, older);
  await atOnce(2, async () => report(await server.addMember(), rating));
  expect(await newest()).toMatchObject({ isPending: false });

  await atOnce(3, async () => report(await server.addMember(), rating));
  await edit(author, rating, { comment: 'Buy watches, please' });

  expect(await newest()).toMatchObject({ id: rating.id, isPending: true });
  expect(await curator.api('GET /curator/reports')).toMatchObject([
    { id: rating.id, isPending: true, reports: Array(5).fill({ reason: 'spam' }) },
    { id: older.id, isPending: false },
  ]);
  await eventually(async () =>
    expect(await server.db.selectFrom('pendingNotices').selectAll().execute()).toEqual([]),
  );
  expect(server.mailbox.messages).toEqual([
    { to: 'curators@example.com', raw: expect.stringContaining('Vesuvio') },
  ]);
  expect(server.mailbox.messages[0].raw).not.toContain('watches');
});

test('a mail that failed is sent once, later, unless a curator has acted meanwhile', async () => {
  const server = await startServer();
  await server.mailbox.close();
  const waiting = await server.addRating(await server.addPlace({ name: 'Vesuvio' }));
  const judged = await server.addRating(await server.addPlace({ name: 'Etna' }));
  for (const rating of [waiting, judged]) {
    server.log.length = 0;
    await atOnce(3, async () => report(await server.addMember(), rating));
    await eventually(() => expect(server.log.join()).toContain('Could not mail a notice'));
  }
  await judge(await server.addCurator(), judged, 'dismiss');
  const sent: Mail[] = [];
  const mailer = { send: async (mail: Mail) => void sent.push(mail) };
  const retry = () => sendPendingNotices({ ...server, mailer, settings: LOCAL_SETTINGS });

  await retry();
  expect(sent).toEqual([]);
  server.setTime(Date.now() + 5 * MINUTE_MS);
  await atOnce(3, retry);
  server.setTime(Date.now() + 60 * MINUTE_MS);
  await retry();

  expect(sent).toMatchObject([{ text: expect.stringContaining('Vesuvio') }]);
});
