import fc from 'fast-check';
import { CATEGORIES } from '../prices/price-entry';
import { priceFieldsSchema } from '../prices/price-schema';
import { itemFacts, type ItemDescription, type ItemFacts, type SizeName } from './item-facts';

type Fields = Partial<ItemDescription>;

const SIZE_NAMES: SizeName[] = [
  { name: 'Lg', diameterIn: 15 },
  { name: 'Medium', diameterIn: 12 },
  { name: 'Large', diameterIn: 14 },
  { name: 'Large Pan', diameterIn: 13 },
  { name: 'Family Size', diameterIn: 18 },
];

const PIZZA: ItemDescription = {
  itemName: 'House Pizza',
  sizeLabel: '',
  category: 'whole_pizza',
  deal: {},
  areaSqIn: null,
  weightOz: null,
  slicesPerPizza: null,
  isMeal: null,
};

function facts(fields: Fields): ItemFacts {
  return itemFacts({ ...PIZZA, ...fields }, SIZE_NAMES);
}

function round(diameterIn: number, pizzas = 1): number {
  return Number((pizzas * Math.PI * (diameterIn / 2) ** 2).toFixed(1));
}

describe('area', () => {
  test.each([
    '13"',
    '13″',
    '13”',
    "13''",
    '13 in.',
    '13-INCH',
    '13&quot;',
    '33.02 cm',
    '13" (33 cm)',
    'Large (13")',
  ])('the label %s is a 13-inch pizza', (sizeLabel) => {
    expect(facts({ sizeLabel }).areaSqIn).toBe(132.7);
  });

  test.each([
    ['11½"', round(11.5)],
    ['11,5 in', round(11.5)],
    ['11x17', 187],
    ['11" × 17"', 187],
    ['30 x 40 cm', 186],
    ['15" square', 225],
    ['15" square cut', round(15)],
    ['3 x 11"', round(11, 3)],
    ['11" x 2', round(11, 2)],
    ['2 x 11x17', 374],
    ['7", 3 count', round(7, 3)],
    ['2 x 15 oz, 11"', round(11, 2)],
    ['Large', round(15)],
    ['MED.', round(12)],
    ['Large Pan', round(13)],
    ['2 Family', round(18, 2)],
    ['Large - 17', round(17)],
  ])('the label %s is %d in²', (sizeLabel, area) => {
    expect(facts({ sizeLabel }).areaSqIn).toBe(area);
  });

  test.each([
    '',
    '13',
    'X-Large',
    'Extra Lg',
    'Small',
    'Medium or Large',
    '11"/13"',
    '11 or 13 inch',
    '9, 11, 13 in',
    '11-13"',
    '130"',
    '2"',
    '6 x 11"',
    '2 x Large',
    'Large 11',
    'Large Sicilian',
    '13" (2)',
  ])('the label "%s" gives no area', (sizeLabel) => {
    expect(facts({ sizeLabel }).areaSqIn).toBeNull();
  });

  test.each([
    ['Harbor Pizza (17 Large)', round(17)],
    ['#17 Large Harbor Pizza', round(15)],
    ['No. 2 Large Harbor Pizza', round(15)],
    ['Three Medium 4-Topping Pies', round(12, 3)],
    ['Two 13" Pizzas, 3 Toppings Each', round(13, 2)],
    ['12 Medium Pizzas', round(12, 12)],
    ['3 Medium Pizzas, $7.49 each', round(12)],
    ['Pick 2 or more Medium Pizzas', round(12)],
    ['Medium Pizza & 2 Large Lemonades', round(12)],
    ['13" Pizza and an 8" Sub', round(13)],
    ['13" Harbor Pizza (6 slices)', round(13)],
    ['#3 Large Greek Pizza', round(15)],
    ['3. Large Greek Pizza', round(15)],
    ['3. 13" Greek Pizza', round(13)],
    ['3 Large Greek Pizzas', round(15, 3)],
    ['2 Medium', round(12, 2)],
    ['2 Medium 2-Topping', round(12, 2)],
    ['Any 2 Medium Specialty', round(12, 2)],
    ['3 Large Greek Pizza', null],
    ['3 Large Greek', null],
    ['3) Large Greek Pizza', null],
    ['3 13" Greek Pizza', null],
    ['"Route 12" Special', null],
    ['The “Route Twelve” Special', null],
    ['"Route 12" Special, 13"', round(13)],
    ['Large "Route 12" Pizzas', round(15)],
    ['"The Works" 13"', round(13)],
    ['"The Big 13" Pie"', round(13)],
    ['31 Harbor Pizza', null],
    ['7 Large Harbor Pizza', null],
    ['Buy one 13" pizza, get one free', null],
    ['13" Harbor & a Small Cheese', null],
    ['Half of a 17" Pie', null],
  ])('the name %s gives %p', (itemName, area) => {
    expect(facts({ itemName }).areaSqIn).toBe(area);
  });

  test.each<[Fields, number | null]>([
    [{ itemName: '17" Pizza', sizeLabel: '13"' }, round(13)],
    [{ itemName: '17" Pizza', sizeLabel: 'Large' }, round(17)],
    [{ itemName: 'Large Pizza', sizeLabel: 'XL' }, null],
    [{ itemName: '2 Harbor Pizzas', sizeLabel: '13"' }, round(13, 2)],
    [{ itemName: '2 Harbor Pizzas', sizeLabel: '2 x 13"' }, round(13, 2)],
    [{ itemName: '2 Large Harbor', sizeLabel: '2 x 13"' }, round(13, 2)],
    [{ itemName: '2 7" Harbor Pizza', category: 'frozen' }, round(7, 2)],
    [{ itemName: '"Route 12" Special', sizeLabel: 'Large' }, round(15)],
    [{ sizeLabel: 'Medium', deal: { bundleQuantity: 3 } }, round(12, 3)],
    [{ sizeLabel: '2 Medium', deal: { bundleQuantity: 2 } }, round(12, 2)],
    [{ sizeLabel: '2 Medium', deal: { bundleQuantity: 3 } }, null],
    [{ sizeLabel: '2 Medium', deal: { minQuantity: 2 } }, round(12)],
    [{ sizeLabel: '20"', category: 'slice' }, null],
    [{ sizeLabel: '20"', itemName: 'Harbor Pizza by the Slice' }, null],
    [{ sizeLabel: '20"', category: 'slice', slicesPerPizza: 8 }, round(20, 1 / 8)],
    [{ sizeLabel: '20" (8 slices)', category: 'slice', slicesPerPizza: 8 }, round(20, 1 / 8)],
    [{ sizeLabel: '20"', itemName: 'Two Plain Slices', slicesPerPizza: 8 }, round(20, 2 / 8)],
    [{ sizeLabel: '4x6', category: 'slice', slicesPerPizza: 8 }, null],
  ])('%j gives %p', (fields, area) => {
    expect(facts(fields).areaSqIn).toBe(area);
  });
});

