import { SHEET_LIMITS, type SheetKind } from '@pizza/core/imports/columns';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import { toCsv } from './csv';
import { SheetError } from './grid';
import { cellReader, readSheet } from './sheet';

const SEEDED = { seed: 14, numRuns: 200 };
const HEADER = ['place', 'item', 'category', 'price'];
const ROW = ['Luna', 'Cheese', 'slice', '3.5'];

const sheetOf = (file: string | Uint8Array, kind: SheetKind = 'prices') =>
  readSheet(Buffer.from(file), kind, { defaults: {} });

const cellsOf = async (file: string | Uint8Array, kind?: SheetKind) =>
  (await sheetOf(file, kind)).rows.map(({ cells }) => cells);

const bytesOf = async (workbook: { toBlob(): Promise<Blob> }) =>
  Buffer.from(await (await workbook.toBlob()).arrayBuffer());

/** A workbook of one price, with more rows that are given as XML. */
async function workbookWith(rowsXml: string) {
  const parts = unzipSync(await bytesOf(writeWorkbook([HEADER, ROW])));
  const name = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[name]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(xml) }, { level: 1 }));
}

afterEach(() => jest.restoreAllMocks());

describe('the header', () => {
  test('is found under a title, and rows keep the numbers that a spreadsheet shows', async () => {
    const sheet = await sheetOf('Price\nSeen Monday, by Ann, at noon\n\nItem;Cost\n;\nCheese;3,50');
    expect(sheet).toMatchObject({
      headerRow: 4,
      mapping: ['item', 'price'],
      rows: [{ number: 6, cells: ['Cheese', '3,50'] }],
    });
  });

  test('is not mistaken for a row that holds a familiar word', async () => {
    const cells = await cellsOf('Business,Kind,Where\nLuna,restaurant,1 Oak St', 'places');
    expect(cells).toEqual([['Luna', 'restaurant', '1 Oak St']]);
  });

  test('is not mistaken for a fuller row', async () => {
    expect(await cellsOf(',Thing,Amount\n0,Cheese,3.50')).toEqual([['0', 'Cheese', '3.50']]);
  });

  test('is left out where joined files repeat it', async () => {
    expect(await cellsOf('\uFEFFitem,price\nCheese,3\n'.repeat(2))).toHaveLength(2);
  });

  test('is asked for when there is none, so that the first price is not lost', async () => {
    await expect(sheetOf('Cheese\t3.50\nVeggie\t4.00')).rejects.toThrow('no header');
  });
});

describe('text', () => {
  test.each([
    ['item,size,price\nCheese,16",9', ['Cheese', '16"', '9']],
    ['item,size,price\n"16" Cheese, thin",,9', ['16" Cheese, thin', '', '9']],
    ['item\tsize\tprice\n"The Works" Pizza\t16"\t9', ['"The Works" Pizza', '16"', '9']],
    ['item\tsize\tprice\n"""Big"" 16""\nPie"\t"16"""\t9', ['"Big" 16"\nPie', '16"', '9']],
  ])('the quotation marks of %j are understood', async (file, cells) => {
    expect(await cellsOf(file)).toEqual([cells]);
  });

  test.each(['Cheese,"16"",9\nVeggie,"14"",8', '"Cheese,16,9', '"The Works" Pizza,16",9'])(
    'a cell that swallows its neighbours is refused: %j',
    async (rows) => {
      await expect(sheetOf(`item,size,price\n${rows}`)).rejects.toMatchObject({
        row: 2,
        message: expect.stringContaining('quotation mark'),
      });
    },
  );

  test('a row that an unquoted comma has shifted is refused', async () => {
    const { rows } = await sheetOf('item,price,size\nCheese,18,50,\nVeggie,9,');
    expect(rows.flatMap(({ problems }) => problems)).toMatchObject([
      { row: 2, cause: expect.stringContaining('more cells than the header') },
    ]);
  });

  test.each([
    ['is empty', Buffer.from(' \n\n')],
    ['not UTF-8', Buffer.from('\uFEFFitem,price', 'utf16le')],
    ['workbook cannot be read', Buffer.from('PK\x03\x04 and no more')],
  ])('a file is refused with “%s”', async (cause, file) => {
    await expect(sheetOf(file)).rejects.toThrow(cause);
  });
});

