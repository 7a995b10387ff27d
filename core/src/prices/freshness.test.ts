import { NOW } from '../../../test/support/catalogs';
import { DAY_MS } from '../county/time';
import { freshnessOf, isFuture, timeAgo } from './freshness';

test.each([
  [0, 'fresh', 'just now'],
  [0.02, 'fresh', '28 minutes ago'],
  [0.05, 'fresh', '1 hour ago'],
  [7.99, 'fresh', '7 days ago'],
  [8, 'aging', '8 days ago'],
  [30.99, 'aging', '30 days ago'],
  [31, 'stale', '31 days ago'],
  [100, 'stale', '3 months ago'],
  [800, 'stale', '2 years ago'],
])('a price %d days old is %s, refreshed %s', (days, freshness, age) => {
  expect(freshnessOf(NOW - days * DAY_MS, NOW)).toBe(freshness);
  expect(timeAgo(NOW - days * DAY_MS, NOW)).toBe(age);
});

test('a price with no date is of unknown freshness', () => {
  expect(freshnessOf(null, NOW)).toBe('unknown');
});

test('the future begins at midnight in the county', () => {
  expect(isFuture('2027-01-08T04:59:00Z', NOW)).toBe(false);
  expect(isFuture('2027-01-08T05:00:00Z', NOW)).toBe(true);
});
