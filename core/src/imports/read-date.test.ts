import fc from 'fast-check';
import { countyDay, countyTime } from '../county/time';
import { read } from '../reading';
import { readDate } from './read-date';

const SEEDED = { seed: 20270107, numRuns: 500 };

test.each([
  '2027-01-07',
  '1/7/2027',
  '01/07/27',
  '1-7-2027',
  '2027/1/7',
  '20270107',
  'Jan 7, 2027',
  'JANUARY 7TH 2027',
  'Thursday, January 7, 2027',
  '7-Jan-27',
  '46394',
])('%s is the start of 7 January in the county', (text) =>
  expect(readDate(text)).toEqual(read(Date.parse('2027-01-07T05:00Z'))),
);

test.each([
  ['2026-07-04', '2026-07-04T04:00Z'],
  ['Sept. 3, 2026', '2026-09-03T04:00Z'],
  ['2027-01-07 18:30', '2027-01-07T23:30Z'],
  ['1/7/2027 6:30:15 PM', '2027-01-07T23:30:15Z'],
  ['Jan 7, 2027 at 12:05 a.m.', '2027-01-07T05:05Z'],
  ['2026-03-08T01:59', '2026-03-08T06:59Z'],
  ['2026-03-08T03:00', '2026-03-08T07:00Z'],
  ['2027-01-07T02:00:00.250Z', '2027-01-07T02:00:00.250Z'],
  ['2027-01-07 02:00:00 UTC', '2027-01-07T02:00Z'],
  ['2027-01-07T02:00+09:00', '2027-01-06T17:00Z'],
])('%s is %s', (text, moment) => expect(readDate(text)).toEqual(read(Date.parse(moment))));

test.each([
  ['25/12/2026', 'puts the day first'],
  ['Fri 25/12/2026', 'puts the day first'],
  ['03.12.2026', 'day first or month first'],
  ['Thu, 03.12.2026', 'day first or month first'],
  ['2027-02-30', 'not a date'],
  ['1/7', 'not a date'],
  ['Jan 2027', 'not a date'],
  ['1/7/2027 25:00', 'not a date'],
  ['1/7/2027 23:59:99', 'not a date'],
  ['yesterday', 'not a date'],
  ['1/7/1999', 'this century'],
])('%s is refused: %s', (text, cause) =>
  expect(readDate(text)).toMatchObject({ problem: expect.stringContaining(cause) }),
);

test('any text gives a date of this century or a message', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^(\d{1,4}|Jan)[/. -]?\d{1,2}[/. -]?\d{1,4}([T ]\d\d:\d\d(Z| pm)?)?$/),
  );
  const property = fc.property(texts, (text) => {
    const date = readDate(text);
    expect(date.ok ? countyDay(date.value) : date.problem).toMatch(/^20\d\d-|2027-01-31|century/);
  });
  fc.assert(property, SEEDED);
});

test('any day reads back from each way of writing it', () => {
  const moments = fc.integer({ min: Date.UTC(2001), max: Date.UTC(2059) });
  const formats = fc.constantFrom('yyyy-MM-dd', 'M/d/yyyy', 'MM/dd/yy', 'yyyyMMdd', 'DD', 'DDDD');
  const property = fc.property(moments, formats, (moment, format) => {
    const day = countyTime(moment).startOf('day');
    expect(readDate(day.toFormat(format))).toEqual(read(day.toMillis()));
  });
  fc.assert(property, SEEDED);
});
