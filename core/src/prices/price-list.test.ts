import { aPlace, aPrice, catalogOf, NOW } from '../../../test/support/catalogs';
import { indexPrices } from './price-index';
import { listPrices } from './price-list';

const HOME = { lat: 38.9, lng: -77.26 };
const milesNorth = (miles) => ({ ...HOME, lat: HOME.lat + miles / 69 });

function list(prices, query = {}) {
  const everything = {
    search: '',
    type: 'all',
    category: null,
    kind: null,
    sort: 'price',
    origin: null,
    radiusMiles: null,
  };
  const { length, entryAt, branchCountAt } = listPrices(indexPrices(catalogOf(prices), NOW), {
    ...everything,
    ...query,
  });
  return Array.from({ length }, (_, at) => ({ ...entryAt(at), branches: branchCountAt(at) }));
}
const names = (prices, query?) => list(prices, query).map(({ item }) => item.name);

describe('search', () => {
  const dominos = aPlace({ name: 'Domino’s' });
  const prices = [
    aPrice(dominos, { name: 'Pepperoni', label: 'Large' }),
    aPrice(dominos, { name: 'Jalapeño & Bacon' }),
    aPrice(aPlace({ name: '&pizza' }), { name: 'Ham and Pepperoni Pizza', category: 'frozen' }),
  ];

  test.each([
    ['dominos pepperoni', ['Pepperoni']],
    ["  PEPPERONI domino's ", ['Pepperoni']],
    ['jalapeno', ['Jalapeño & Bacon']],
    ['bacon and jalapeño', ['Jalapeño & Bacon']],
    ['large pep', ['Pepperoni']],
    ['frozen pepperoni', ['Ham and Pepperoni Pizza']],
    ['&pizza', ['Ham and Pepperoni Pizza']],
    ['dominos ham', []],
  ])('"%s" finds %j', (search, found) => {
    expect(names(prices, { search })).toEqual(found);
  });
});

describe('sorting', () => {
  const [near, far] = [
    aPlace({ name: 'Zed', ...milesNorth(1) }),
    aPlace({ name: 'abe', ...milesNorth(5) }),
  ];
  const prices = [
    aPrice(near, { name: 'undated', priceCents: 500, days: null }),
    aPrice(far, { name: 'aging', priceCents: 500, days: 20, weightOz: 11 }),
    aPrice(near, { name: 'fresh', priceCents: 1_200, days: 0, areaSqIn: 232 }),
    aPrice(far, { name: 'cookie', priceCents: 100, days: 40, weightOz: 50, isMeal: false }),
  ];

  test.each([
    ['price', HOME, ['cookie', 'aging', 'undated', 'fresh']],
    ['distance', HOME, ['undated', 'fresh', 'cookie', 'aging']],
    ['distance', null, ['cookie', 'aging', 'undated', 'fresh']],
    ['freshness', HOME, ['fresh', 'aging', 'cookie', 'undated']],
    ['value', HOME, ['fresh', 'aging', 'undated', 'cookie']],
  ])('by %s from %j', (sort, origin, order) => {
    expect(names(prices, { sort, origin })).toEqual(order);
  });

  test('a radius applies only when there is somewhere to measure from', () => {
    expect(names(prices, { radiusMiles: 3, origin: HOME })).toEqual(['undated', 'fresh']);
    expect(names(prices, { radiusMiles: 3 })).toHaveLength(4);
  });
});

test('type, category and kind each narrow the list', () => {
  const prices = [
    aPrice(aPlace({ type: 'grocery' }), { name: 'boxed' }),
    aPrice(aPlace(), { name: 'slice', category: 'slice' }),
    aPrice(aPlace(), { name: 'garden', kinds: ['veggie', 'gluten_free'] }),
  ];
  expect(names(prices, { type: 'grocery' })).toEqual(['boxed']);
  expect(names(prices, { category: 'slice' })).toEqual(['slice']);
  expect(names(prices, { kind: 'gluten_free' })).toEqual(['garden']);
});

describe('folding', () => {
  const branch = (miles) => aPlace({ chainName: 'Chain', ...milesNorth(miles) });

  test('equal prices fold into the nearest branch, counting only those in reach', () => {
    const prices = [4, 1, 9].map((miles) => aPrice(branch(miles), { days: miles / 2 }));
    expect(list(prices, { origin: HOME, radiusMiles: 5 })).toMatchObject([
      { id: prices[1].id, branches: 2 },
    ]);
  });

  test.each([{ priceCents: 1_001 }, { days: 10 }, { label: 'Large' }, { deal: { code: 'X' } }])(
    'a branch with %j keeps its own row',
    (difference) => {
      expect(list([aPrice(branch(1)), aPrice(branch(2), difference)])).toHaveLength(2);
    },
  );

  test('letter case alone does not keep a branch apart', () => {
    const shouting = aPlace({ chainName: 'CHAIN' });
    expect(
      list([
        aPrice(branch(1), { label: 'Large' }),
        aPrice(shouting, { name: 'CHEESE', label: 'LARGE' }),
      ]),
    ).toMatchObject([{ branches: 2 }]);
  });

  test('places that are not of one chain never fold', () => {
    expect(
      list([
        aPrice(aPlace()),
        aPrice(aPlace()),
        aPrice(branch(1)),
        aPrice(aPlace({ chainName: 'Other' })),
      ]),
    ).toHaveLength(4);
  });
});
