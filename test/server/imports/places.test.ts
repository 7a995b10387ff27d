import { csv, PLACES, problem, setUpImporter } from './importer';

const { importPlaces, places, everything } = setUpImporter();

test('importing places twice changes nothing', async () => {
  expect((await importPlaces(PLACES)).counts.added).toBe(3);
  const before = await everything();
  expect((await importPlaces(PLACES)).counts).toMatchObject({ added: 0, changed: 0, unchanged: 3 });
  expect(await everything()).toEqual(before);
});

test('name and address find a place in any letter case, and empty cells erase nothing', async () => {
  await importPlaces(PLACES);
  const { rows } = await importPlaces(
    csv('Name,Type,Chain,Address,Active', "TONY'S,Restaurant,,2  elm st,no"),
  );
  expect(rows).toMatchObject([{ outcome: 'changed', detail: 'Restaurant · Sets active' }]);
  expect((await places())[1]).toMatchObject({
    name: "Tony's",
    chainName: "Tony's",
    lat: 38.8,
    active: false,
  });
});

test('any bad row stops the import', async () => {
  const { problems } = await importPlaces(
    csv(
      'name,type,address,lat,lng,order_url',
      'Good,grocery,1 A St,38.9,-77.2,',
      'Far,grocery,2 A St,40.7,-77.2,',
      'Half,grocery,3 A St,38.9,,',
      'Odd,bakery,4 A St,38.9,-77.2,javascript:alert(1)',
      'Twin,grocery,5 A St,38.9,-77.2,',
      'Twin,grocery,5 A St,38.8,-77.2,',
    ),
  );
  expect(problems).toEqual([
    problem(3, 'lat', 'Outside the county'),
    problem(4, 'lng', 'both coordinates'),
    problem(5, 'type', 'restaurant, grocery'),
    problem(5, 'order_url', 'https://'),
    problem(6, 'lat', 'Rows 6 and 7 disagree'),
    problem(7, 'lat', 'Rows 6 and 7 disagree'),
  ]);
  expect(await places()).toEqual([]);
});

describe('places without coordinates', () => {
  const at = (...addresses: string[]) =>
    csv('name,type,address', ...addresses.map((address) => `Luna,restaurant,${address}`));

  test('go through the geocoder, unless they are known already', async () => {
    await importPlaces(PLACES);
    const locate = jest.fn().mockResolvedValue({ lat: 38.85, lng: -77.35 });
    const onProgress = jest.fn();
    await importPlaces(at('1 Oak St', '9 New Rd'), { geocoder: { locate }, onProgress });
    expect(locate.mock.calls).toEqual([['9 New Rd']]);
    expect(onProgress).toHaveBeenCalledWith({ step: 'Looking up addresses', share: 1 });
    expect((await places()).at(-1)).toMatchObject({ address: '9 New Rd', lat: 38.85, lng: -77.35 });
  });

  test.each([
    ['is off', undefined],
    ['finds nothing', { locate: async () => null }],
    ['finds another state', { locate: async () => ({ lat: 40.7, lng: -74 }) }],
  ])('are bad rows if the geocoder %s', async (_, geocoder) => {
    const { problems } = await importPlaces(at('9 New Rd'), { geocoder });
    expect(problems).toEqual([problem(2, 'lat', 'Fill in lat and lng')]);
  });

  test('are not skipped merely because the geocoder is down', async () => {
    const geocoder = { locate: () => Promise.reject(new Error('No answer')) };
    await expect(importPlaces(at('9 New Rd'), { geocoder, skipInvalid: true })).rejects.toThrow(
      'not answering',
    );
  });

  test('are limited to a thousand', async () => {
    const addresses = Array.from({ length: 1_001 }, (_, number) => `${number} New Rd`);
    await expect(importPlaces(at(...addresses))).rejects.toThrow('More than 1,000');
  });
});