describe('a workbook', () => {
  test('gives numbers and dates as the spreadsheet shows them', async () => {
    const date = (moment: string) => ({ value: new Date(moment), format: 'mm/dd/yyyy' });
    const row = [0.1 + 0.2, true, date('2027-01-07'), date('2027-01-07T10:10Z')];
    expect(await cellsOf(await bytesOf(writeWorkbook([HEADER, row])))).toEqual([
      ['0.3', 'true', '2027-01-07', '2027-01-07T10:10:00'],
    ]);
  });

  test('shows a formula that failed, which is not the same as an empty cell', async () => {
    const file = await workbookWith('<row r="3"><c r="A3" t="e"><f>NA()</f><v>#N/A</v></c></row>');
    expect(await cellsOf(file)).toEqual([ROW, ['#N/A', '', '', '']]);
  });

  test('is read from the one sheet that holds the table', async () => {
    const notes = { sheet: 'Notes', data: [['Seen on Monday']] };
    const table = (sheet: string) => ({ sheet, data: [HEADER, ROW] });
    expect(await cellsOf(await bytesOf(writeWorkbook([notes, table('May')])))).toEqual([ROW]);
    const twoTables = await bytesOf(writeWorkbook([table('May'), table('June')]));
    await expect(sheetOf(twoTables)).rejects.toThrow('“May” and “June” each look like prices');
  });
});

describe('the limits', () => {
  test('20 MB', async () => {
    await expect(sheetOf(Buffer.alloc(20 * 2 ** 20 + 1))).rejects.toThrow('larger than 20 MB');
  });

  test('200,000 rows, not counting empty ones', async () => {
    const full = `item,price\n\n,\n${'a,1\n'.repeat(200_000)}`;
    expect((await sheetOf(full)).rows.length).toBe(200_000);
    await expect(sheetOf(`${full}a,1`)).rejects.toThrow('more than 200,000 rows');
  });

  test('rows are counted before what follows them is parsed', async () => {
    jest.replaceProperty(SHEET_LIMITS, 'rows', 10);
    const rows = Array.from({ length: 99 }, (_, at) => `<row><c r="A${at + 3}"><v>1</v></c></row>`);
    await expect(sheetOf(await workbookWith(`${rows.join('')}</broken>`))).rejects.toThrow(
      '10 rows',
    );
    await expect(sheetOf(`item,price\n${'a,1\n'.repeat(99)}"broken`)).rejects.toThrow('10 rows');
  });

  test('100,000 characters in a row', async () => {
    await expect(sheetOf(`item,price\n${','.repeat(100_000)}`)).rejects.toThrow('row is longer');
  });

  test('200 columns', async () => {
    await expect(sheetOf(`item,price\n${'a,'.repeat(200)}`)).rejects.toThrow('200 columns');
  });

  test("a workbook's unpacked size, whatever the archive declares", async () => {
    jest.replaceProperty(SHEET_LIMITS, 'unpackedBytes', 100_000);
    const file = await workbookWith(' '.repeat(100_000));
    await expect(sheetOf(file)).rejects.toThrow('unpacks to more than');

    // The size is stated before each of the two mentions of the part's name.
    file.writeUInt32LE(500, file.indexOf('xl/worksheets/sheet1.xml') - 8);
    file.writeUInt32LE(500, file.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    await expect(sheetOf(file)).rejects.toThrow('unpacks to more than');
  });

  test.each(['<row r="9000"><c r="XFD9000"><v>1</v></c></row>', '<row r="999999999"></row>'])(
    'a small workbook that spans a vast grid: %s',
    async (xml) => {
      await expect(sheetOf(await workbookWith(xml))).rejects.toThrow('12 million cells');
    },
  );
});

test('any file gives rows or a message', async () => {
  const workbook = await workbookWith('');
  const pieces = fc.constantFrom(...HEADER, ...ROW, ...',;\t"\r\n \0\uFEFF');
  const files = fc.oneof(
    fc.uint8Array(),
    fc.string({ unit: pieces, size: 'medium' }),
    fc
      .nat(workbook.length - 1)
      .map((damaged) => workbook.map((byte, at) => (at === damaged ? ~byte : byte))),
  );
  const property = fc.asyncProperty(files, (file) =>
    sheetOf(file).then(
      ({ headings, mapping }) => expect(mapping).toHaveLength(headings.length),
      (error) => expect(error).toBeInstanceOf(SheetError),
    ),
  );
  await fc.assert(property, SEEDED);
});

test('any cell reads back as it was written', async () => {
  const texts = fc
    .string({ unit: fc.constantFrom(...`a1 ,;|\t\n"'=+-@`) })
    .map((text) => text.trim());
  const property = fc.asyncProperty(fc.array(texts), async (items) => {
    const rows = items.map((item) => ({ item, price: 1 }));
    const sheet = await sheetOf(toCsv(['item', 'price'], rows));
    expect(sheet.rows.map(cellReader(sheet, 'item'))).toEqual(items);
  });
  await fc.assert(property, SEEDED);
});
