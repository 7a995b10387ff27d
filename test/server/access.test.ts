import { sessionFinder } from '@pizza/server/accounts/sessions';
import { guardRoutes } from '@pizza/server/http/access';
import Fastify from 'fastify';
import { LOCAL_SETTINGS } from '../../dev/production-server';
import { afterTest } from '../support/clean-up';
import { PASSWORD, placeFields, priceFields, ratingFields } from '../support/fixtures';
import { statusOf } from '../support/requests';
import { startServer, type TestServer } from '../support/server';
import { askForCode } from './accounts/sign-in';
import { open, sayGone } from './curation/actions';
import { suspend } from './ratings/actions';

const ROLES = [
  'guest',
  'another scout',
  'suspended scout',
  'curator',
  'ex-curator',
  'scout',
] as const;

// What each of the ROLES gets. The scout goes last, so that the others find the scout's rating there.
const ANYONE = ['ok', 'ok', 'ok', 'ok', 'ok', 'ok'];
const MEMBERS = [401, 'ok', 'ok', 'ok', 'ok', 'ok'];
const SCOUTS = [401, 'ok', 403, 'ok', 'ok', 'ok'];
const AUTHOR = [401, 404, 404, 404, 404, 'ok'];
const AUTHOR_AS_SCOUT = [401, 404, 403, 404, 404, 'ok'];
const curatorsGet = (status: number | 'ok') => [401, 403, 403, status, 403, 403];
const CURATORS = curatorsGet('ok');

type Row = [
  route: string,
  expected: (number | string)[],
  request?: object | (() => Promise<object>),
];

type Cast = Awaited<ReturnType<typeof addCast>>;

let serial = 0;
const newcomer = () => ({ purpose: 'sign_in', email: `new${++serial}@example.com` }) as const;

const revokeCurator = ({ db }: TestServer, id: string) =>
  db.updateTable('members').set({ isCurator: false }).where('id', '=', id).execute();

async function addCast(server: TestServer) {
  const exCurator = await server.addCurator();
  await revokeCurator(server, exCurator.id);
  return {
    scout: await server.addMember(),
    'another scout': await server.addMember(),
    'suspended scout': await server.addMember({ isSuspended: true }),
    curator: await server.addCurator(),
    'ex-curator': exCurator,
  };
}

