import { aPlace, aPrice } from '../../../test/support/catalogs';
import { describeValue, slicesNeeded, USUAL_PORTIONS } from './portions';

test.each([
  [{ areaSqIn: 116 }, '$5.00/adult', '8.6¢/in²'],
  [{ weightOz: 44 }, '$2.50/adult', '22.7¢/oz'],
  [{ areaSqIn: 116, weightOz: 44 }, '$5.00/adult', '8.6¢/in²'],
  [{}, 'Size unknown', null],
  [{ weightOz: 44, isMeal: false }, 'Not a meal', null],
])('$10 for %j is %s', (sketch, portion, unit) => {
  expect(describeValue(aPrice(aPlace(), sketch), 3)).toEqual({ portion, unit });
});

test.each([
  ['light', 5],
  ['regular', 8],
  ['big', 11],
])('two adults and a child of %s appetite eat %d slices', (appetite, slices) => {
  expect(slicesNeeded({ ...USUAL_PORTIONS, adults: 2, children: 1, appetite })).toBe(slices);
});
