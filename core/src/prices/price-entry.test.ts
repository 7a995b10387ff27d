import { describeDeal } from './deal';
import { nameWithoutSize } from './price-entry';

test.each([
  ['Garden Pie, 12.50 OZ', '12.5 oz', 'Garden Pie'],
  ['Garden Pie, 2 count', '12.5 oz', 'Garden Pie, 2 count'],
  ['Garden Pie, Large', '', 'Garden Pie, Large'],
])('%s of size "%s" is shown as %s', (name, label, shown) => {
  expect(nameWithoutSize({ item: { name }, size: { label } })).toBe(shown);
});

test.each([
  [{}, ''],
  [{ minQuantity: 2, code: 'X1', weekdays: [1, 2, 3] }, 'Each, for 2 or more · Mon–Wed · Code X1'],
  [
    { bundleQuantity: 3, only: 'delivery', weekdays: [2, 7] },
    'Price for 3 · Delivery only · Tue, Sun',
  ],
  [{ membership: 'Club card', endsOn: '2027-02-01' }, 'Needs Club card · Ends Feb 1, 2027'],
])('the conditions %j read "%s"', (deal, words) => {
  expect(describeDeal(deal)).toBe(words);
});
