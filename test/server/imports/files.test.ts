import { CATEGORIES } from '@pizza/core/prices/price-entry';
import { priceIdentity } from '@pizza/core/prices/price-identity';
import { line } from '@pizza/core/text-schema';
import fc from 'fast-check';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/universal';
import { csv, PLACES, problem, setUpImporter } from './importer';

const { database, empty, importPlaces, importPrices, exported, prices, everything } =
  setUpImporter();

beforeEach(() => importPlaces(PLACES));

const defaults = { place: 'Luna', item: 'Cheese', category: 'whole_pizza', price: '9' };

const exportedPrices = async () =>
  Papa.parse(await exported('prices'), { header: true, skipEmptyLines: true }).data;

describe("a file as people save it gives the clean file's result", () => {
  const HEADER = ['place', 'item', 'category', 'size', 'price', 'refreshed'];
  const ROW = ['Luna', 'Jalapeño', 'whole_pizza', '16"', '6.99', '2027-01-07'];
  const saved = (delimiter: string) => Papa.unparse([HEADER, ROW], { delimiter, newline: '\n' });
  const clean = saved(',');
  const stored = {
    itemName: 'Jalapeño',
    category: 'whole_pizza',
    sizeLabel: '16"',
    priceCents: 699,
    refreshedAt: new Date('2027-01-07T05:00Z'),
  };

  test.each([
    ['nothing odd', clean],
    ['tabs', saved('\t')],
    ['pasted cells', csv(HEADER.join('\t'), ROW.join('\t'), '')],
    ['semicolons and decimal commas', saved(';').replace('6.99', '6,99')],
    ['a byte-order mark', `\uFEFF${clean}`],
    ['CRLF', clean.replace('\n', '\r\n')],
    ['CR', clean.replace('\n', '\r')],
    ['a title', csv('Prices, January', '', clean)],
    ['empty rows', csv(clean.replace('\n', '\n\n,,,,,\n'), ' ', '')],
    ['headers in capitals', clean.replace(/.*/, (header) => header.toUpperCase())],
    ['“Whole pizza”', clean.replace('whole_pizza', 'Whole pizza')],
    ['a dollar sign', clean.replace('6.99', '$$6.99')],
    ['a bare inch mark', clean.replace('"16"""', '16"')],
    ...['1/7/2027', '20270107', '"Jan 7, 2027"'].map((date) => [date, clean.replace(ROW[5], date)]),
  ])('with %s', async (_, file) => {
    expect((await importPrices(file)).problems).toEqual([]);
    expect(await prices()).toMatchObject([stored]);
  });

  test('as a workbook with number and date cells', async () => {
    const date = { value: new Date('2027-01-07'), format: 'd mmm yyyy' };
    const rows = [['Prices'], [], HEADER, [...ROW.slice(0, 4), 6.99, date]];
    const workbook = await writeWorkbook(rows).toBlob();
    await importPrices(Buffer.from(await workbook.arrayBuffer()));
    expect(await prices()).toMatchObject([stored]);
  });
});

test.each([
  ['Windows-1252', Buffer.from('place,item\nLuná,Jalapeño', 'latin1')],
  ['garbled UTF-8', 'place,item\nLunÃ¡,JalapeÃ±o'],
])('%s is named as the cause, and never stored', async (_, file) => {
  const { problems } = await importPrices(file, { defaults, skipInvalid: true });
  expect(problems).toEqual([problem(2, 'place', 'CSV UTF-8'), problem(2, 'item', 'CSV UTF-8')]);
  expect(await prices()).toEqual([]);
});

describe('deals', () => {
  const HEADER = 'min_quantity,bundle_quantity,code,fulfillment,days,ends,membership';

  test('go in and come out', async () => {
    await importPrices(
      csv(HEADER, '2,,0512,Carry out only,Monday to Thursday,3/4/2027,Club', ',3,,,,,'),
      { defaults },
    );
    expect((await prices()).map(({ deal }) => deal)).toEqual([
      {
        minQuantity: 2,
        code: '0512',
        only: 'carryout',
        weekdays: [1, 2, 3, 4],
        endsOn: '2027-03-04',
        membership: 'Club',
      },
      { bundleQuantity: 3 },
    ]);
    expect(await exported('prices')).toContain(',2,,0512,carryout,Mon-Thu,2027-03-04,Club\r\n');
  });

  test('leave out conditions that bind nobody', async () => {
    await importPrices(csv(HEADER, '1,1,,Carryout Delivery Hotspot,Daily,,'), { defaults });
    expect((await prices()).map(({ deal }) => deal)).toEqual([{}]);
  });
});

