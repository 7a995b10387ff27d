import { readFile } from 'node:fs/promises';
import { DESK, openInBrowser } from '../support/drivers/browser';
import { startAppServer } from '../support/drivers/driver';
import { daysAgo } from '../support/fixtures';

let server;
let branches;

beforeEach(async () => {
  server = await startAppServer();
  branches = [];
  for (const [address, days] of [
    ['1 First St', 60],
    ['2 Second St', 50],
    ['3 Third St', 40],
  ]) {
    const branch = await server.addPlace({ name: 'Dough Co', chainName: 'Dough Co', address });
    for (const itemName of ['Cheese', 'Veggie'])
      await server.addPrice(branch, { itemName, refreshedAt: daysAgo(days) });
    branches.push(branch);
  }
});

/** Opens the console and counts in the page what is done: each click, each key, each field typed in. */
async function openCounting(path: string) {
  const app = await openInBrowser(server, {
    path,
    member: await server.addCurator(),
    viewport: DESK,
  });
  await app.page.evaluate(() => {
    window.actions = 0;
    const typedIn = new Set();
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => window.actions++, true);
    addEventListener(
      'input',
      ({ target }) => {
        if (!typedIn.has(target)) window.actions++;
        typedIn.add(target);
      },
      true,
    );
  });
  return {
    ...app,
    actions: () => app.page.evaluate(() => window.actions),
    async type(label: string, text: string) {
      await app.page.getByLabel(label, { exact: true }).click();
      await app.fill(label, text);
    },
  };
}

/** Each branch's prices in cents, or 0 where a price has not been refreshed today. */
async function freshPrices() {
  const prices = await server.db
    .selectFrom('priceEntries')
    .selectAll()
    .where('retiredAt', 'is', null)
    .orderBy('id')
    .execute();
  return branches.map(({ id }) =>
    prices
      .filter(({ placeId }) => placeId === id)
      .map(({ priceCents, refreshedAt }) =>
        refreshedAt.toISOString() > daysAgo(2) ? priceCents : 0,
      ),
  );
}

test('an unchanged place takes one action, and the next place comes up', async () => {
  const app = await openCounting('/curator/recheck');
  await app.sees('1 First St', '3 places to go');
  await app.page.keyboard.press('u');
  await app.sees('2 Second St', '2 places to go');

  expect(await app.actions()).toBe(1);
  expect(await freshPrices()).toEqual([
    [1_200, 1_200],
    [0, 0],
    [0, 0],
  ]);
});

test('a changed price takes three actions', async () => {
  const app = await openCounting('/curator/recheck');
  await app.type('Price of Veggie · 14"', '13.50');
  await app.page.keyboard.press('Enter');
  await app.sees('2 Second St');

  expect(await app.actions()).toBe(3);
  expect(await freshPrices()).toEqual([
    [1_200, 1_350],
    [0, 0],
    [0, 0],
  ]);
});

test('a digit typed the instant that a price takes the focus is kept', async () => {
  const app = await openCounting('/curator/recheck');
  await app.page.getByLabel('Price of Veggie · 14"').evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, '1');
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  await app.page.keyboard.type('3.50');
  expect(await app.typedIn('Price of Veggie · 14"')).toBe('13.50');
});

test('a chain’s whole menu at every branch, with a change and a retirement, takes five', async () => {
  const app = await openCounting('/curator/recheck');
  await app.tap('All 3 branches');
  await app.tap('Retire Cheese · 14"');
  await app.type('Price of Veggie · 14"', '11');
  await app.tap('Save 2 changes');
  await app.sees('All caught up');

  expect(await app.actions()).toBe(5);
  expect(await freshPrices()).toEqual([[1_100], [1_100], [1_100]]);
});

test('pasting a chain’s new menu for every branch takes four, and can be undone', async () => {
  const app = await openCounting('/curator/imports');
  const rows = ['Cheese\t$9.99', 'Veggie\t$10.99', 'Works\t$15'].map(
    (item) => `Dough Co\tWhole pizza\t14"\t${daysAgo(0)}\t${item}`,
  );
  await app.type(
    'Or paste cells',
    ['Chain\tCategory\tSize\tDate\tItem\tPrice', ...rows].join('\n'),
  );
  await app.tap('Preview pasted cells');
  await app.sees('3 new', '6 changed', '154 in²');
  await app.tap('Import prices');
  await app.sees('3 added, 6 changed');

  expect(await app.actions()).toBe(4);
  expect(await freshPrices()).toEqual(Array(3).fill([999, 1_099, 1_500]));

  await app.tap('Undo');
  await app.tap('Undo the import');
  await app.sees('9 undone');
  expect(await freshPrices()).toEqual(Array(3).fill([0, 0]));
});

test('a stranger’s file goes into one store by mapping its columns, and comes out in an export', async () => {
  const app = await openCounting('/curator/imports');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'flyer.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('What;How big;Price\nCheese;14";40,00\nVeggie;14";0\n'),
  });
  for (const [heading, column] of [
    ['What', 'item'],
    ['How big', 'size'],
  ]) {
    await app.tap(`“${heading}” holds: Ignored`);
    await app.tap(column);
  }
  await app.fill('Find a place or chain', 'second');
  await app.tap(/2 Second St/);
  await app.tap('Whole pizza');
  await app.tap('Today');
  await app.tap('1 to check');
  await app.sees('$12.00 → $40.00');
  await app.tap('1 wrong');
  await app.sees('Row 3, column price');
  expect(await app.isDisabled('Import prices')).toBe(true);

  await app.tap('Skip 1 bad row');
  await app.tap('Import prices');
  await app.tap('Done');
  expect(await freshPrices()).toEqual([
    [0, 0],
    [4_000, 0],
    [0, 0],
  ]);

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Export prices'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/2 Second St.*Cheese.*40\.00/);
});

test('a curator who loses a race sees the other’s edit, and keeps their own', async () => {
  const app = await openCounting(`/curator/places/${branches[0].id}/edit`);
  await app.fill('Chain', 'little c');
  await app.tap('Little Caesars');
  await app.page.getByRole('group', { name: 'Map' }).click({ position: { x: 400, y: 40 } });
  await server.db
    .updateTable('places')
    .set({ phone: '703-555-0199', chainName: 'Rival' })
    .execute();
  await app.tap('Save place');
  await app.sees('Another curator has changed this place');

  await app.tap('Show their changes with mine');
  await app.sees('“Rival” was saved here meanwhile.');
  await app.tap('Save place');
  await app.sees('Place saved.');
  const saved = await server.api('GET /places/:id', { params: branches[0] });
  expect(saved).toMatchObject({
    phone: '703-555-0199',
    chainName: 'Little Caesars',
    orderUrl: 'https://littlecaesars.com/',
  });
  expect(saved.lat).toBeGreaterThan(branches[0].lat);
});
