import { csv, PLACES, problem, setUpImporter } from './importer';

const { database, importPlaces, importPrices, places, prices, history, everything } =
  setUpImporter();

beforeEach(() => importPlaces(PLACES));

const defaults = { place: 'Luna', item: 'Cheese', category: 'slice' };

/** Rows of a price and a date, all about one slice. */
const importSlice = (...rows: string[]) =>
  importPrices(csv('price,refreshed', ...rows), { defaults });

describe('the place of a row', () => {
  const importAt = (seller: string) =>
    importPrices(csv('place,address,chain,item,category,price', `${seller},Cheese,slice,3`));

  test.each([
    ['LUNA,,', ['1 Oak St']],
    ['Tony’s,3 ash st.,', ['3 Ash St']],
    ["Tony's,2 Elm St,Tony's", ['2 Elm St']],
    [",,tony's", ['2 Elm St', '3 Ash St']],
  ])('%s is %j', async (seller, addresses) => {
    await importAt(seller);
    const ids = (await prices()).map(({ placeId }) => placeId);
    const priced = (await places()).filter(({ id }) => ids.includes(id));
    expect(priced.map(({ address }) => address)).toEqual(addresses);
  });

  test.each([
    ["Tony's,,", 'place', 'Add the address'],
    ['Luna,9 Far Rd,', 'place', 'no place named “Luna” at “9 Far Rd”'],
    [',,Nobody', 'chain', 'No place belongs'],
    [",2 Elm St,Tony's", 'chain', 'Name a place'],
    [',,', 'place', 'Name a place'],
  ])('%s is refused', async (seller, column, cause) => {
    expect((await importAt(seller)).problems).toEqual([problem(2, column, cause)]);
  });
});

test('item, category, size and deal identify a price, whatever the letter case', async () => {
  const file = csv(
    'place,item,category,size,code,price',
    'Luna,Cheese,whole_pizza,Large,,12',
    'Luna,Cheese,whole_pizza,Large,Save,9',
    'Luna,Cheese,whole_pizza,Small,,8',
    'Luna,Cheese,frozen,Large,,7',
  );
  expect((await importPrices(file)).counts.added).toBe(4);
  const { counts } = await importPrices(file.toUpperCase().replace(',9', ',10'));
  expect(counts).toMatchObject({ added: 0, changed: 1, unchanged: 3 });
  expect((await prices()).slice(0, 2)).toMatchObject([
    { priceCents: 1_200 },
    { priceCents: 1_000, itemName: 'Cheese', sizeLabel: 'Large', deal: { code: 'Save' } },
  ]);
});

test('importing a file twice changes nothing', async () => {
  const rows = ['3,2027-01-01', '4,2027-01-03', '4,2027-01-03', '5,2027-01-02'];
  expect((await importSlice(...rows)).counts).toMatchObject({ added: 1, unchanged: 1, older: 2 });
  const before = await everything();
  expect((await importSlice(...rows)).counts).toMatchObject({ added: 0, changed: 0 });
  expect(await everything()).toEqual(before);
});

test('an empty cell or a missing column erases nothing', async () => {
  await importPrices(csv('price,source,source_note,weight_oz', '3,Public menu,Page 2,5'), {
    defaults,
  });
  await importPrices(csv('price,source,weight_oz', '4,,'), { defaults });
  expect(await prices()).toMatchObject([
    {
      priceCents: 400,
      sourceType: 'public_menu',
      sourceNote: 'Page 2',
      weightOz: 5,
      refreshedAt: null,
    },
  ]);
});

