import { createServer } from 'node:http';
import { listenOnLoopback } from '../../dev/ports';
import { afterTest } from '../support/clean-up';
import { DESK, openInBrowser, PHONE } from '../support/drivers/browser';
import { startAppServer } from '../support/drivers/driver';
import { eventually } from '../support/eventually';
import { addPizzeriaAndGrocery, LORTON, RESTON, VIENNA } from '../support/steps';

test('a phone shows at least five prices, and the list keeps its place on Back', async () => {
  const server = await startAppServer();
  const place = await server.addPlace();
  for (let number = 1; number <= 150; number++)
    await server.addPrice(place, { itemName: `Pizza ${number}`, priceCents: 500 + number });
  const { page, sees, fill, texts } = await openInBrowser(server);
  const row = (number) =>
    page.getByTestId('price-row').filter({ hasText: `Pizza ${number} `, visible: true });

  const fifth = await row(5).boundingBox();
  expect(fifth.y + fifth.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);

  // The rows below the view follow a search too.
  await fill('Search pizzas or places', '7');
  await eventually(async () => {
    const numbers = (await texts('price-row')).map((text) => Number(/\d+/.exec(text)));
    expect(numbers.slice(0, 12)).toEqual([7, 17, 27, 37, 47, 57, 67, 70, 71, 72, 73, 74]);
  });
  await fill('Search pizzas or places', '');

  await eventually(async () => {
    await page
      .getByTestId('price-list')
      .evaluate((list, step) => (list.scrollTop += step), PHONE.height / 2);
    expect(await row(100).count()).toBe(1);
  });
  await row(100).scrollIntoViewIfNeeded();
  const before = await row(100).boundingBox();
  await row(100).click();
  await sees('Your pick');
  await page.goBack();
  await page.waitForTimeout(500);
  expect(await row(100).boundingBox()).toEqual(before);
});

test('the order button opens only a web link, outside the app', async () => {
  const server = await startAppServer();
  const sound = await server.addPlace({ orderUrl: `${server.url}/healthz` });
  const app = await openInBrowser(server, { path: `/places/${sound.id}` });
  const [opened] = await Promise.all([
    app.context.waitForEvent('page'),
    app.tap('Order / View on provider site'),
  ]);
  await eventually(() => expect(opened.url()).toBe(sound.orderUrl));

  const unsound = await server.addPlace({ name: 'Bad Link', orderUrl: 'javascript:alert(1)' });
  await app.page.goto(`/places/${unsound.id}`);
  await app.sees('Bad Link', 'Directions');
  await app.doesNotSee('provider site');
});

test('a plan’s link reproduces it, and the device’s location is in no link, request or store', async () => {
  const server = await startAppServer();
  await server.addPrice(await server.addPlace());
  const app = await openInBrowser(server, {
    location: { lat: 38.91234, lng: -77.25678 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  const requests = [];
  app.page.on('request', (request) => requests.push(request.url(), request.postData()));
  await app.relaunch();
  await app.tap('Plan');
  await app.tap('12 people');
  await app.tap('More children');
  await app.sees('0.9 mi', '5 × Cheese');
  await app.tap('Share');
  await app.sees('Link copied');

  const link = await app.page.evaluate(() => navigator.clipboard.readText());
  expect(JSON.stringify([link, requests, await app.stored()])).not.toMatch(/38\.91|77\.25/);
  await (await openInBrowser(server, { path: link })).sees('Cheapest for 13 people', '5 × Cheese');
});

test('the keyboard alone filters, sorts, opens a place and comes back', async () => {
  const server = await startAppServer();
  await server.addPrice(await server.addPlace());
  await server.addPrice(await server.addPlace({ name: 'Acme', type: 'grocery' }));
  const app = await openInBrowser(server, { viewport: DESK });
  async function tabToAndPress(name, key) {
    const target = host.control(app.page, name);
    await target.waitFor();
    for (let tabs = 0; (await target.and(app.page.locator(':focus')).count()) === 0; tabs++) {
      expect(tabs).toBeLessThan(30);
      await app.page.keyboard.press('Tab');
    }
    await app.page.keyboard.press(key);
  }

  await tabToAndPress('Grocery', 'Space');
  await app.seesRows('price-row', ['Acme']);
  await tabToAndPress('Sort by: Price', 'Enter');
  await tabToAndPress('Best value', 'Space');
  await tabToAndPress('Acme, Grocery', 'Enter');
  await app.sees('Community ratings');
  await tabToAndPress('Back', 'Enter');
  await app.sees('Best value');
  await eventually(async () =>
    expect(await app.page.locator(':focus').getAttribute('title')).toBe('Acme, Grocery'),
  );
});

test('map tiles are asked for with a Referer, and credited', async () => {
  const referers = [];
  const tiles = createServer((request, response) => {
    referers.push(request.headers.referer);
    response.writeHead(404, { connection: 'close' }).end();
  });
  afterTest(() => tiles.close());
  const server = await startAppServer({
    MAP_TILE_URL: `http://127.0.0.1:${await listenOnLoopback(tiles)}/{z}/{x}/{y}.png`,
  });
  const app = await openInBrowser(server, { path: '/map' });
  await app.sees('© OpenStreetMap contributors', 'Reston');
  await eventually(() => expect(referers).toContain(`${server.url}/`));
});

test('a chain’s equal prices fold into the nearest branch, within a chosen ZIP code and radius', async () => {
  const server = await startAppServer();
  for (const [town, point, priceCents] of [
    ['Lorton', LORTON, 999],
    ['Vienna', VIENNA, 999],
    ['Reston', RESTON, 1_099],
  ] as const) {
    const branch = await server.addPlace({
      name: 'Dough Co',
      chainName: 'Dough Co',
      address: `1 Main St, ${town}`,
      ...point,
    });
    await server.addPrice(branch, { priceCents });
  }
  const app = await openInBrowser(server);
  await app.seesRows('price-row', [/Dough Co · 2 branches.*\$9\.99/, /\$10\.99/]);

  await app.tap('Set location');
  await app.fill('ZIP code or town', '22180');
  await app.tap(/22180/);
  await app.tap(/0\.4 mi · \+1 more/);
  await app.seesRows('place-row', ['Vienna', 'Lorton']);

  await app.tap('Location: 22180');
  await app.tap('3 mi');
  await app.tap('Close');
  await app.seesRows('price-row', [/Dough Co · 0\.4 mi Fresh/]);
});

test('with location allowed, the map lists places by distance', async () => {
  const server = await startAppServer();
  await addPizzeriaAndGrocery(server);
  const app = await openInBrowser(server, { path: '/map', location: VIENNA });
  await app.seesRows('place-row', [/Zesty Pies 0\.0 mi/, /Acme Market 14\.0 mi/]);
});

test('a favorite that has dropped in price is announced on opening the app', async () => {
  const server = await startAppServer();
  const { grocery } = await addPizzeriaAndGrocery(server);
  const app = await openInBrowser(server, { path: `/places/${grocery.id}` });
  await app.tap('Favorite Acme Market');
  await eventually(async () => expect((await app.stored()).preferences).toContain('499'));
  await server.db.updateTable('priceEntries').set({ priceCents: 399 }).execute();

  await app.relaunch();
  await app.sees('1 favorite dropped in price');
  await app.tap('See which');
  await app.sees('Down $1.00 from $4.99');
  await app.tap('Got it');
  await app.doesNotSee('Dropped in price');
});
