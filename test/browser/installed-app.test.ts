import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterTest } from '../support/clean-up';
import { openInBrowser } from '../support/drivers/browser';
import { startAppServer } from '../support/drivers/driver';
import { eventually } from '../support/eventually';
import { startServer } from '../support/server';

async function openSaved(server, options = {}) {
  const app = await openInBrowser(server, options);
  await eventually(async () => expect(await app.stored()).toHaveProperty('catalog'));
  return app;
}

test('with the server gone, a place’s address and the map still load', async () => {
  const server = await startAppServer();
  const place = await server.addPlace();
  await server.addPrice(place);
  const app = await openSaved(server, { isInstalled: true });
  await app.setOffline(false);

  const cached = await app.page.evaluate(async () =>
    (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => url).join(),
  );
  expect(cached).toContain('manifest.json');
  expect(cached).not.toContain('member-screens');
  const session = await app.context.newCDPSession(app.page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await server.stop();
  await app.page.goto(`/places/${place.id}`);
  await app.sees('Offline – showing prices saved at', '$12.00');
  await app.tap('Back');
  await app.tap('Map');
  await app.sees('Reston');
});

test('a new release takes over by itself', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'pizza-web-'));
  afterTest(() => rm(folder, { recursive: true }));
  await cp('dist/web', folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const app = await openSaved(await startServer({}, folder), { isInstalled: true });
  await app.setOffline(false);

  const rewrite = async (name, from, to) =>
    writeFile(
      path.join(folder, name),
      (await readFile(path.join(folder, name), 'utf8')).replace(from, to),
    );
  await rewrite('index.html', '<body>', '<body data-release="next">');
  await rewrite('service-worker.js', /(?<=url:"index.html",revision:")\w+/, 'next');
  await app.relaunch();
  await eventually(async () =>
    expect(await app.page.locator('body').getAttribute('data-release')).toBe('next'),
  );
});

test('offline, a deal goes at midnight county time, and labels keep aging', async () => {
  const server = await startAppServer();
  const place = await server.addPlace();
  await server.addPrice(place, { itemName: 'Regular', refreshedAt: '2099-03-03T04:00:30Z' });
  await server.addPrice(place, {
    itemName: 'Special',
    priceCents: 500,
    deal: { endsOn: '2099-03-10' },
  });
  const app = await openSaved(server, { isInstalled: true, timezoneId: 'Asia/Tokyo' });

  await app.setOffline(true);
  await app.page.clock.install({ time: new Date('2099-03-10T23:58:00-04:00') });
  await app.relaunch();
  await app.seesRows('price-row', ['Ends Mar 10, 2099', /Regular.*Fresh/]);
  await app.page.clock.fastForward('03:00');
  await app.seesRows('price-row', [/Regular.*Aging/]);
});

test('a damaged or outdated cache is fetched again, and settings and favorites survive', async () => {
  const server = await startAppServer();
  const place = await server.addPlace();
  await server.addPrice(place);
  await server.addPrice(await server.addPlace({ type: 'grocery' }));
  const app = await openSaved(server, { path: `/places/${place.id}` });
  await app.tap('Favorite Test Pizzeria');
  await app.tap('Back');
  await app.tap('Restaurants');

  const { catalog } = await app.stored();
  const relaunchWith = async (damaged) => {
    await app.page.evaluate((text) => localStorage.setItem('catalog', text), damaged);
    await app.relaunch();
  };
  for (const damaged of [
    catalog.slice(0, 200),
    catalog.replace('1200,', ''),
    catalog.replaceAll('"Test Pizzeria"', 'null'),
    catalog.replaceAll('"format":1', '"format":0').replace('Cheese', 'Wrong'),
  ]) {
    await relaunchWith(damaged);
    await app.seesRows('price-row', [/Cheese.*\$12\.00/]);
  }

  // Damage that only shows once a screen draws it.
  await relaunchWith(catalog.replaceAll('"Cheese"', 'null'));
  await app.tap('Back to prices');
  await app.seesRows('price-row', ['Test Pizzeria']);
  await app.tap('Favorites');
  await app.seesRows('place-row', ['Test Pizzeria']);
});