describe('weight', () => {
  test.each([
    ['18.35  OZ', 18.35],
    ['1 lb 3 oz', 19],
    ['1 1/4 lbs', 20],
    ['¾ lb', 12],
    ['.5 lb', 8],
    ['1,5 kg', 52.91],
    ['1,200 g', 42.33],
    ['19 oz (1 lb 3 oz) 539g', 19],
    ['2/15 oz', 30],
    ['15 oz x 3', 45],
    ['3 ct/15 oz', 15],
    ['3 pack, 15 oz each', 45],
    ['15 oz (pack of 3)', null],
    ['30/15 oz', null],
    ['13-15 oz', null],
    ['15 oz or 25 oz', null],
    ['24 fl oz', null],
    ['900 lb', null],
  ])('the label %s gives %p', (sizeLabel, ounces) => {
    expect(facts({ sizeLabel }).weightOz).toBe(ounces);
  });

  test.each<[Fields, number | null]>([
    [{ itemName: 'Harbor Pizza, 21 oz', sizeLabel: '19 oz' }, 19],
    [{ itemName: 'Harbor Pizza, 21 oz, 30g protein' }, 21],
    [{ itemName: 'Harbor Pizza, 2 count', sizeLabel: '13 oz' }, 13],
    [{ itemName: '2 Harbor Pizzas', sizeLabel: '13 oz', category: 'frozen' }, 13],
    [{ itemName: '2 Harbor Pizzas', sizeLabel: '13 oz', category: 'deal' }, null],
    [{ sizeLabel: '13 oz', deal: { bundleQuantity: 2 } }, 26],
    [{ itemName: 'Harbor Pizza, 24 oz Cola' }, null],
    [{ itemName: 'Harbor Pizza and a 24 oz Fizzo' }, null],
  ])('%j gives %p', (fields, ounces) => {
    expect(facts(fields).weightOz).toBe(ounces);
  });
});

test('reads each fact on its own', () => {
  expect(facts({ itemName: '13" Cheese Pizza', sizeLabel: 'GF, 22 oz' })).toEqual({
    areaSqIn: 132.7,
    weightOz: 22,
    kinds: ['cheese', 'gluten_free'],
    isMeal: true,
  });
});

test("a curator's corrections win as they are", () => {
  const corrections = { areaSqIn: 100.25, weightOz: 9.125, isMeal: false };
  const bundle = { sizeLabel: '13", 22 oz', deal: { bundleQuantity: 2 } };
  expect(facts({ ...bundle, ...corrections })).toMatchObject(corrections);
  expect(facts({ itemName: 'Pizza Bagels', isMeal: true }).isMeal).toBe(true);
});

test('any text gives a size that the schema accepts, or none', () => {
  const word = fc.constantFrom(
    '"',
    ' ',
    ' x ',
    '/',
    '.',
    ' oz',
    ' kg',
    ' ct',
    ' large',
    ' pizzas',
    ' slices',
  );
  const labelLike = fc.string({ unit: fc.oneof(word, fc.nat(120).map(String)) });
  const text = fc.oneof(fc.string({ unit: 'binary' }), labelLike);
  const item = fc.record({
    itemName: text,
    sizeLabel: text,
    category: fc.constantFrom(...CATEGORIES),
    deal: fc.constantFrom({}, { bundleQuantity: 20 }),
    slicesPerPizza: fc.constantFrom(null, 32),
  });
  const sizeSchema = priceFieldsSchema.pick({ areaSqIn: true, weightOz: true });
  fc.assert(
    fc.property(item, (fields) => sizeSchema.safeParse(facts(fields)).success),
    { seed: 14, numRuns: 2_000 },
  );
});
