import { MAX_WAITING_FOR_DATABASE } from '@pizza/server/http/overload';
import { afterTest } from '../support/clean-up';
import { eventually } from '../support/eventually';
import { startServer, type TestServer } from '../support/server';
import { blockThread, statusOf } from './support';

// The site's details need no database, so a refusal cannot have come from waiting for one.
async function expectShedding({ url, log }: TestServer) {
  const response = await fetch(`${url}/api/v1/site`);
  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '2']);
  expect(await response.json()).toEqual({ message: 'The server is busy. Try again in a moment.' });
  expect(log.join('')).not.toContain('"stack"');
}

test('requests are turned away while the queue for the database is too long', async () => {
  const server = await startServer();
  const { pool } = server;
  const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queue = Array.from({ length: MAX_WAITING_FOR_DATABASE + 1 }, async () =>
    (await pool.connect()).release(),
  );

  await expectShedding(server).finally(() => held.forEach((client) => client.release()));
  await Promise.all(queue);
  expect(await statusOf(server.api('GET /site'))).toBe(200);
});

test('requests are turned away while the thread cannot keep up', async () => {
  const server = await startServer({ OVERLOAD_DELAY_MS: '50' });
  const load = setInterval(() => blockThread(150));
  afterTest(() => clearInterval(load));

  await eventually(() => expectShedding(server));
  clearInterval(load);
  await eventually(async () => expect(await statusOf(server.api('GET /site'))).toBe(200));
});