describe('dates', () => {
  beforeEach(() => importSlice('3,2027-01-05 18:00'));

  test('a row from an earlier county day goes into the history only', async () => {
    expect((await importSlice('2,2027-01-05T04:59Z')).counts).toMatchObject({
      older: 1,
      changed: 0,
    });
    expect(await prices()).toMatchObject([
      { priceCents: 300, refreshedAt: new Date('2027-01-05T23:00Z') },
    ]);
    expect(await history()).toEqual({ '2027-01-04': 200, '2027-01-05': 300 });
  });

  test('on the same day the later write wins, whatever the hour', async () => {
    await importSlice('2,2027-01-04 18:00');
    await importSlice('4,2027-01-05 09:00', '2.50,2027-01-04 09:00');
    expect(await prices()).toMatchObject([{ priceCents: 400 }]);
    expect(await history()).toEqual({ '2027-01-04': 250, '2027-01-05': 400 });
  });

  test('the same price on a later day refreshes it', async () => {
    expect((await importSlice('3,2027-01-07 23:30')).counts.changed).toBe(1);
    expect(await history()).toEqual({ '2027-01-05': 300, '2027-01-07': 300 });
  });

  test('an undated row may repeat a dated price, but not change it', async () => {
    expect((await importSlice('3,')).counts).toMatchObject({ unchanged: 1, wrong: 0 });
    expect((await importSlice('4,')).problems).toEqual([problem(2, 'refreshed', 'Add the date')]);
  });

  test('only a row as new as its retirement brings a price back', async () => {
    const retiredAt = new Date('2027-01-07T15:00Z');
    await database().db.updateTable('priceEntries').set({ retiredAt }).execute();
    await importSlice('3,2027-01-06');
    expect(await prices()).toMatchObject([{ retiredAt }]);
    await importSlice('3,2027-01-07');
    expect(await prices()).toMatchObject([{ retiredAt: null }]);
  });

  test("scouts' later confirmations do not outrank the curator's row", async () => {
    const { db, pool } = database();
    const confirmed = () => db.selectFrom('confirmedPrices').selectAll().execute();
    await pool.query(`
      insert into members (nickname) values ('Ann'), ('Bob');
      insert into price_checks (member_id, price_entry_id, claim, state, created_at)
      select members.id, price.id, '{"kind": "still_right", "seenCents": 300}', 'counted', '2027-01-07 12:00'
      from members, price_entries price`);
    expect(await confirmed()).toHaveLength(1);
    await importSlice('4,2027-01-06');
    expect(await prices()).toMatchObject([{ priceCents: 400 }]);
    expect(await confirmed()).toEqual([]);
  });
});

describe('bad rows', () => {
  const file = csv(
    'item,category,price,refreshed,size',
    'Good,slice,3,,',
    'Free,slice,0,,',
    'Early,slice,3,2027-01-08,',
    ',soup,"1,850",,',
    'Twin,slice,3,1/5/2027,',
    'twin,slice,4,2027-01-05 12:00,',
    'Lost,slice,3,,#N/A',
  );

  test('stop the import, and each is named with its column and cause', async () => {
    const report = await importPrices(file, { defaults: { place: 'Luna' } });
    expect(report.problems).toEqual([
      problem(3, 'price', 'more than zero'),
      problem(4, 'refreshed', 'future'),
      problem(5, 'item', 'cannot be empty'),
      problem(5, 'category', '“soup”. Use one of'),
      problem(5, 'price', 'two amounts'),
      problem(6, 'price', 'Row 7 gives $4.00'),
      problem(7, 'price', 'Row 6 gives $3.00'),
      problem(8, 'size', 'formula that failed'),
    ]);
    expect(report).toMatchObject({ isWritten: false, counts: { added: 1, wrong: 6 } });
    expect(await prices()).toEqual([]);
  });

  test('a very long cell is refused, and not read by its start', async () => {
    const { problems } = await importSlice(`3${' '.repeat(2_000)}for two,`);
    expect(problems).toEqual([problem(2, 'price', 'too long')]);
  });

  test('can be skipped', async () => {
    await importPrices(file, { defaults: { place: 'Luna' }, skipInvalid: true });
    expect(await prices()).toMatchObject([{ itemName: 'Good' }]);
  });

  test("a chain's row that is bad at one branch is skipped at all of them", async () => {
    await importPrices(csv('place,address,price,refreshed', "Tony's,3 Ash St,3,2027-01-05"), {
      defaults,
    });
    const { counts } = await importPrices(csv('chain,price', "Tony's,4"), {
      defaults,
      skipInvalid: true,
    });
    expect(counts).toMatchObject({ added: 0, wrong: 1 });
    expect(await prices()).toMatchObject([{ priceCents: 300 }]);
  });

  test('one date that puts the day first casts doubt on the others', async () => {
    const { problems } = await importSlice('3,1/7/2026', '4,25/12/2026', '5,2026-12-26');
    expect(problems).toEqual([2, 3].map((row) => problem(row, 'refreshed', 'day first')));
  });
});

