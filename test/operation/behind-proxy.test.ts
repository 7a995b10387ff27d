import { LIMITS } from '@pizza/server/http/throttle';
import { PASSWORD } from '../support/fixtures';
import { startServer, type TestServer } from '../support/server';
import { statusOf } from './support';

const HTTPS = { PUBLIC_URL: 'https://pizza.example.com', TRUST_PROXY: '1' };

test('the session cookie is secure, hidden from scripts and bound to the host', async () => {
  const server = await startServer(HTTPS);
  const { email } = await server.addMember({ password: PASSWORD });
  const { headers } = await fetch(`${server.url}/api/v1/auth/password-sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password: PASSWORD, carrier: 'cookie' }),
  });

  const [cookie, ...attributes] = headers.getSetCookie()[0].split('; ');
  expect(cookie).toMatch(/^__Host-session=/);
  expect(attributes).toEqual(
    expect.arrayContaining(['Secure', 'HttpOnly', 'SameSite=Strict', 'Path=/']),
  );
});

test('every kind of reply asks for HTTPS from now on, and forbids sniffing', async () => {
  const { url } = await startServer(HTTPS, 'dist/web');
  for (const path of ['/', '/icon.svg', '/none.js', '/healthz', '/api/v1/me/ratings', '/%']) {
    const { headers } = await fetch(url + path);
    expect({ path, ...Object.fromEntries(headers) }).toMatchObject({
      path,
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('a server on plain HTTP does not ask for HTTPS', async () => {
  const { url } = await startServer({}, 'dist/web');
  expect((await fetch(url)).headers.has('strict-transport-security')).toBe(false);
});

test('the page may load its own files and map tiles, and an API reply nothing', async () => {
  const MAP_TILE_URL = 'https://{s}.tiles.example.com/{z}/{x}/{y}.png';
  const { url } = await startServer({ ...HTTPS, MAP_TILE_URL }, 'dist/web');
  const policyOf = async (path: string) =>
    (await fetch(url + path)).headers.get('content-security-policy')?.split(/; ?/);

  expect(await policyOf('/map')).toEqual([
    "default-src 'self'",
    "script-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: https://*.tiles.example.com",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ]);
  expect(await policyOf('/api/v1/site')).toEqual(["default-src 'none'", "frame-ancestors 'none'"]);
});

test.each([
  ['https://tiles-{s}.example.com/{z}/{x}/{y}.png', 'https://*.example.com'],
  ['https://tiles.example.com:8443/{s}/{z}/{x}/{y}', 'https://tiles.example.com:8443'],
])('tiles from %s are allowed as %s', async (MAP_TILE_URL, source) => {
  const { url } = await startServer({ MAP_TILE_URL }, 'dist/web');
  expect((await fetch(url)).headers.get('content-security-policy')).toContain(`data: ${source};`);
});

describe('throttling', () => {
  const askForCode = ({ api }: TestServer, forwardedFor: string) =>
    statusOf(
      api('POST /auth/codes', {
        body: { purpose: 'sign_in', email: 'dana@example.com' },
        headers: { 'x-forwarded-for': forwardedFor },
      }),
    );

  async function serverThatRefuses(client: string, TRUST_PROXY: string) {
    const server = await startServer({ ...HTTPS, TRUST_PROXY });
    const { points } = LIMITS.codesForAddressFromClient;
    await Promise.all(Array.from({ length: points }, () => askForCode(server, client)));
    return server;
  }

  test.each(['true', '127.0.0.0/8, ::1'])(
    'counts the client that the proxy saw, with TRUST_PROXY=%s',
    async (TRUST_PROXY) => {
      const server = await serverThatRefuses('203.0.113.7', TRUST_PROXY);
      expect(await askForCode(server, '203.0.113.7')).toBe(429);
      expect(await askForCode(server, '198.51.100.1, 203.0.113.7')).toBe(429);
      expect(await askForCode(server, '203.0.113.8')).toBe(200);
    },
  );

  test('believes no forwarded address when no proxy is trusted', async () => {
    const server = await serverThatRefuses('203.0.113.7', '');
    expect(await askForCode(server, '203.0.113.8')).toBe(429);
  });
});
