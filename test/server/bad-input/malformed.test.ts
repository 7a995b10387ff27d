import { SHEET_LIMITS } from '@pizza/core/imports/columns';
import { startServer } from '../../support/server';
import { send } from './wire';

test('a malformed address is refused', async () => {
  const { url } = await startServer();
  const statusOf = async (path: string) =>
    (await send(url, { method: 'GET', path: `/api/v1${path}`, headers: {} })).status;

  expect(await statusOf('/places/%')).toBe(400);
  expect(await statusOf('/places/%00')).toBe(400);
  expect(await statusOf('/places/../../../package.json')).toBe(404);
});

test('an upload must be a file, and within the limit', async () => {
  const server = await startServer();
  const { token } = await server.addCurator();
  const upload = (headers: Record<string, string>) =>
    send(server.url, {
      method: 'POST',
      path: '/api/v1/curator/imports?kind=prices&fileName=prices.csv',
      headers: { authorization: `Bearer ${token}`, ...headers },
      body: Buffer.from('{}'),
    });

  expect(await upload({ 'content-type': 'application/json' })).toEqual({
    status: 415,
    text: '{"message":"Send the file as application/octet-stream."}',
  });
  const tooLong = { 'content-length': String(SHEET_LIMITS.fileBytes + 1) };
  expect(await upload({ 'content-type': 'application/octet-stream', ...tooLong })).toMatchObject({
    status: 413,
  });
  expect(await server.db.selectFrom('imports').select('id').execute()).toEqual([]);
});
