import { APP_HEADER } from '@pizza/core/api/client';
import { DAY_MS } from '@pizza/core/county/time';
import { startServer, type TestServer } from '../../support/server';
import { askForCode, isSignedIn, signInByCode } from './sign-in';

describe('a token', () => {
  test('is new at each sign-in, which ends the last, and is stored only as a hash', async () => {
    const server = await startServer();
    const { api, email } = await server.addMember();

    const { token, member } = await signInByCode(server, { purpose: 'sign_in', email }, api);

    expect(Buffer.from(token ?? '', 'base64url')).toHaveLength(32);
    expect(await server.apiAs(token)('GET /me')).toEqual({ member });
    expect(await isSignedIn(api)).toBe(false);
    const stored = await server.db.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
    expect(JSON.stringify(stored)).not.toContain(token);
    expect(await isSignedIn(server.apiAs(stored.tokenHash))).toBe(false);
  });

  test('expires after 30 idle days, and after 90 however much it is used', async () => {
    const server = await startServer();
    const [busy, idle] = [await server.addMember(), await server.addMember()];
    function isSignedInOn(day: number, { api }: typeof busy) {
      server.setTime(Date.now() + day * DAY_MS);
      return isSignedIn(api);
    }

    expect(await isSignedInOn(29, busy)).toBe(true);
    expect(await isSignedInOn(30, idle)).toBe(false);
    for (const day of [58, 87, 89]) expect(await isSignedInOn(day, busy)).toBe(true);
    expect(await isSignedInOn(90, busy)).toBe(false);
  });

  test('is revoked by signing out here, or everywhere', async () => {
    const server = await startServer();
    const [{ api: phone, id }, bystander] = [await server.addMember(), await server.addMember()];
    const tablet = server.apiAs(await server.startSession(id));
    const laptop = server.apiAs(await server.startSession(id));
    const signedIn = () => Promise.all([phone, tablet, laptop, bystander.api].map(isSignedIn));

    await phone('POST /auth/sign-out');
    expect(await signedIn()).toEqual([false, true, true, true]);
    const sessions = await laptop('GET /me/sessions');
    expect(sessions.map(({ isCurrent }) => isCurrent).sort()).toEqual([false, true]);

    await tablet('DELETE /me/sessions');
    expect(await signedIn()).toEqual([false, false, false, true]);
  });
});

describe('a cookie', () => {
  const FROM_THE_APP = { [APP_HEADER]: '1', 'sec-fetch-site': 'same-origin' };

  async function signInFromBrowser(server: TestServer, contentType = 'application/json') {
    const attempt = await askForCode(server, { purpose: 'sign_in', email: 'maria@example.com' });
    const response = await host.fetch(`${server.url}/api/v1/auth/code-sign-in`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body: JSON.stringify({ ...attempt, carrier: 'cookie' }),
    });
    const [cookie, ...flags] = (response.headers.get('set-cookie') ?? '').split('; ');
    const send = (method: string, path: string, headers = {}) =>
      host.fetch(`${server.url}/api/v1${path}`, { method, headers: { cookie, ...headers } });
    return { response, cookie, flags, send };
  }

  test('is out of reach of scripts and other sites, and is revoked by signing out', async () => {
    const server = await startServer({ PUBLIC_URL: 'https://pizza.example.com' });
    const { response, cookie, flags, send } = await signInFromBrowser(server);

    expect(await response.json()).toMatchObject({ token: null });
    expect(cookie).toMatch(/^__Host-session=[\w-]{43}$/);
    expect(flags.sort()).toEqual([
      'HttpOnly',
      'Max-Age=7776000',
      'Path=/',
      'SameSite=Strict',
      'Secure',
    ]);
    expect((await send('GET', '/me/blocks')).status).toBe(200);

    const signOut = await send('POST', '/auth/sign-out', FROM_THE_APP);
    expect(signOut.headers.get('set-cookie')).toMatch(/^__Host-session=;/);
    expect((await send('GET', '/me/blocks')).status).toBe(401);
  });

  test('carries no write that another site could have sent', async () => {
    const { send } = await signInFromBrowser(await startServer());

    for (const headers of [
      {},
      { 'sec-fetch-site': 'same-origin' },
      { ...FROM_THE_APP, 'sec-fetch-site': 'same-site' },
      { ...FROM_THE_APP, 'sec-fetch-site': 'cross-site' },
    ]) {
      expect((await send('DELETE', '/me', headers)).status).toBe(403);
    }
    const preflight = await send('OPTIONS', '/me', {
      origin: 'https://other.example.com',
      'access-control-request-method': 'DELETE',
    });
    expect(preflight.headers.get('access-control-allow-origin')).toBeNull();
    expect((await send('DELETE', '/me', FROM_THE_APP)).status).toBe(204);
  });

  test("cannot be planted by another site's form", async () => {
    const server = await startServer();
    for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data']) {
      const { response, cookie } = await signInFromBrowser(server, type);
      expect([response.status, cookie]).toEqual([415, '']);
    }
  });
});

test('a member can sign one of their own devices out, and nobody else’s', async () => {
  const server = await startServer();
  const [member, stranger] = [await server.addMember(), await server.addMember()];
  const lostPhone = server.apiAs(await server.startSession(member.id));
  const params = (await member.api('GET /me/sessions')).find(({ isCurrent }) => !isCurrent);

  await stranger.api('DELETE /me/sessions/:id', { params });
  expect((await lostPhone('GET /me')).member.id).toBe(member.id);
  await member.api('DELETE /me/sessions/:id', { params });
  expect((await lostPhone('GET /me')).member).toBeNull();
  expect(await member.api('GET /me/sessions')).toHaveLength(1);
});
