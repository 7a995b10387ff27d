import { keyedHash } from '@pizza/server/accounts/keyed-hash';
import { createThrottle } from '@pizza/server/http/throttle';
import { findPlaces } from '@pizza/server/imports/osm/find-places';
import { askOverpass } from '@pizza/server/imports/osm/overpass';
import { csv, PLACES, setUpImporter } from './importer';
import { pizzeria, startOverpass } from './overpass-server';

const { database, importPlaces, places, everything } = setUpImporter();

const ask = async (url: string | null) =>
  findPlaces(
    database().db,
    await askOverpass(url, createThrottle(database().pool, keyedHash('a secret'))),
  );

async function importFound(...elements: object[]) {
  const { url } = await startOverpass({ elements });
  return importPlaces(await ask(url));
}

test('one request, which names the app, asks for pizzerias and supermarkets in the county', async () => {
  const { url, requests } = await startOverpass({ elements: [] });
  await ask(url);
  expect(requests).toEqual([
    {
      method: 'POST',
      userAgent: expect.stringContaining('FairfaxPizzaPrices'),
      query: expect.stringMatching(
        /\[out:json].*"pizza".*"supermarket".*\(38.6,-77.54,39.06,-77.03\).*out center;/s,
      ),
    },
  ]);
});

test('points and buildings become places', async () => {
  const address = {
    'addr:housenumber': '5',
    'addr:street': 'Mill St',
    'addr:city': 'Vienna',
    'addr:postcode': '22180',
  };
  await importFound(
    pizzeria(1, {
      name: 'Sole',
      phone: '+1 703 555 0101;+1 703 555 0102',
      website: 'https://sole.example',
      ...address,
    }),
    {
      type: 'way',
      id: 2,
      center: { lat: 38.96, lon: -77.35 },
      tags: { shop: 'supermarket', name: 'ALDI' },
    },
  );
  expect(await places()).toMatchObject([
    {
      name: 'Sole',
      type: 'restaurant',
      address: '5 Mill St, Vienna, VA 22180',
      phone: '+1 703 555 0101',
      orderUrl: 'https://sole.example',
      osmId: 'node/1',
    },
    {
      type: 'grocery',
      chainName: 'Aldi',
      address: 'Near Reston, VA (38.9600, -77.3500)',
      lng: -77.35,
      osmId: 'way/2',
    },
  ]);
});

test('unusable details, places outside the county and doubles are left out', async () => {
  const { problems } = await importFound(
    pizzeria(1, { name: 'Sole', phone: '703 555 0101 or '.repeat(4), website: 'see the door' }),
    pizzeria(2, { name: 'Sole Pizzeria' }, 38.9002),
    pizzeria(3, { name: 'Far Away' }, 37.98, -122.58),
    pizzeria(4, { name: 'CafÃ©' }),
    pizzeria(5, {}),
  );
  expect(problems).toEqual([]);
  expect(await places()).toMatchObject([{ name: 'Sole', phone: null, orderUrl: null }]);
});

test('a known place is recognised nearby under a like name, and only its blanks are filled', async () => {
  await importPlaces(PLACES);
  const { counts } = await importFound(
    pizzeria(1, { name: 'Luna Pizzeria', phone: '555' }, 38.9005),
    pizzeria(2, { name: 'Next Door' }),
    pizzeria(3, { name: 'Luna' }, 38.95),
  );
  expect(counts).toMatchObject({ added: 2, changed: 1 });
  expect((await places())[0]).toMatchObject({
    name: 'Luna',
    lat: 38.9,
    phone: '555',
    osmId: 'node/1',
  });
});

test('of two known branches close together, each is matched with its own', async () => {
  await importPlaces(csv(PLACES, 'Luna,restaurant,,10 Oak St,38.902,-77.26'));
  await importFound(pizzeria(10, { name: 'Luna' }, 38.902), pizzeria(1, { name: 'Luna' }));
  const linked = Object.fromEntries((await places()).map(({ address, osmId }) => [address, osmId]));
  expect(linked).toMatchObject({ '1 Oak St': 'node/1', '10 Oak St': 'node/10' });
});

test("a curator's edits are kept, even once the place is mapped twice", async () => {
  const tags = { name: 'Sole', phone: '555' };
  await importFound(pizzeria(2, tags));
  const edits = { name: 'Stella', address: '9 New Rd', lat: 38.7, phone: null, active: false };
  await database().db.updateTable('places').set(edits).execute();
  const before = await everything();
  expect((await importFound(pizzeria(1, tags), pizzeria(2, tags))).counts.unchanged).toBe(1);
  expect(await everything()).toEqual(before);
});

test.each([
  ['a timeout with part of the data', 200, 'is busy', 2],
  ['an error page', 504, 'did not answer', 2],
  ['a 429, after which it rests', 429, 'is busy', 1],
])('%s gives a message', async (_, status, message, requestCount) => {
  const remark = 'runtime error: Query timed out in "query" at line 4 after 46 seconds.';
  const { url, requests } = await startOverpass(
    { elements: [pizzeria(1, { name: 'Sole' })], remark },
    status,
  );
  await expect(ask(url)).rejects.toThrow(message);
  await expect(ask(url)).rejects.toThrow(message);
  expect(requests).toHaveLength(requestCount);
});

test('it says so when it is switched off', async () => {
  await expect(ask(null)).rejects.toThrow('set OVERPASS_URL');
});
