import { plainText } from './plain-text';

test.each([
  ['  Two\u00a0LARGE   Pies ', '2 large pies'],
  ['13’’ or 15&#34;', '13" or 15"'],
  ['1½ lb', '1 1/2 lb'],
  ['Twenty-Four Inch', 'twenty-four inch'],
  ['Stone–Baked', 'stone-baked'],
])('%s becomes %s', (written, plain) => {
  expect(plainText(written)).toBe(plain);
});