describe('the preview', () => {
  test('counts each outcome, flags far moves, shows the size understood and writes nothing', async () => {
    const options = { defaults: { ...defaults, category: 'whole', refreshed: '2027-01-05' } };
    await importPrices(csv('item,price', 'A,9', 'B,9', 'C,9', 'D,9', 'E,9'), options);
    const before = await everything();
    const file = csv(
      'item,price,size',
      'A,27',
      'B,27.01',
      'C,3',
      'D,2.99',
      'E,9',
      'F,9,14"',
      'G,x',
    );
    const { counts, rows } = await importPrices(file, { ...options, dryRun: true });

    expect(counts).toEqual({
      added: 1,
      changed: 4,
      unchanged: 1,
      older: 0,
      wrong: 1,
      suspicious: 2,
    });
    expect(rows.filter(({ isSuspicious }) => isSuspicious)).toMatchObject([
      { row: 3, subject: 'B', detail: expect.stringContaining('$9.00 → $27.01') },
      { row: 5, subject: 'D' },
    ]);
    expect(rows.at(-1)).toMatchObject({
      outcome: 'added',
      detail: expect.stringMatching(/15[34]/),
    });
    expect(await everything()).toEqual(before);
  });

  test('compares a new price with the stored one, not with an older row', async () => {
    await importSlice('3,2027-01-05');
    const { rows } = await importSlice('8,2027-01-01', '10,2027-01-07');
    expect(rows.map(({ isSuspicious }) => isSuspicious)).toEqual([false, true]);
  });
});

describe('columns', () => {
  const file = csv('Seen,Aisle,What,Tag', '20261201,9,Veggie,$5.49', '20270105,9,Veggie,$5.99');

  test('unfamiliar ones are shown with an example, for the curator to map', async () => {
    const { problems, headings } = await importPrices(file);
    expect(problems).toEqual([problem(1, null, 'no column for “item”')]);
    expect(headings).toContainEqual({ text: 'Tag', example: '$5.49' });
  });

  test("a mapping and whole-sheet values take in somebody else's file", async () => {
    await importPrices(file, {
      mapping: ['refreshed', null, 'item', 'price'],
      defaults: { place: 'Luna', category: 'Frozen', source: 'store shelf' },
    });
    expect(await prices()).toMatchObject([{ category: 'frozen', sourceType: 'store_shelf' }]);
    expect(await history()).toEqual({ '2026-12-01': 549, '2027-01-05': 599 });
  });

  test("a row's own values win over the whole sheet's", async () => {
    await importPrices(csv('place,item,category,price', 'Luna,Own,frozen,5', ',Shared,,6'), {
      defaults: { chain: "Tony's", category: 'slice' },
    });
    expect((await prices()).map(({ category }) => category)).toEqual(['frozen', 'slice', 'slice']);
  });

  test('two for one field are refused', async () => {
    const { problems } = await importPrices(csv('item,price,Price', 'Cheese,3,4'), { defaults });
    expect(problems).toEqual([problem(1, null, 'Two columns hold “price”')]);
  });
});

test('a long import reports its progress as it saves', async () => {
  const rows = Array.from({ length: 5_001 }, (_, number) => `Pizza ${number},9`);
  const shares: number[] = [];
  await importPrices(csv('item,price', ...rows), {
    defaults,
    onProgress: ({ share }) => shares.push(share),
  });
  expect(new Set(shares).size).toBeGreaterThan(3);
  expect(shares).toEqual(shares.toSorted());
  expect(shares.at(-1)).toBe(1);
});
