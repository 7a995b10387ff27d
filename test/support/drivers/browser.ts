import { COUNTY_OUTLINE } from '@pizza/core/county/boundary';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterTest } from '../clean-up';
import { driveWith, withAssertions, type Device, type Launch } from './driver';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

/** Works the map's center out from where it has drawn the county. */
async function mapCenter(page: Page) {
  const map = page.getByRole('group', { name: 'Map' });
  const [view, county] = [await map.boundingBox(), await map.locator('.map-county').boundingBox()];
  const [lats, lngs] = [COUNTY_OUTLINE.map(({ lat }) => lat), COUNTY_OUTLINE.map(({ lng }) => lng)];
  const between = (from: number, to: number, share: number) => from + (to - from) * share;
  return {
    lat: between(
      Math.max(...lats),
      Math.min(...lats),
      (view.y + view.height / 2 - county.y) / county.height,
    ),
    lng: between(
      Math.min(...lngs),
      Math.max(...lngs),
      (view.x + view.width / 2 - county.x) / county.width,
    ),
  };
}

/** Opens the production web build. Any uncaught error or breach of the content policy fails the test. */
export async function openInBrowser(
  server: { url: string },
  { path = '/', member, location, isInstalled, ...options }: Launch & BrowserContextOptions = {},
) {
  const context = await (
    await (browser ??= host.launchChromium())
  ).newContext({
    baseURL: server.url,
    viewport: PHONE,
    serviceWorkers: isInstalled ? 'allow' : 'block',
    ...(location && {
      permissions: ['geolocation'],
      geolocation: { latitude: location.lat, longitude: location.lng },
    }),
    ...options,
  });
  context.setDefaultTimeout(15_000);
  if (member)
    await context.addCookies([
      { name: 'session', value: member.token, url: server.url, httpOnly: true },
    ]);

  const page = await context.newPage();
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on(
    'console',
    (message) => /Content.Security.Policy/i.test(message.text()) && faults.push(message.text()),
  );
  afterTest(async () => {
    await context.close();
    expect(faults).toEqual([]);
  });
  await page.goto(path);

  const field = (label: string) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));
  const device: Device = {
    tap: (name) => host.control(page, name).first().click(),
    fill: (label, text) => field(label).fill(text),
    texts: (testId) =>
      (testId
        ? page.getByTestId(testId).filter({ visible: true })
        : page.locator('body')
      ).allInnerTexts(),
    typedIn: (label) => field(label).inputValue(),
    isDisabled: (name) => host.control(page, name).isDisabled(),
    async colorOf(text) {
      const color = await page
        .getByText(text, { exact: true })
        .evaluate((element) => getComputedStyle(element).color);
      return `#${Buffer.from(color.match(/\d+/g).map(Number)).toString('hex').toUpperCase()}`;
    },
    map: async () => ({
      center: await mapCenter(page),
      pins: await page
        .locator('.map-marker:visible')
        .evaluateAll((pins: HTMLElement[]) => pins.map(({ title }) => title)),
    }),
    async setOffline(isOffline) {
      if (isInstalled) await page.evaluate(async () => void (await navigator.serviceWorker.ready));
      await context.setOffline(isOffline);
    },
    relaunch: async () => void (await page.goto('/')),
    stored: () => page.evaluate(() => ({ ...localStorage })),
  };
  return withAssertions({ ...device, page, context, faults });
}

driveWith({ webFolder: 'dist/web', open: openInBrowser });
