import fc from 'fast-check';
import { formatCents, plainDollars, readDollars } from './money';
import { read } from './reading';

const SEEDED = { seed: 1850, numRuns: 1_000 };

test.each(['18.50', '$18.50', '18,50', '18.5', ' $ 18.50 ', '18,50 $', 'USD 18.50', '18.5000'])(
  '“%s” is 1,850 cents',
  (typed) => expect(readDollars(typed)).toEqual(read(1_850)),
);

test.each([
  ['18', 1_800],
  ['.99', 99],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
])('“%s” is %i cents', (typed, cents) => expect(readDollars(typed)).toEqual(read(cents)));

test.each(['1,850', '1.850', '18.500'])('“%s” could mean two amounts', (typed) =>
  expect(readDollars(typed)).toMatchObject({ problem: expect.stringContaining('two amounts') }),
);

test.each(['18 50', '', '$', '.', '-5', '1e3', '2 for 10', '5-7', '€5', '18.5001', '1,2,3'])(
  '“%s” is not an amount',
  (typed) =>
    expect(readDollars(typed)).toMatchObject({
      problem: 'Enter an amount in dollars, like 18.50.',
    }),
);

test('cents are shown as dollars', () => {
  expect([5, 123_450, -250].map(formatCents)).toEqual(['$0.05', '$1,234.50', '−$2.50']);
});

test('any text gives whole cents or a message', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d$., -]{1,9}$/));
  const property = fc.property(texts, (text) => {
    const reading = readDollars(text);
    expect(reading.ok ? String(reading.value) : reading.problem).toMatch(/^\d+$|like 18\.50\.$/);
  });
  fc.assert(property, SEEDED);
});

test('any amount reads back as it was written', () => {
  const property = fc.property(fc.nat(99_999_999), (cents) => {
    expect(readDollars(plainDollars(cents))).toEqual(read(cents));
    expect(readDollars(formatCents(cents))).toEqual(read(cents));
  });
  fc.assert(property, SEEDED);
});