describe('area and weight', () => {
  test('come out as read or as corrected, and only corrections are stored', async () => {
    const file = csv('size,area_sq_in,weight_oz', '10x12 in,120,', '14",150,"20,5"', 'Large,,');
    await importPrices(file, { defaults });
    expect((await prices()).map(({ areaSqIn }) => areaSqIn)).toEqual([null, 150, null]);
    expect(await exportedPrices()).toMatchObject([
      { area_sq_in: '120', weight_oz: '' },
      { area_sq_in: '150', weight_oz: '20.5' },
      { area_sq_in: '', weight_oz: '' },
    ]);
  });

  test('are refused where a point could mark thousands', async () => {
    const file = csv('size,area_sq_in,weight_oz', 'Party,1.200,', 'Large,153.938,13.375');
    const { problems } = await importPrices(file, { defaults });
    expect(problems).toEqual([problem(2, 'area_sq_in', 'two numbers')]);
  });
});

describe('an export', () => {
  test('keeps formulas as text, and writes dates in ISO 8601', async () => {
    const items = ['=1+1', '+1', '-1', '@SUM(A1)'];
    await importPrices(csv('item,refreshed', ...items.map((item) => `${item},1/7/2027`)), {
      defaults,
    });
    expect(await exportedPrices()).toMatchObject(
      items.map((item) => ({ item: `'${item}`, refreshed: '2027-01-07T05:00:00.000Z' })),
    );
  });

  test('leaves out retired prices', async () => {
    await importPrices(csv('item,price', 'Gone,9', 'Here,9'), { defaults });
    await database().pool.query(
      `update price_entries set retired_at = now() where item_name = 'Gone'`,
    );
    expect(await exportedPrices()).toMatchObject([{ item: 'Here' }]);
  });

  const text = fc
    .string({ unit: fc.constantFrom(...`aB7é피🍕 ,;|"'=+-@\\`, '16"', '12 oz', 'price') })
    .map((typed) => line(60).parse(typed))
    .filter((tidy) => tidy !== '' && tidy.length <= 40);
  const between = (min: number, max: number) => fc.integer({ min, max });
  const total = fc.option(between(1_000, 30_000).map((thousandths) => thousandths / 1_000));

  const anyPlace = fc.record({
    name: text,
    type: fc.constantFrom('restaurant', 'grocery'),
    chainName: fc.option(text),
    address: text,
    lat: fc.double({ min: 38.6, max: 39.06, noNaN: true }),
    lng: fc.double({ min: -77.54, max: -77.03, noNaN: true }),
    phone: fc.option(text),
    active: fc.boolean(),
    taxBasisPoints: fc.option(fc.oneof(fc.nat(60), fc.nat(2_500))),
    deliveryFeeCents: fc.option(fc.nat(20_000)),
  });
  const anyDeal = fc.record(
    {
      minQuantity: between(2, 20),
      bundleQuantity: between(2, 20),
      code: text,
      only: fc.constantFrom('carryout', 'delivery'),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 6 }),
      endsOn: fc.constantFrom('2020-02-29', '2099-12-31', '9999-12-31'),
      membership: text,
    },
    { requiredKeys: [], noNullPrototype: true },
  );
  const anyPrice = fc.record({
    itemName: text,
    category: fc.constantFrom(...CATEGORIES),
    sizeLabel: fc.option(text, { nil: '' }),
    priceCents: between(1, 100_000),
    sourceNote: fc.option(text),
    refreshedAt: fc.option(between(Date.UTC(2000), Date.UTC(2027)).map((ms) => new Date(ms))),
    deal: anyDeal,
    areaSqIn: total,
    weightOz: total,
    slicesPerPizza: fc.option(between(2, 32)),
    isMeal: fc.option(fc.boolean()),
  });
  const anyMenu = fc.uniqueArray(anyPrice, { minLength: 8, selector: priceIdentity });

  test('imports back unchanged, into the same database and into an empty one', async () => {
    const { db } = database();
    const exportBoth = () => Promise.all([exported('places'), exported('prices')]);
    const importBoth = async ([places, menu]: string[]) => {
      expect((await importPlaces(places)).problems).toEqual([]);
      expect((await importPrices(menu)).problems).toEqual([]);
    };
    const property = fc.asyncProperty(anyPlace, anyMenu, async (place, menu) => {
      await empty();
      await db
        .insertInto('places')
        .values({ ...place, id: 'p' })
        .execute();
      await db
        .insertInto('priceEntries')
        .values(menu.map((price) => ({ ...price, placeId: 'p' })))
        .execute();
      const [before, files] = [await everything(), await exportBoth()];

      await importBoth(files);
      expect(await everything()).toEqual(before);
      await empty();
      await importBoth(files);
      expect(await exportBoth()).toEqual(files);
    });
    await fc.assert(property, { seed: 4_001, numRuns: 12 });
  });
});
