import { read, refuse } from '../reading';
import {
  choiceReader,
  readAmount,
  readDecimal,
  readPercent,
  readWeekdays,
  readYesOrNo,
} from './read-values';

test('a choice is read in any case and spacing, and a stranger is told the choices', () => {
  const readChoice = choiceReader(['whole_pizza', 'slice']);
  expect(readChoice('Whole pizza')).toEqual(read('whole_pizza'));
  expect(readChoice('SLICES')).toEqual(read('slice'));
  expect(readChoice('constructor')).toEqual(refuse('Use one of: whole_pizza, slice.'));
});

test('yes and no have their usual spellings', () => {
  expect(['TRUE', 'y', '0', 'No'].map(readYesOrNo)).toEqual([true, true, false, false].map(read));
  expect(readYesOrNo('maybe')).toEqual(refuse('Write yes or no.'));
});

test('a number may have a decimal comma, unless that could mark thousands', () => {
  expect(readDecimal('−77,265')).toEqual(read(-77.265));
  expect(readAmount('27,5')).toEqual(read(27.5));
  expect(readAmount('1,200').ok).toBe(false);
  expect(readAmount('1 200').ok).toBe(false);
});

test('a percentage is not confused with a share', () => {
  expect(['9.75', '10 %', '0', '0.1%'].map(readPercent)).toEqual([975, 1_000, 0, 10].map(read));
  expect(readPercent('0.1').ok).toBe(false);
});

test.each([
  ['Mon-Thu', [1, 2, 3, 4]],
  ['Mon. – Thurs.', [1, 2, 3, 4]],
  ['Fridays and Tuesdays', [2, 5]],
  ['Sat through Mon', [1, 6, 7]],
  ['weekends', [6, 7]],
  ['Every day', null],
])('“%s” names the days %j', (text, days) => expect(readWeekdays(text)).toEqual(read(days)));

test.each(['T', 'Mon-', 'monthly', '1-4', 'not Sunday'])('“%s” names no days', (text) =>
  expect(readWeekdays(text).ok).toBe(false),
);
