import type { Api } from '@pizza/core/api/client';
import type { ImportOptions } from '@pizza/core/api/imports';
import type { SheetKind } from '@pizza/core/imports/columns';
import { afterTest } from '../../support/clean-up';
import { eventually } from '../../support/eventually';
import { startServer } from '../../support/server';
import { pizzeria, startOverpass } from './overpass-server';

const upload = (api: Api, kind: SheetKind, text: string) =>
  api('POST /curator/imports', { query: { kind, fileName: 'menu.csv' }, file: Buffer.from(text) });

const start = (api: Api, params: { id: number }, options: Partial<ImportOptions> = {}) =>
  api('PUT /curator/imports/:id/run', {
    params,
    body: { defaults: {}, dryRun: false, skipInvalid: false, ...options },
  });

const finished = (api: Api, params: { id: number }) =>
  eventually(async () => {
    const status = await api('GET /curator/imports/:id', { params });
    expect(status.state).not.toBe('working');
    return status;
  });

async function run(api: Api, draft: { id: number }, options?: Partial<ImportOptions>) {
  await start(api, draft, options);
  return finished(api, draft);
}

const MENU = 'place,item,category,price\nLuna,Cheese,slice,3.50';

test('a curator uploads, previews, applies, exports and undoes a sheet', async () => {
  const server = await startServer();
  const { api } = await server.addCurator();
  await server.addPlace({ name: 'Luna' });
  const exported = () => api('GET /curator/exports/:kind', { params: { kind: 'prices' } });
  const draft = await upload(api, 'prices', MENU);

  expect(await run(api, draft, { dryRun: true })).toMatchObject({
    state: 'draft',
    failure: null,
    report: { counts: { added: 1 }, isWritten: false },
  });
  expect(await run(api, draft)).toMatchObject({ state: 'applied', report: { isWritten: true } });
  expect((await exported()).csv).toContain('Cheese,slice,,3.50');
  expect(await api('GET /curator/imports')).toMatchObject([{ ...draft, counts: { added: 1 } }]);

  const undone = await api('POST /curator/imports/:id/undo', { params: draft });
  expect(undone).toEqual({ undone: 1, kept: 0 });
  expect((await exported()).csv).not.toContain('Cheese');
});

test('found places become a draft, which shows progress and is applied once however often it is sent', async () => {
  const overpass = await startOverpass({ elements: [pizzeria(1, { name: 'Sole' })] });
  const server = await startServer({ OVERPASS_URL: overpass.url });
  const { api } = await server.addCurator();
  const draft = await api('POST /curator/imports/find-places');

  const otherWriter = await server.pool.connect();
  afterTest(() => otherWriter.release());
  await otherWriter.query('begin; lock table places in row exclusive mode');
  await start(api, draft);
  await start(api, draft);
  await expect(start(api, draft, { dryRun: true })).rejects.toMatchObject({ status: 409 });
  await eventually(async () => {
    const { progress } = await api('GET /curator/imports/:id', { params: draft });
    expect(progress).toMatchObject({ step: 'Checking the rows' });
  });
  await otherWriter.query('commit');

  const applied = await finished(api, draft);
  expect(applied).toMatchObject({
    state: 'applied',
    fileName: expect.stringContaining('OpenStreetMap'),
    progress: null,
    report: { counts: { added: 1 } },
  });
  expect(await run(api, draft)).toEqual(applied);
});

test('work that a stopped server left behind is a draft again, with nothing to undo', async () => {
  const server = await startServer();
  const { api } = await server.addCurator();
  const draft = await upload(api, 'prices', MENU);
  await server.db
    .updateTable('imports')
    .set({ state: 'working', heartbeatAt: new Date(0) })
    .execute();
  expect(await finished(api, draft)).toMatchObject({
    state: 'draft',
    failure: expect.stringContaining('nothing was changed'),
  });
  expect(await api('GET /curator/imports')).toEqual([]);
});
