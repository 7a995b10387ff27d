import { freePort } from '../../dev/ports';
import { eventually } from '../support/eventually';
import { ratingFields } from '../support/fixtures';
import { startServer, type TestServer } from '../support/server';
import { logEntries, statusOf } from './support';

const entriesOf = ({ log }: TestServer, message: string) =>
  logEntries(log.join('')).filter(({ msg }) => msg === message);

test('writes and refusals are logged by route, and nothing says who looked at what', async () => {
  const server = await startServer();
  const [place, scout] = [await server.addPlace(), await server.addMember()];
  const params = { id: place.id };
  await scout.api('GET /places/:id', { params });
  await scout.api('POST /places/:id/ratings', { params, body: ratingFields() });
  await statusOf(scout.api('GET /curator/places/:id', { params }));

  const facts = { time: expect.any(Number), reqId: expect.any(String), ms: expect.any(Number) };
  await eventually(() =>
    expect(entriesOf(server, 'Request')).toMatchObject([
      { ...facts, method: 'POST', route: '/api/v1/places/:id/ratings', status: 200 },
      { ...facts, method: 'GET', route: '/api/v1/curator/places/:id', status: 403 },
    ]),
  );
  for (const secret of [place.id, scout.id, scout.token, '127.0.0.1']) {
    expect(server.log.join('')).not.toContain(secret);
  }
});

test('the cause of a 500 goes to the log and not to the caller', async () => {
  const server = await startServer();
  await server.pool.query('alter table places rename to elsewhere');

  await expect(server.api('GET /catalog')).rejects.toMatchObject({
    status: 500,
    message: 'Something went wrong on our side.',
  });
  expect(entriesOf(server, 'Request failed')).toMatchObject([
    { level: 50, err: { code: '42P01', stack: expect.stringContaining('"places"') } },
  ]);
});

test('a reply that breaks its schema is logged with the field at fault', async () => {
  const server = await startServer();
  const curator = await server.addCurator();
  const params = await server.addPlace({ address: 'x'.repeat(201) });

  expect(await statusOf(curator.api('GET /curator/places/:id', { params }))).toBe(500);
  expect(entriesOf(server, 'Request failed')[0].err.cause).toContain('"address"');
});

test('an address that an error quotes is left out of the log', async () => {
  const server = await startServer({
    DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/pizza`,
  });

  expect(await statusOf(server.api('GET /catalog'))).toBe(503);
  expect(server.log.join('')).toContain('ECONNREFUSED [address]');
  expect(server.log.join('')).not.toContain('127.0.0.1');
});
