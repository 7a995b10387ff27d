import { setImmediate as settle } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import { aPlace, aPrice, documentOf } from '../../../test/support/catalogs';
import { CATALOG_KEY, keepCatalog } from './saved-catalog';

const catalog = { ...documentOf([aPrice(aPlace())]), version: 'a' };

function aDevice(stored = {}) {
  const storage = {
    getItem: async (key) => stored[key] ?? null,
    setItem: jest.fn(async (key, value) => void (stored[key] = value)),
  };
  async function launch() {
    const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    await keepCatalog(queries, storage);
    return {
      ...queries.getQueryState(CATALOG_KEY),
      refresh: () => settle(queries.setQueryData(CATALOG_KEY, catalog)),
    };
  }
  return { launch, setItem: storage.setItem };
}

test('a catalog saved by 1.0 opens, and a refresh that finds no change saves only its time', async () => {
  const { launch, setItem } = aDevice({
    catalog: JSON.stringify({
      format: 1,
      queries: [{ queryKey: ['catalog'], data: catalog, updatedAt: 5 }],
    }),
  });
  const app = await launch();
  expect(app).toMatchObject({ data: catalog, dataUpdatedAt: 5 });

  const before = Date.now();
  await app.refresh();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['catalog-check']);
  expect((await launch()).dataUpdatedAt).toBeGreaterThanOrEqual(before);
});

test('a save that failed is tried again at the next refresh', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { launch, setItem } = aDevice();
  const app = await launch();
  setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await app.refresh();
  await app.refresh();
  expect((await launch()).data).toEqual(catalog);
});
