import { launch, startAppServer } from '../support/drivers/driver';
import { daysAgo, PASSWORD } from '../support/fixtures';
import { fillInRating, savedLists } from '../support/steps';

let server, place, path;

beforeEach(async () => {
  server = await startAppServer();
  place = await server.addPlace({ name: 'Corner Oven' });
  path = `/places/${place.id}`;
});

test('a session that expires loses no half-written rating', async () => {
  const member = await server.addMember({ password: PASSWORD });
  const app = await launch(server, { path: `${path}/rate`, member });
  await fillInRating(app, '$12');
  await app.fill('Comment', 'Took me ages to write');

  await server.db.deleteFrom('sessions').execute();
  await app.tap('Save rating');
  await app.sees('Your session has ended.');
  expect(await savedLists(app)).toEqual([]);
  await app.fill('E-mail', member.email);
  await app.fill('Password', PASSWORD);
  await app.setOffline(true);
  await app.tap('Sign in');
  await app.sees('Sign-in unavailable, browse as guest');
  await app.setOffline(false);
  await app.tap('Sign in');

  expect(await app.typedIn('Comment')).toBe('Took me ages to write');
  await app.tap('Save rating');
  await app.seesRows('rating', [/Paid \$12\.00.*Took me ages to write/]);
});

test('a failed save keeps the form, and leaving it asks first', async () => {
  const app = await launch(server, { path: `${path}/rate`, member: await server.addMember() });
  await fillInRating(app, '9');
  await server.pool.query('alter table ratings add constraint broken check (false)');
  await app.tap('Save rating');
  await app.sees("Couldn't save, try again");

  await app.tap('Back');
  await app.sees('Discard your changes?');
  await app.tap('Cancel');
  expect(await app.typedIn('Amount paid')).toBe('9');
  await app.tap('Back');
  await app.tap('Discard');
  await app.sees('Community ratings');
});

test('a guest’s filters mask rude words and hide pending ratings, and change no average', async () => {
  await server.addRating(place, { comment: 'The shiitake was shit' });
  await server.addRating(place);
  const reported = await server.addRating(place, { quality: 1, comment: 'Buy my stuff' });
  for (let reports = 0; reports < 3; reports++) {
    const { api } = await server.addMember();
    await api('PUT /ratings/:id/report', { params: reported, body: { reason: 'spam', note: '' } });
  }
  const app = await launch(server, { path });
  await app.sees('The shiitake was ****', 'Pending review', 'Buy my stuff', '3.0 Quality');

  await app.tap('Back');
  await app.tap('Profile');
  await app.tap(/Hide flagged words/);
  await app.tap(/Hide pending ratings/);
  await app.tap('Map');
  await app.tap('Corner Oven, Restaurant');
  await app.sees('The shiitake was shit', '3.0 Quality');
  await app.doesNotSee('Buy my stuff');
});

test('a sign-in screen that could not be fetched says so, and comes with the connection', async () => {
  const app = await launch(server, { path: '/profile' });
  await app.setOffline(true);
  await app.tap('Sign in or sign up');
  await app.sees('Sign-in unavailable, browse as guest');
  await app.setOffline(false);
  await app.sees('Welcome back');
});

test('a scout has no way into the console', async () => {
  const app = await launch(server, {
    path: '/curator',
    member: await server.addMember({ nickname: 'Plain' }),
  });
  await app.sees('Not allowed');
  await app.tap('Back');
  await app.tap('Profile');
  await app.sees('Plain');
  await app.doesNotSee('Curator console');
});

test('a second scout’s confirmation refreshes a price, and a curator accepts a change in one tap', async () => {
  const price = await server.addPrice(place, { refreshedAt: daysAgo(20) });
  const first = await server.addMember();
  await first.api('POST /price-checks', {
    body: { kind: 'still_right', priceId: price.id, seenCents: 1_200 },
  });

  const member = await server.addMember({ password: PASSWORD });
  const scout = await launch(server, { path: `/prices/${price.id}` });
  await scout.sees('Aging');
  await scout.tap('Still right');
  await scout.fill('E-mail', member.email);
  await scout.fill('Password', PASSWORD);
  await scout.tap('Sign in');
  await scout.sees('Fresh · Public menu · scouts confirmed just now');
  await scout.tap('Price changed');
  await scout.fill('Price now', '13');
  await scout.tap('Send to a curator');
  await scout.sees('Is this price right?', '$12.00');

  const curator = await launch(server, {
    path: '/curator/checks',
    member: await server.addCurator(),
  });
  await curator.tap('Accept');
  await curator.sees('Nothing is waiting');

  const later = await launch(server, { path: '/profile/checks', member });
  await later.sees(/Changed from \$12\.00 to \$13\.00.*Accepted by a curator/);
  const guest = await launch(server, { path: `/prices/${price.id}` });
  await guest.sees('$12.00 Recent low', '+$1.00 Last move');
});
