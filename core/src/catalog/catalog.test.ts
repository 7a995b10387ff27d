import { aPlace, aPrice, catalogOf } from '../../../test/support/catalogs';
import { isIntact, openCatalog } from './catalog';
import { catalogWriter } from './catalog-writer';

function pack({ menus, prices, ...heading }) {
  const writer = catalogWriter(heading);
  for (const menu of menus.values()) writer.add(menu);
  return JSON.parse(JSON.stringify(writer.document));
}

const [first, second] = [aPlace(), aPlace()];
const catalog = catalogOf([
  aPrice(first, { id: 9, kinds: ['cheese', 'gluten_free'], areaSqIn: 78.5, days: null }),
  aPrice(first, { id: 3, category: 'deal', deal: { endsOn: '2027-01-07' } }),
  aPrice(second, { id: 4, kinds: ['cheese', 'gluten_free'], isMeal: false, weightOz: 9 }),
  aPrice(second, { id: 5 }),
]);

test('a packed catalog opens as it was', () => {
  expect(openCatalog(pack(catalog), '2027-01-07')).toEqual(catalog);
});

test('a deal is gone the day after it ends', () => {
  expect(openCatalog(pack(catalog), '2027-01-08').prices.map(({ id }) => id)).toEqual([9, 4, 5]);
});

test('a document that is cut short or of another format is not intact', () => {
  const short = pack(catalog);
  short.prices.item.values.pop();
  expect([pack(catalog), short, { ...pack(catalog), format: 0 }].map(isIntact)).toEqual([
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
    const prices = Array.from({ length: 34 }, (_, item) =>
      aPrice(place, {
        name: `Stone-Baked Special No. ${store}-${item}`,
        label: `${item} oz`,
        weightOz: item,
        days: store + item / 40,
      }),
    );
    return { place, prices };
  });
  expect(Buffer.byteLength(JSON.stringify(pack({ ...catalog, menus })))).toBeLessThan(2_000_000);
});