async function accessTable(server: TestServer, { scout, curator }: Cast): Promise<Row[]> {
  const place = await server.addPlace();
  const price = await server.addPrice(place);
  const outsider = await server.addMember({ password: PASSWORD });
  const at = ({ id }: { id: string | number }, body?: object) => ({ params: { id }, body });
  const scoutsRating = await server.addRating(await server.addPlace(), {}, scout);
  const outsidersRating = await server.addRating(place, {}, outsider);
  const check = await sayGone(outsider, price);
  const { logId } = await suspend(curator, await server.addMember());
  const seen = await open(curator, place);
  const rates = { preparedBasisPoints: 1_000, groceryBasisPoints: 100 };
  const { email } = outsider;
  const noImport = { id: 999 };

  return [
    ['GET /catalog', ANYONE],
    ['GET /site', ANYONE],
    ['GET /places/:id', ANYONE, at(place)],
    ['GET /places/:id/ratings', ANYONE, at(place)],
    ['GET /prices/:id/history', ANYONE, at(price)],
    ['GET /quality-averages', ANYONE],

    ['POST /auth/codes', ANYONE, async () => ({ body: newcomer() })],
    [
      'POST /auth/code-sign-in',
      ANYONE,
      async () => ({ body: await askForCode(server, newcomer()) }),
    ],
    [
      'POST /auth/password-sign-in',
      ANYONE,
      { body: { email, password: PASSWORD, carrier: 'token' } },
    ],
    ['POST /auth/sign-out', ANYONE],
    ['GET /me', ANYONE],
    [
      'PUT /me/nickname',
      SCOUTS,
      async () => ({ body: { nickname: `Fan ${++serial}`, acceptsRules: true } }),
    ],
    // A common password is refused only after access is granted, and before any slow hashing.
    [
      'PUT /me/password',
      [401, 400, 400, 400, 400, 400],
      { body: { currentPassword: PASSWORD, password: 'password' } },
    ],
    ['GET /me/sessions', MEMBERS],
    ['DELETE /me/sessions/:id', MEMBERS, at(outsider)],
    ['DELETE /me/sessions', MEMBERS],

    ['POST /places/:id/ratings', SCOUTS, at(place, ratingFields())],
    ['GET /me/ratings', MEMBERS],
    ['GET /me/ratings/:id', AUTHOR, at(scoutsRating)],
    ['PUT /me/ratings/:id', AUTHOR_AS_SCOUT, at(scoutsRating, ratingFields())],
    ['DELETE /me/ratings/:id', AUTHOR, at(scoutsRating)],
    ['PUT /ratings/:id/report', SCOUTS, at(outsidersRating, { reason: 'spam', note: '' })],
    ['PUT /me/blocks/:id', MEMBERS, at(outsider)],
    ['GET /me/blocks', MEMBERS],
    ['DELETE /me/blocks/:id', MEMBERS, at(outsider)],
    [
      'POST /price-checks',
      SCOUTS,
      { body: { kind: 'still_right', priceId: price.id, seenCents: 1_200 } },
    ],
    ['GET /me/price-checks', MEMBERS],

    ['GET /curator/reports', CURATORS],
    ['PUT /curator/ratings/:id/verdict', CURATORS, at(outsidersRating, { verdict: 'hide' })],
    ['GET /curator/price-checks', CURATORS],
    ['PUT /curator/price-checks/:id/decision', CURATORS, at(check, { decision: 'declined' })],
    ['PUT /curator/members/:id/suspension', CURATORS, at(outsider)],
    ['GET /curator/moderation-log', CURATORS],
    ['POST /curator/moderation-log/:id/undo', CURATORS, at({ id: logId })],

    ['GET /curator/overview', CURATORS],
    ['GET /curator/places', CURATORS],
    ['POST /curator/places', CURATORS, { body: placeFields() }],
    ['GET /curator/places/:id', CURATORS, at(place)],
    ['PUT /curator/places/:id', CURATORS, at(place, seen.place)],
    ['POST /curator/places/:id/prices', CURATORS, at(place, priceFields({ itemName: 'White' }))],
    ['PUT /curator/prices/:id', CURATORS, at(price, seen.prices[0])],
    [
      'PUT /curator/places/:id/recheck',
      CURATORS,
      at(place, { prices: [], branchIds: [], chainRevision: 0 }),
    ],
    [
      'PUT /curator/places/:id/size-names',
      CURATORS,
      at(place, { name: 'Large', diameterIn: 14, scope: 'place' }),
    ],
    ['PUT /curator/tax-rates', CURATORS, { body: { seen: rates, rates } }],
    ['GET /curator/geocode', CURATORS, { query: { address: '1 Elm St' } }],

    [
      'POST /curator/imports',
      CURATORS,
      { query: { kind: 'prices', fileName: 'a.csv' }, file: new TextEncoder().encode('item') },
    ],
    ['GET /curator/imports', CURATORS],
    // These are refused only once access is granted, which spares starting the sheet worker.
    ['GET /curator/exports/:kind', curatorsGet(400), { params: { kind: 'members' } }],
    ['POST /curator/imports/find-places', curatorsGet(503)],
    ['GET /curator/imports/:id', curatorsGet(404), at(noImport)],
    [
      'PUT /curator/imports/:id/run',
      curatorsGet(404),
      at(noImport, { defaults: {}, skipInvalid: false, dryRun: true }),
    ],
    ['POST /curator/imports/:id/undo', curatorsGet(400), at({ id: 0 })],

    ['DELETE /me', MEMBERS],
  ];
}

async function servedRoutes(server: TestServer) {
  const response = await host.fetch(`${server.url}/api/v1/openapi.json`);
  const { paths }: { paths: Record<string, object> } = await response.json();
  return Object.entries(paths).flatMap(([path, operations]) => {
    const route = path.replace('/api/v1', '').replace(/{(\w+)}/g, ':$1');
    return Object.keys(operations).map((method) => `${method.toUpperCase()} ${route}`);
  });
}

test('every route lets in those whom it should, and nobody else', async () => {
  const server = await startServer();
  const cast = await addCast(server);
  const table = await accessTable(server, cast);
  expect(table.map(([route]) => route).sort()).toEqual((await servedRoutes(server)).sort());

  async function tryAs(role: (typeof ROLES)[number], [route, , request]: Row) {
    // Some routes end the session that calls them.
    const token = role === 'guest' ? null : await server.startSession(cast[role].id);
    const call = server.apiAs(token) as (route: string, request?: object) => Promise<unknown>;
    return statusOf(call(route, typeof request === 'function' ? await request() : request));
  }

  const found: Record<string, unknown[]> = {};
  for (const row of table) {
    const others = await Promise.all(ROLES.slice(0, -1).map((role) => tryAs(role, row)));
    found[row[0]] = [...others, await tryAs('scout', row)];
  }

  expect(found).toEqual(Object.fromEntries(table));
});

test('a session loses the console on its next request once the role is revoked', async () => {
  const server = await startServer();
  const { api, id } = await server.addCurator();
  expect(await statusOf(api('GET /curator/places'))).toBe('ok');

  await revokeCurator(server, id);

  await expect(api('GET /curator/places')).rejects.toMatchObject({
    status: 403,
    message: 'Not allowed',
  });
});

test('a route that names no rule is closed even to a curator', async () => {
  const server = await startServer();
  const { token } = await server.addCurator();
  const api = Fastify();
  afterTest(() => api.close());
  guardRoutes(api, { ...server, findSession: sessionFinder(server), settings: LOCAL_SETTINGS });
  api.get('/forgotten', () => 'Open');

  const reply = await api.inject({
    url: '/forgotten',
    headers: { authorization: `Bearer ${token}` },
  });

  expect(reply.statusCode).toBe(403);
});
