import fc from 'fast-check';
import { isReadable, line, paragraph } from './text-schema';

test.each([
  'CafÃ©',
  'CAFÃ‰',
  'JALAPEÃ‘O',
  'Tonyâ€™s',
  'Cokeâ„¢',
  'ï»¿name',
  'Caf√©',
  'Tony‚Äôs',
  'Caf\uFFFD',
  'a\0b',
  '\uD83C',
  '\u202Eazzip',
])('%j is not readable', (text) => expect(isReadable(text)).toBe(false));

test.each(['Café', 'SÃO JOÃO', 'IRMÃ’S', 'Pâté', 'Phở', '피자', 'بيتزا', '👨‍🍳', '16”', 'Coke®'])(
  '%s is kept as it is',
  (text) => expect(line(20).parse(text)).toBe(text),
);

test('names that look equal come out equal', () => {
  expect(line(9).parse(' Cafe\u0301\u00A0\n Lu\u00ADna \u200B')).toBe('Café Luna');
});

test('a line of invisible characters is empty', () => {
  expect(line(9).min(1).safeParse('\u200B').success).toBe(false);
});

test('a paragraph keeps its lines, up to its length', () => {
  expect(paragraph(7).parse(' one\ntwo ')).toBe('one\ntwo');
  expect(() => paragraph(6).parse('one\ntwo')).toThrow('Use at most 6 characters.');
});

test('a line that was accepted is accepted again, unchanged', () => {
  const schema = line(6);
  const unit = fc.constantFrom(...'Aa ©\n\u0303\u0344\u200B\u00A0\u00AD');
  const property = fc.property(fc.string({ unit, maxLength: 7 }), (text) => {
    const { data } = schema.safeParse(text);
    fc.pre(data !== undefined);
    expect(schema.parse(data)).toBe(data);
  });
  fc.assert(property, { seed: 6, numRuns: 1_000 });
});
