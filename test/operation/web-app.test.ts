import { readFileSync } from 'node:fs';
import { ROUTES, TAB_PATHS } from '../../app/src/navigation/routes';
import { startServer } from '../support/server';

// Only the table of addresses is wanted, and the library cannot load without React Native.
jest.mock('@react-navigation/native', () => ({}));

const page = readFileSync('dist/web/index.html', 'utf8');
const script = /<script src="(.+?)"/.exec(page)![1];

const startSite = (settings = {}) => startServer(settings, 'dist/web');

test('the address of every screen serves the page, to be checked on each visit', async () => {
  const { url } = await startSite();
  const screens = [...Object.values(TAB_PATHS), ...Object.values(ROUTES).map(([path]) => path)];
  for (const screen of [...screens, 'plan?budget=12.50', 'map/']) {
    const response = await fetch(`${url}/${screen.replace(':id', 'a1b2c3')}`);
    const caching = response.headers.get('cache-control');
    expect([screen, response.status, caching]).toEqual([screen, 200, 'no-cache']);
    expect(await response.text()).toBe(page);
  }
});

test('a file that is named by its content is kept for a year, in each encoding apart', async () => {
  const { url } = await startSite();
  for (const encoding of ['br', 'gzip', 'identity']) {
    const { headers } = await fetch(url + script, {
      method: 'HEAD',
      headers: { 'accept-encoding': encoding },
    });
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(headers.get('content-type')).toMatch(/javascript/);
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    expect(headers.get('vary')).toMatch(/accept-encoding/i);
  }
});

test('any other file is checked on each visit, and not sent twice', async () => {
  const { url } = await startSite();
  for (const path of ['/map', '/service-worker.js', '/manifest.json']) {
    const { headers } = await fetch(url + path);
    const again = await fetch(url + path, {
      headers: { 'if-none-match': headers.get('etag')!, 'cache-control': 'max-age=0' },
    });
    expect([path, headers.get('cache-control'), again.status]).toEqual([path, 'no-cache', 304]);
  }
});

// During an upgrade, one server may lack a script that the other has just named.
test('a missing file or endpoint is a 404 that no cache keeps, and never the page', async () => {
  const { url } = await startSite();
  const otherScript = script.replace(/[\da-f]{32}/, '0'.repeat(32));
  const appLinks = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
  for (const path of [otherScript, ...appLinks, '/.env', '/api/v1/none', '/api/v2/catalog']) {
    const { status, headers } = await fetch(url + path);
    expect([path, status, headers.get('cache-control')]).toEqual([path, 404, 'no-store']);
  }
});

test('the app-link files name the phone apps', async () => {
  const { url } = await startSite({
    APP_ID: 'com.example.pizza',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: 'AA:BB, CC:DD',
  });
  const apple = await fetch(`${url}/.well-known/apple-app-site-association`);
  const android = await fetch(`${url}/.well-known/assetlinks.json`);

  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.pizza'],
      components: expect.arrayContaining([{ '/': '/places/*' }, { '/': '/plan*' }]),
    },
  ]);
  expect(await android.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.pizza',
        sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
      },
    },
  ]);
});
