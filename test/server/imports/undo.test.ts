import { csv, PLACES, setUpImporter } from './importer';

const { database, importPlaces, importPrices, places, prices, history, everything } =
  setUpImporter();

const importOn = (refreshed: string, ...rows: string[]) =>
  importPrices(csv('item,price', ...rows), {
    defaults: { place: 'Luna', category: 'slice', refreshed },
  });

describe('undoing prices', () => {
  beforeEach(() => importPlaces(PLACES));

  test('removes what was added and restores what was changed, once', async () => {
    await importOn('2027-01-01', 'Cheese,3');
    const before = await everything();
    const { undo } = await importOn('2027-01-02', 'Cheese,4', 'Veggie,5');
    expect(await undo()).toEqual({ undone: 2, kept: 0 });
    expect(await undo()).toEqual({ undone: 0, kept: 0 });
    expect(await everything()).toEqual(before);
  });

  test('takes older rows out of the history', async () => {
    await importOn('2027-01-02', 'Cheese,3');
    const { undo } = await importOn('2027-01-01', 'Cheese,2');
    await undo();
    expect(await history()).toEqual({ '2027-01-02': 300 });
  });

  test('keeps a price that was edited since, with its history', async () => {
    const { undo } = await importOn('2027-01-01', 'Cheese,3', 'Veggie,5');
    await database().pool.query(
      `update price_entries set weight_oz = 5 where item_name = 'Cheese'`,
    );
    expect(await undo()).toEqual({ undone: 1, kept: 1 });
    expect(await prices()).toMatchObject([{ itemName: 'Cheese', weightOz: 5 }]);
    expect(await history()).toEqual({ '2027-01-01': 300 });
  });

  test('keeps a price to which a later import added history', async () => {
    const { undo } = await importOn('2027-01-02', 'Cheese,3');
    await importOn('2027-01-01', 'Cheese,2');
    expect(await undo()).toEqual({ undone: 0, kept: 1 });
    expect(await history()).toEqual({ '2027-01-01': 200, '2027-01-02': 300 });
  });

  test("keeps a later import's price", async () => {
    const { undo } = await importOn('2027-01-01', 'Cheese,3');
    await importOn('2027-01-02', 'Cheese,4');
    expect(await undo()).toEqual({ undone: 0, kept: 1 });
    expect(await history()).toEqual({ '2027-01-02': 400 });
  });

  test.each([[[2, 1, 0]], [[0, 1, 2]], [[1, 2, 0]], [[2, 0, 1]]])(
    'of stacked imports in the order %j leaves no trace',
    async (order) => {
      await importOn('2027-01-01', 'Cheese,3');
      const before = await everything();
      const stack = [
        await importOn('2027-01-02', 'Cheese,4', 'Veggie,5'),
        await importOn('2027-01-03', 'Cheese,5', 'Veggie,6'),
        await importOn('2027-01-04', 'Cheese,6', 'Veggie,7'),
      ];
      for (const index of order) await stack[index].undo();
      expect(await everything()).toEqual(before);
    },
  );
});

describe('undoing places', () => {
  test('keeps those that were edited or given prices since', async () => {
    const { undo } = await importPlaces(PLACES);
    await importOn('2027-01-01', 'Cheese,3');
    await database().pool.query(`update places set phone = '555' where address = '2 Elm St'`);
    expect(await undo()).toEqual({ undone: 1, kept: 2 });
    expect(await places()).toMatchObject([{ address: '1 Oak St' }, { address: '2 Elm St' }]);
  });

  test('empties a field that the import filled', async () => {
    await importPlaces(PLACES);
    const { undo } = await importPlaces(
      csv('name,type,address,phone', 'Luna,grocery,1 Oak St,555'),
    );
    await undo();
    expect((await places())[0]).toMatchObject({ type: 'restaurant', phone: null });
  });
});
