import type { Api } from '@pizza/core/api/client';
import type { ImportOptions } from '@pizza/core/api/imports';
import type { SheetKind } from '@pizza/core/imports/columns';
import { eventually } from '../../support/eventually';
import { startServer } from '../../support/server';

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
