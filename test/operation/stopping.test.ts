import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterTest } from '../support/clean-up';
import { eventually } from '../support/eventually';
import { ratingFields } from '../support/fixtures';
import { startServer } from '../support/server';
import { lockTable, logEntries, startBuilt } from './support';

/** A connection that, like a proxy's, stays open for as long as the server lets it. */
async function holdConnection(url: string, path?: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  afterTest(() => socket.destroy());
  socket.on('error', () => {});
  await once(socket, 'connect');
  if (path) socket.write(`GET ${path} HTTP/1.1\r\nhost: localhost\r\n\r\n`);
  return socket;
}

test('a stop finishes the requests in flight, and waits for no idle connection', async () => {
  const data = await startServer();
  const [place, scout] = [await data.addPlace(), await data.addMember()];
  const server = await startBuilt(data.databaseUrl);
  const lock = await lockTable(data, 'places');

  const unused = await holdConnection(server.url);
  const idle = await holdConnection(server.url, '/healthz');
  await once(idle, 'readable');
  const reading = await holdConnection(server.url, `/api/v1/places/${place.id}`);
  const writing = server.apiAs(scout.token)('POST /places/:id/ratings', {
    params: { id: place.id },
    body: ratingFields(),
  });
  await lock.untilWaiting(2);

  const stopped = server.stop();
  await eventually(() => expect(holdConnection(server.url)).rejects.toThrow('ECONNREFUSED'));
  await lock.release();
  const rating = await writing;
  await stopped;

  // A server that had to be ended at its deadline exits with 1.
  expect(server.process.exitCode).toBe(0);
  expect(await data.db.selectFrom('ratings').select('id').execute()).toEqual([rating]);
  expect(await text(reading)).toMatch(/^HTTP\/1.1 200 .*"prices":\[]}$/s);
  expect(await text(unused)).toBe('');
  expect(logEntries(server.output())).toContainEqual(
    expect.objectContaining({ msg: 'Stopping', signal: 'SIGTERM' }),
  );
});
