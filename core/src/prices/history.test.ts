import { movesOf, recentLow } from './history';

const history = Object.entries({
  '2026-06-01': 400,
  '2026-11-01': 500,
  '2026-11-20': 500,
  '2027-01-05': 560,
  '2027-01-07': 560,
}).map(([day, priceCents]) => ({ day, priceCents }));

test('a check that found the same price is not a move', () => {
  expect(movesOf(history).map(({ day, changeCents }) => [day, changeCents])).toEqual([
    ['2026-06-01', 0],
    ['2026-11-01', 100],
    ['2027-01-05', 60],
  ]);
});

test('the recent low looks back 90 days', () => {
  expect(recentLow(history)).toEqual({ day: '2026-11-20', priceCents: 500 });
  expect(recentLow([])).toBeNull();
});
