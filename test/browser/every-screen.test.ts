import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { ROUTES, TAB_PATHS } from '../../app/src/navigation/routes';
import { DESK, openInBrowser, PHONE } from '../support/drivers/browser';
import { startAppServer } from '../support/drivers/driver';
import { daysAgo } from '../support/fixtures';

const MARKUP = '<img src=x id=injected>';

/** Something for every screen to show, with markup in every field that takes text. */
async function furnish(server) {
  const place = await server.addPlace({
    name: MARKUP,
    address: MARKUP,
    chainName: MARKUP,
    phone: MARKUP,
    orderUrl: 'https://example.com/<b>',
    osmId: 'node/1',
  });
  await server.addPlace({ chainName: MARKUP, type: 'grocery', lat: 38.75 });
  const price = await server.addPrice(place, {
    itemName: MARKUP,
    sizeLabel: MARKUP,
    areaSqIn: 150,
    sourceNote: MARKUP,
    deal: { code: MARKUP },
    refreshedAt: daysAgo(9),
  });
  await server.db
    .updateTable('priceEntries')
    .set({ priceCents: 999, refreshedAt: daysAgo(0) })
    .execute();
  await server.addPrice(place, {
    itemName: 'Aging',
    refreshedAt: daysAgo(20),
    deal: { membership: MARKUP },
  });
  await server.addPrice(place, {
    itemName: 'Stale',
    refreshedAt: daysAgo(40),
    deal: { only: 'carryout' },
  });

  const [curator, scout, pest] = [
    await server.addCurator(),
    await server.addMember(),
    await server.addMember(),
  ];
  const rating = await server.addRating(place, { comment: MARKUP }, curator);
  await server.addRating(place, {}, scout);
  await server.addRating(place);
  await curator.api('PUT /curator/ratings/:id/verdict', {
    params: await server.addRating(place, { comment: MARKUP }, pest),
    body: { verdict: 'hide' },
  });
  await curator.api('PUT /me/blocks/:id', { params: pest });
  await curator.api('PUT /curator/places/:id/size-names', {
    params: place,
    body: { name: MARKUP, diameterIn: 14, scope: 'place' },
  });
  await curator.api('POST /price-checks', {
    body: { kind: 'new_place', name: MARKUP, address: 'Elsewhere', type: 'grocery' },
  });
  await scout.api('POST /price-checks', {
    body: { kind: 'no_longer_sold', priceId: price.id, seenCents: 999 },
  });
  await scout.api('PUT /ratings/:id/report', {
    params: rating,
    body: { reason: 'other', note: MARKUP },
  });
  const file = new TextEncoder().encode(
    `chain,item,category,price,${MARKUP}\n${MARKUP},${MARKUP},slice,3,\n${MARKUP},Bad,slice,${MARKUP},`,
  );
  const draft = await curator.api('POST /curator/imports', {
    query: { kind: 'prices', fileName: MARKUP },
    file,
  });

  const ids = { places: place.id, prices: price.id, ratings: rating.id, imports: draft.id };
  const paths = [...Object.values(TAB_PATHS), ...Object.values(ROUTES).map(([path]) => path)].map(
    (path) => `/${path}`.replace(/(\w+)\/:id/, (_, kind) => `${kind}/${ids[kind]}`),
  );
  return { curator, paths };
}

/** What is wrong with the screen: by axe in light and dark, by markup come alive, or by text at 200%. */
async function faultsOf(page: Page) {
  await page.locator('[role=main]:visible').waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  const audit = (options) =>
    page.evaluate(async (given) => {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const { violations } = await window.axe.run({ resultTypes: ['violations'], ...given });
      return violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`,
      );
    }, options);

  const faults = await audit({ rules: { 'target-size': { enabled: true } } });
  await page.emulateMedia({
    colorScheme: (await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches))
      ? 'light'
      : 'dark',
  });
  faults.push(
    ...(await audit({
      runOnly: ['cat.color'],
      rules: { 'color-contrast-enhanced': { enabled: false } },
    })),
  );
  if ((await page.locator('#injected').count()) > 0) faults.push('markup came alive');
  if (/couldn’t open|can’t be shown|Can’t reach/.test(await page.innerText('body')))
    faults.push('it did not open');

  const overflowing = await page.evaluate(() => {
    document.documentElement.style.fontSize = '200%';
    const isInScroller = (element) =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
    const found = [...document.querySelectorAll('[dir=auto], input')].filter(
      (element) => element.getBoundingClientRect().right > innerWidth + 1 && !isInScroller(element),
    );
    document.documentElement.style.fontSize = '';
    return found.map(
      (element) => `runs off the screen at 200%: ${element.textContent || element.ariaLabel}`,
    );
  });
  return [...faults, ...overflowing];
}

/** Follows an address as the browser's own buttons do, which spares each screen a page load. */
function visit(page: Page, path: string) {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

const HAS_DESK_LAYOUT = /^\/(map|plan|places\/\w+|curator\/(places(\/\w+)?|imports\/\d+))?$/;

test('every screen passes axe in light and dark, shows markup as text, and fits at 200%', async () => {
  const server = await startAppServer();
  const { curator, paths } = await furnish(server);
  const app = await openInBrowser(server, { member: curator, viewport: { ...PHONE, width: 360 } });
  await app.sees(MARKUP);
  await app.page.evaluate(axe.source);

  const faults = [];
  for (const [viewport, toVisit] of [
    [app.page.viewportSize(), paths],
    [DESK, paths.filter((path) => HAS_DESK_LAYOUT.test(path))],
  ]) {
    await app.page.setViewportSize(viewport);
    for (const path of toVisit) {
      await visit(app.page, path);
      faults.push(
        ...(await faultsOf(app.page)).map((fault) => `${path} at ${viewport.width}: ${fault}`),
      );
    }
  }
  expect(faults).toEqual([]);

  await visit(app.page, '/map');
  await app.tap(`${MARKUP}, Restaurant`);
  await app.sees(`Chain: ${MARKUP}`);
}, 180_000);

test('a guest’s sheets, and the sign-in form with its errors, pass axe', async () => {
  const app = await openInBrowser(await startAppServer());
  await app.page.evaluate(axe.source);
  await app.tap('Set location');
  await app.fill('ZIP code or town', 'falls');
  expect(await faultsOf(app.page)).toEqual([]);
  await app.tap('Close');
  await app.tap('Sort by: Price');
  expect(await faultsOf(app.page)).toEqual([]);
  await app.tap('Close');

  await visit(app.page, '/sign-in');
  await app.tap('Sign in');
  await app.sees('Enter your password.');
  expect(await faultsOf(app.page)).toEqual([]);
});
