import { COUNTY_CENTER } from '@pizza/core/county/boundary';
import { launch, startAppServer } from '../support/drivers/driver';
import { eventually } from '../support/eventually';
import { daysAgo } from '../support/fixtures';
import type { TestServer } from '../support/server';
import { addPizzeriaAndGrocery, RESTON } from '../support/steps';

const SEARCH = 'Search pizzas or places';

let server: TestServer;
beforeEach(async () => {
  server = await startAppServer();
});

test('acceptance 1: with no data, the list says that there are no prices yet', async () => {
  const app = await launch(server);
  await app.sees('No prices yet for this area.');
});

test('acceptance 3: a 40-day-old entry is Stale, greyed, and after a fresh one of its price', async () => {
  const place = await server.addPlace();
  await server.addPrice(place, { itemName: 'Old Pie', sizeLabel: '', refreshedAt: daysAgo(40) });
  await server.addPrice(place, { itemName: 'New Pie', sizeLabel: '' });

  const app = await launch(server);
  await app.seesRows('price-row', [
    /New Pie.*Fresh/,
    /Old Pie.*Stale · Public menu · refreshed 40 days ago/,
  ]);
  expect(await app.colorOf('New Pie')).toBe('#2A1F1A');
  expect(await app.colorOf('Old Pie')).toBe('#6A5B50');
});

test('acceptance 4: Grocery leaves only groceries, on the list and on the map', async () => {
  await addPizzeriaAndGrocery(server);
  const app = await launch(server);
  await app.seesRows('price-row', ['Boxed Cheese', 'Hot Jalapeño']);

  await app.tap('Grocery');
  await app.seesRows('price-row', ['Boxed Cheese']);
  await app.tap('Map');
  await app.seesRows('place-row', ['Acme Market']);
  await eventually(async () => expect((await app.map()).pins).toEqual(['Acme Market, Grocery']));

  await app.tap('Acme Market, Grocery');
  await app.sees('Confirm final total with the provider.', 'Boxed Cheese');
  await app.relaunch();
  await app.seesRows('price-row', ['Boxed Cheese']);
});

test('acceptance 5: with location denied, the map centers on the county and lists by name', async () => {
  await addPizzeriaAndGrocery(server);
  await server.addPlace({ name: 'Middle Oven', ...RESTON });
  const app = await launch(server);

  await app.tap('Map');
  await app.sees('Location is off.');
  await app.seesRows('place-row', ['Acme Market', /Middle Oven.*No prices yet/, 'Zesty Pies']);
  const { center } = await eventually(app.map);
  expect(center.lat).toBeCloseTo(COUNTY_CENTER.lat, 2);
  expect(center.lng).toBeCloseTo(COUNTY_CENTER.lng, 2);
});

test('acceptance 12: offline, a relaunch shows the saved list with a banner, and rating is off', async () => {
  const { pizzeria } = await addPizzeriaAndGrocery(server);
  await server.addRating(pizzeria, { comment: 'Worth the drive' });
  const app = await launch(server, { isInstalled: true });
  await app.tap(/Hot Jalapeño/);
  await app.sees('Worth the drive');
  expect(await app.isDisabled('Rate this place')).toBe(false);

  await app.setOffline(true);
  for (let launches = 0; launches < 10; launches++) {
    await app.relaunch();
    await app.sees(/Offline – showing prices saved at .*\d:\d\d [AP]M/);
    await app.seesRows('price-row', ['Boxed Cheese', 'Hot Jalapeño']);
  }
  await app.tap('Sort by: Price');
  await app.tap('Freshness');
  await app.seesRows('price-row', ['Hot Jalapeño', 'Boxed Cheese']);
  await app.fill(SEARCH, 'jalapeno ZESTY');
  await app.seesRows('price-row', ['Hot Jalapeño']);
  await app.tap(/Hot Jalapeño/);
  await app.sees('Connect to post', 'Worth the drive');
  expect(await app.isDisabled('Rate this place')).toBe(true);

  await app.setOffline(false);
  await app.doesNotSee('Offline –');
});

test('a plan for six takes two taps, adds up, and works offline', async () => {
  await addPizzeriaAndGrocery(server);
  const app = await launch(server);
  await app.tap('Plan');
  await app.tap('6 people');
  await app.seesRows('plan', [
    /Acme Market.*\$2\.52 a person.*3 × Boxed Cheese.*Subtotal.* \$14\.97 Tax \$0\.15 Fees \$0\.00 Estimated total \$15\.12 Fresh.*Confirm final total/,
    /Zesty Pies.*3 × Hot Jalapeño.*Tax \$3\.90.*Estimated total \$42\.87/,
  ]);

  await app.setOffline(true);
  await app.tap('Hot');
  await app.tap('Pickup or delivery: Pickup');
  await app.tap('Delivery');
  await app.seesRows('plan', [/Zesty Pies.*Fees Unknown Estimated total \$42\.87 \+ fee/]);
});
