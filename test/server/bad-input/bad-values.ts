import type { Random } from '../../../dev/random';
import type { Field } from './valid-input';
import { Verbatim } from './wire';

const verbatim = (...texts: string[]) => texts.map((text) => new Verbatim(text));

const WRONG_TYPES = [undefined, null, true, 0, '', '1', 'null', [], [null], ['a', 'b'], {}];

const STRUCTURES = verbatim(
  '['.repeat(50_000) + ']'.repeat(50_000),
  '{"a":'.repeat(50_000) + '1' + '}'.repeat(50_000),
  '{"__proto__":{"isCurator":true}}',
  '{"constructor":{"prototype":{"isCurator":true}}}',
  '{"toString":null,"valueOf":null,"constructor":1}',
  '{"length":4294967295}',
);

const NUMBERS = [
  ...[-1, 0, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, 5e-324],
  ...verbatim('-0', '1e999', '9'.repeat(400), 'NaN', '0x10'),
];

const DAYS = [
  ...['0000-01-01', '0001-01-01', '1582-10-10', '1969-12-31', '2000-01-01', '2025-02-29'],
  ...['2099-12-31', '9999-12-31', '+275760-09-13', '-000001-01-01', 'infinity'],
];

const TIMES = [
  '00:00:00Z',
  '00:00:00+23:59',
  '23:59:59-23:59',
  '23:59:60Z',
  '12:00:00.1234567890Z',
];

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\r\nBcc: a@example.com',
    '\u202Eevil',
    '\u200B',
    '\uFFFF',
    'A\u0303\u00A9',
  ],
  ...['\uD83C', 'a\uDF55b', '\\u0000', '\\', '%', '$1', '{a,b}', '=1+1', 'javascript:alert(1)'],
  ...['__proto__', 'constructor', 'toString', '1e999', '9'.repeat(25), '1/0 in', '999999999 oz'],
  ...verbatim('%ff', '%ED%A0%80', '%'),
];

// A field full of one of these has the most bytes, grows when it is tidied, or is slow to match.
const FILLERS = ['x', '9', '1 ', '"', '(', 'a@', '🍕', '\u0301', '\u0130', '\uFDFA', '\uFB2C'];

function nearMisses({ schema, value }: Field): unknown[] {
  const { type, format, minimum = 0, maximum = 0, maxLength = 90 } = schema;
  if (format === 'date') return DAYS;
  if (format === 'date-time') return DAYS.flatMap((day) => TIMES.map((time) => `${day}T${time}`));
  if (type === 'integer' || type === 'number') return [...NUMBERS, minimum - 1, maximum + 1];
  if (Array.isArray(value)) {
    const repeats = [0, 2, 200, 5_000].map((length) => Array(length).fill(value[0]));
    return [...repeats, Array(150_000).fill(0)];
  }
  if (type !== 'string') return STRUCTURES;
  const full = FILLERS.map((filler) => filler.repeat(maxLength / filler.length));
  return [...TEXTS, ...full, 'x'.repeat(maxLength + 1), `${value}\0`, `${value}`.toUpperCase()];
}

/** Mostly of the field's own type, since such a value has the best chance of getting past a schema. */
export function badValueFor(field: Field, random: Random) {
  return random.pick(random.chance(0.75) ? nearMisses(field) : [...WRONG_TYPES, ...STRUCTURES]);
}
