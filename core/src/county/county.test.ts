import { findArea, nearestTown } from './areas';
import { isInsideBox, isInsideOutline } from './boundary';
import { formatMiles, milesBetween } from './distance';
import { countyDay, countyTime, formatMoment, HOUR_MS } from './time';

test('a degree is 69.1 miles north to south, and shorter east to west', () => {
  expect(formatMiles(milesBetween({ lat: 38, lng: -77 }, { lat: 39, lng: -77 }))).toBe('69.1 mi');
  expect(formatMiles(milesBetween({ lat: 60, lng: -77 }, { lat: 60, lng: -78 }))).toBe('34.5 mi');
});

test('Arlington is inside the county’s box but outside its outline', () => {
  const arlington = findArea('22203');
  expect([isInsideBox(arlington), isInsideOutline(arlington)]).toEqual([true, false]);
  expect(['Fairfax', 'Reston', 'Lorton'].map(findArea).map(isInsideOutline)).toEqual([
    true,
    true,
    true,
  ]);
  expect(nearestTown(findArea('22180')).name).toBe('Vienna');
});

test('days and times are the county’s, in winter and in summer', () => {
  const lateEvening = Date.parse('2027-01-08T04:30:00Z');
  expect(countyDay(lateEvening)).toBe('2027-01-07');
  expect(countyDay(Date.parse('2027-07-08T04:30:00Z'))).toBe('2027-07-08');
  expect(formatMoment(lateEvening, lateEvening)).toBe('11:30 PM');
  expect(formatMoment(lateEvening, Date.parse('2027-01-08T05:00:00Z'))).toBe('Jan 7, 11:30 PM');
});

test('the day agrees with the zone’s rules on both sides of every hour of a year', () => {
  const hours = Array.from({ length: 365 * 24 }, (_, hour) => Date.UTC(2027, 0) + hour * HOUR_MS);
  const moments = hours.flatMap((moment) => [moment - 1, moment]);
  expect(moments.filter((moment) => countyDay(moment) !== countyTime(moment).toISODate())).toEqual(
    [],
  );
});
