import { launch, startAppServer } from '../support/drivers/driver';
import type { TestServer } from '../support/server';

let server: TestServer;
beforeEach(async () => {
  server = await startAppServer();
});

test('acceptance 2: a guest sees a curator’s new grocery and frozen pizza at $6.99, Fresh', async () => {
  const curator = await launch(server, { path: '/profile', member: await server.addCurator() });
  await curator.tap('Curator console');
  await curator.tap(/^Places/);
  await curator.tap('Add a place');
  await curator.fill('Name', 'Town Market');
  await curator.tap('Grocery');
  await curator.fill('Address', '127 Center St S, Vienna');
  await curator.fill('Latitude', '40.7');
  await curator.tap('Save place');
  await curator.sees('Outside the county');
  await curator.tap('Look up address');
  await curator.doesNotSee('Outside the county');
  await curator.tap('Save place');

  await curator.tap('Add a price');
  await curator.fill('Item', 'Boxed Pepperoni');
  await curator.fill('Size', '22 oz');
  await curator.fill('Price', '6.99');
  await curator.tap('Frozen');
  await curator.sees('Read as: 22 oz · Pepperoni');
  await curator.tap('Save price');
  await curator.sees('Price saved.');

  const guest = await launch(server);
  await guest.seesRows('price-row', [
    /Boxed Pepperoni 22 oz Town Market Fresh · Store shelf · refreshed just now \$6\.99/,
  ]);
});

test('acceptance 10: three reports put a rating in the queue, and Hide removes it for everyone', async () => {
  const place = await server.addPlace();
  const path = `/places/${place.id}`;
  const author = await server.addMember({ nickname: 'Spammer' });
  await server.addRating(place, { comment: 'Visit my site' }, author);

  for (const reason of ['Spam', 'Offensive', 'False price']) {
    const scout = await launch(server, { path, member: await server.addMember() });
    await scout.sees('Visit my site');
    await scout.tap('Options for Spammer’s rating');
    await scout.tap('Report');
    await scout.tap(reason);
    await scout.tap('Send report');
    await scout.sees('A curator will look at it.');
  }

  const curator = await launch(server, {
    path: '/curator/reports',
    member: await server.addCurator(),
  });
  await curator.seesRows('rating', [/Pending review.*Visit my site Spam Offensive False price/]);
  await curator.tap('Dismiss');
  await curator.sees('No open reports');
  await curator.tap('Undo');
  await curator.tap('Hide');
  await curator.sees('Rating hidden.', 'No open reports');

  const guest = await launch(server, { path });
  await guest.sees('0 ratings');
  await guest.doesNotSee('Visit my site');
  const hidden = await launch(server, { path: '/profile', member: author });
  await hidden.sees('A curator hid this rating.');
});
