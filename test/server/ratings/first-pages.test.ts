import { atOnce } from '../../support/requests';
import { startServer } from '../../support/server';
import { block, edit, judge, rate, ratingsSeenBy, remove, report, undo } from './actions';

test('whatever changes a page of ratings on one server shows in the other’s next reply', async () => {
  const one = await startServer({ CONTACT_EMAIL: '' });
  const other = await startServer({ DATABASE_URL: one.databaseUrl });
  const [place, curator] = [await one.addPlace(), await one.addCurator()];
  const [author, ...reporters] = await atOnce(4, () => one.addMember());
  const expectItems = async (...items: object[]) =>
    expect((await ratingsSeenBy(other, place)).items).toMatchObject(items);
  await expectItems();

  const rating = await rate(author, place, { comment: 'Good' });
  await expectItems({ comment: 'Good' });
  await edit(author, rating, { comment: 'Great' });
  await expectItems({ comment: 'Great' });
  await author.api('PUT /me/nickname', { body: { nickname: 'Crust Fan', acceptsRules: true } });
  await expectItems({ nickname: 'Crust Fan', isPending: false });

  await Promise.all(reporters.map((reporter) => report(reporter, rating)));
  await expectItems({ isPending: true });
  const dismissal = await judge(curator, rating, 'dismiss');
  await expectItems({ isPending: false });
  await undo(curator, dismissal);
  await expectItems({ isPending: true });
  await reporters[0].api('DELETE /me');
  await expectItems({ isPending: false });

  const hiding = await judge(curator, rating, 'hide');
  await expectItems();
  await undo(curator, hiding);
  await expectItems(rating);
  await remove(author, rating);
  await expectItems();

  await one.db.updateTable('places').set({ active: false }).execute();
  await expect(ratingsSeenBy(other, place)).rejects.toMatchObject({ status: 404 });
});

test('a page that a block or report has changed is its viewer’s alone', async () => {
  const server = await startServer();
  const place = await server.addPlace();
  const [author, blocker, reporter, neighbour] = await atOnce(4, () => server.addMember());
  await report(reporter, await rate(author, place));
  await block(blocker, author);
  const usual = [{ reportedByViewer: false }];

  for (const [viewer, items] of [
    [server, usual],
    [blocker, []],
    [neighbour, usual],
    [reporter, [{ reportedByViewer: true }]],
    [server, usual],
  ] as const) {
    expect((await ratingsSeenBy(viewer, place)).items).toMatchObject(items);
  }
});
