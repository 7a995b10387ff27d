import { averageOf, typicalAmount, visitDateProblem, visitDateRange } from './rating';

test.each([
  [0, 0, null],
  [10, 2, null],
  [15, 3, 5],
  [13, 3, 4.3],
  [14, 3, 4.7],
  [17, 4, 4.3],
  // 4.35 is a little less in floating point, where rounding the mean itself would give 4.3.
  [87, 20, 4.4],
])('scores that sum to %d over %d ratings average %p', (sum, count, average) => {
  expect(averageOf(sum, count)).toBe(average);
});

test.each([
  [[1_000, 2_000], null],
  [[50_000, 900, 1_850], 1_850],
  [[1_000, 1_001, 200, 30_000], 1_001],
])('the typical amount of %j is %p', (amounts, typical) => {
  expect(typicalAmount(Object.freeze(amounts))).toBe(typical);
});

test.each([
  ['2027-01-08T04:59:59Z', '2026-01-07', '2027-01-07'],
  ['2027-01-08T05:00:00Z', '2026-01-08', '2027-01-08'],
  ['2027-07-08T03:59:59Z', '2026-07-07', '2027-07-07'],
  ['2027-07-08T04:00:00Z', '2026-07-08', '2027-07-08'],
  ['2028-02-29T17:00:00Z', '2027-02-28', '2028-02-29'],
])('at %s a visit may date from %s to %s', (moment, earliest, latest) => {
  expect(visitDateRange(Date.parse(moment))).toEqual({ earliest, latest });
});

test.each([
  ['2026-01-06', 'The visit must be within the past year.'],
  ['2026-01-07', null],
  ['2027-01-07', null],
  ['2027-01-08', 'The visit date cannot be in the future.'],
])('late on January 7, 2027, the problem with a visit on %s is %p', (day, problem) => {
  expect(visitDateProblem(day, Date.parse('2027-01-07T23:30:00-05:00'))).toBe(problem);
});
