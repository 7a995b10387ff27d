import { aPlace, aPrice, catalogOf, documentOf } from '../../../test/support/catalogs';
import { isIntact, openCatalog } from './catalog';

const [first, second] = [aPlace(), aPlace()];
const prices = [
  aPrice(first, { id: 9, kinds: ['cheese', 'gluten_free'], areaSqIn: 78.5, days: null }),
  aPrice(first, { id: 3, category: 'deal', deal: { endsOn: '2027-01-07' } }),
  aPrice(second, { id: 4, kinds: ['cheese', 'gluten_free'], isMeal: false, weightOz: 9 }),
  aPrice(second, { id: 5 }),
];

test('a packed catalog opens as it was', () => {
  const catalog = openCatalog(documentOf(prices), '2027-01-07');
  expect(catalog.prices).toEqual(prices);
  expect([...catalog.menus]).toEqual([
    [first.id, { place: first, prices: prices.slice(0, 2) }],
    [second.id, { place: second, prices: prices.slice(2) }],
  ]);
});

test('menus come by name, and each row keeps its own id, item and size', () => {
  const ended = aPrice(aPlace({ name: 'Mid' }), { name: 'Gone', deal: { endsOn: '2027-01-01' } });
  const [zed, abe] = ['Zed', 'abe'].map((name) => aPrice(aPlace({ name }), { name, label: name }));
  const { prices: rows, items, sizes } = catalogOf([zed, ended, abe]);
  expect(rows).toEqual([abe, zed]);
  expect(rows.map((_, row) => [items.values[items.at[row]], sizes.values[sizes.at[row]]])).toEqual(
    rows.map(({ item, size }) => [item, size]),
  );
});

test('a deal is gone the day after it ends', () => {
  expect(openCatalog(documentOf(prices), '2027-01-08').prices.map(({ id }) => id)).toEqual([
    9, 4, 5,
  ]);
});

test('a document that is cut short or of another format is not intact', () => {
  const short = documentOf(prices);
  short.prices.item.values.pop();
  expect([documentOf(prices), short, { ...documentOf(prices), format: 0 }].map(isIntact)).toEqual([
    true,
    false,
    false,
  ]);
});

test('20,000 prices fit one 2 MB entry of Android’s storage, even if no two share a name or a date', () => {
  const menus = Array.from({ length: 600 }, (_, store) => {
    const place = aPlace({
      orderUrl: `https://example.com/stores/virginia/${store}`,
      phone: '+17035550100',
    });
    return Array.from({ length: 34 }, (_, item) =>
      aPrice(place, {
        name: `Stone-Baked Special No. ${store}-${item}`,
        label: `${item} oz`,
        weightOz: item,
        days: store + item / 40,
      }),
    );
  });
  expect(Buffer.byteLength(JSON.stringify(documentOf(menus.flat())))).toBeLessThan(2_000_000);
});
