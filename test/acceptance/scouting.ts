import { launch, startAppServer, type App } from '../support/drivers/driver';
import { eventually } from '../support/eventually';
import { PASSWORD } from '../support/fixtures';
import type { TestServer } from '../support/server';
import { fillInRating, savedLists } from '../support/steps';

let server: TestServer;
let place: { id: string };
let path: string;

beforeEach(async () => {
  server = await startAppServer();
  place = await server.addPlace({ name: 'Corner Oven' });
  path = `/places/${place.id}`;
});

async function enterCode(app: App, email: string) {
  await app.sees('Check your e-mail');
  await app.fill('Code', server.mailbox.codeFor(email));
  await app.tap('Verify');
}

test('acceptance 6: a guest who taps Rate gets Sign-in, and after signing up, the form', async () => {
  const app = await launch(server, { path });
  await app.tap('Rate this place');
  await app.sees('Sign in', 'Welcome back');

  await app.tap('Create an account');
  await app.fill('E-mail', 'new@example.com');
  await app.fill('Password', 'password123');
  await app.tap('Create account');
  await app.sees('This password is too common.');
  await app.fill('Password', PASSWORD);
  await app.tap('Create account');
  await enterCode(app, 'new@example.com');

  await app.fill('Nickname', 'Crusty');
  await app.tap('Continue');
  await app.sees('Accept the community rules to continue.');
  await app.tap('I accept the community rules');
  await app.tap('Continue');
  await app.sees('Corner Oven', 'Amount paid');
});

test('acceptance 7: $600 is refused, $18.50 is posted, and the third rating brings the averages', async () => {
  await server.addRating(place);
  await server.addRating(place);
  const app = await launch(server, {
    path,
    member: await server.addMember({ nickname: 'Crusty' }),
  });
  await app.sees('Not enough ratings', '2 ratings');

  await app.tap('Rate this place');
  await fillInRating(app, '600');
  await app.tap('Save rating');
  await app.sees('The amount must be between $0 and $500.');

  await app.fill('Amount paid', '18.50');
  await app.tap('Save rating');
  await app.seesRows('rating', [/Crusty.*Paid \$18\.50/, 'Scout', 'Scout']);
  await app.sees(
    '4.3 Quality 3.7 Value 4.0 Price accuracy 3.0 Fulfillment',
    'typically paid $15.00',
  );
});

test('acceptance 8: editing and then deleting a rating updates the list and the averages', async () => {
  const member = await server.addMember();
  await server.addRating(place);
  await server.addRating(place);
  await server.addRating(place, { quality: 1, comment: 'First thoughts' }, member);
  const app = await launch(server, { path, member });
  await app.sees('First thoughts', '3.0 Quality');

  await app.tap('Edit your rating');
  expect(await app.typedIn('Comment')).toBe('First thoughts');
  await app.fill('Comment', 'Second thoughts');
  await app.tap('Quality: 5 stars');
  await app.tap('Save rating');
  await app.sees('4.3 Quality', 'Second thoughts');

  await app.tap('Edit your rating');
  await app.tap('Delete rating');
  await app.tap('Delete');
  await app.sees('Not enough ratings');
  await app.doesNotSee('thoughts');
});

test('acceptance 9: a blocked scout’s ratings leave the list and the averages', async () => {
  for (let others = 0; others < 3; others++) await server.addRating(place, { quality: 5 });
  await server.addRating(
    place,
    { quality: 1, comment: 'Grumble' },
    await server.addMember({ nickname: 'Grump' }),
  );
  await server.addPrice(place);
  const app = await launch(server, { path, member: await server.addMember() });
  await app.sees('Grumble', '4.0 Quality');

  await app.tap('Options for Grump’s rating');
  await app.tap('Block author');
  await app.tap('Block');
  await app.sees('5.0 Quality');
  await app.doesNotSee('Grumble');
  await app.tap('Back');
  await app.seesRows('price-row', ['★ 5.0']);

  await app.tap('Profile');
  await app.tap('Blocked users');
  await app.tap('Unblock Grump');
  await app.sees('Nobody is blocked');
});

test('acceptance 11: deleting an account signs out, removes its ratings, and starts afresh', async () => {
  const member = await server.addMember({ nickname: 'Leaver' });
  await server.addRating(place, { comment: 'Soon gone' }, member);
  const app = await launch(server, { path: '/profile', member });
  await app.sees('Leaver', 'Soon gone');
  await app.tap('Map');
  await eventually(async () => expect(await savedLists(app)).toHaveLength(1));

  await app.tap('Profile');
  await app.tap('Delete account');
  await app.tap('Delete my account');
  await app.setOffline(true);
  await app.tap('Delete permanently');
  await app.sees('Deletion failed, try again');
  await app.setOffline(false);
  await app.tap('Delete permanently');
  await app.sees('You’re browsing as a guest');
  expect((await server.api('GET /places/:id/ratings', { params: place })).items).toEqual([]);
  expect(await savedLists(app)).toEqual([]);

  await app.tap('Sign in or sign up');
  await app.tap('Sign in with a code');
  await app.fill('E-mail', member.email);
  await app.tap('E-mail me a code');
  await enterCode(app, member.email);
  await app.sees('Choose a nickname');
  expect(await app.typedIn('Nickname')).toBe('');
});
