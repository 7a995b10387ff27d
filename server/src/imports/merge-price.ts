import type { RowOutcome } from '@pizza/core/api/imports';
import { groupBy } from '@pizza/core/collections';
import { countyDay, HOUR_MS } from '@pizza/core/county/time';
import { memoize } from '@pizza/core/memoize';
import { formatCents } from '@pizza/core/money';
import { PRICE_DEFAULTS } from '@pizza/core/prices/price-identity';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import type { ItemFacts } from '@pizza/core/value/item-facts';
import type { StoredPrice } from '../catalog/stored-prices';
import { holds } from '../db/holds';
import type { GivenPrice, PriceRow } from './price-rows';
import { refuseRow, type SheetRow } from './sheet/sheet';

/** All that a sheet says of one price on one county day. */
interface Sighting {
  day: string | null;
  rows: SheetRow[];
  given: GivenPrice;
}

export interface Step {
  outcome: RowOutcome;
  rows: SheetRow[];
  fields: PriceFields;
  /** The price before this one, in the sheet or else in the database. */
  lastCents: number | undefined;
}

type FactsOf = (fields: PriceFields) => ItemFacts;

// The county's days begin on the hour, and working one out is slow.
const dayOfHour = memoize((hour: number) => countyDay(hour * HOUR_MS));

const dayOf = (moment: string | Date | null | undefined): string | null =>
  moment ? dayOfHour(Math.floor(new Date(moment).getTime() / HOUR_MS)) : null;

/** In order of day, with the undated last. Rows that disagree about one day are refused. */
function sightingsOf(priceRows: PriceRow[]): Sighting[] {
  const sightings: Sighting[] = [];
  for (const [day, sameDay] of groupBy(priceRows, ({ given }) => dayOf(given.refreshedAt))) {
    const [first] = sameDay;
    const rival = sameDay.find(({ given }) => given.priceCents !== first.given.priceCents);
    if (!rival) {
      const given = sameDay.map((each) => each.given).reduce((all, next) => ({ ...all, ...next }));
      sightings.push({ day, given, rows: sameDay.map(({ row }) => row) });
      continue;
    }
    for (const { row, given } of sameDay) {
      const other = given.priceCents === first.given.priceCents ? rival : first;
      const clash = `Row ${other.row.number} gives ${formatCents(other.given.priceCents)}`;
      refuseRow(row, 'price', `${clash} for the same item on the same date. Keep one of them.`);
    }
  }
  return sightings.sort((a, b) => (b.day === null || (a.day !== null && a.day < b.day) ? -1 : 1));
}

/** Lays a row over a price. An exported size that we would read anyway is not a correction. */
function overlay(
  current: PriceFields | undefined,
  given: GivenPrice,
  factsOf: FactsOf,
): PriceFields {
  const { areaSqIn, weightOz } = given;
  // A row in another letter case does not respell the price that it finds.
  const { itemName, sizeLabel, deal } = current ?? given;
  const fields: PriceFields = Object.assign({}, current ?? PRICE_DEFAULTS, given, {
    itemName,
    sizeLabel,
    deal,
    areaSqIn: current?.areaSqIn ?? null,
    weightOz: current?.weightOz ?? null,
  });
  if (areaSqIn && areaSqIn !== factsOf(fields).areaSqIn) fields.areaSqIn = areaSqIn;
  if (weightOz && weightOz !== factsOf(fields).weightOz) fields.weightOz = weightOz;
  return fields;
}

function isSame(current: PriceFields, next: PriceFields): boolean {
  const isSameDay = dayOf(current.refreshedAt) === dayOf(next.refreshedAt);
  return isSameDay && holds(current, { ...next, refreshedAt: current.refreshedAt });
}

/** The price that a day's row follows: the sheet's previous one, unless the stored one is between. */
function lastBefore(
  day: string | null,
  previous: PriceFields | undefined,
  stored: PriceFields | undefined,
): PriceFields | undefined {
  if (!previous || !stored) return previous ?? stored;
  const [previousDay, storedDay] = [previous, stored].map(
    (price) => dayOf(price.refreshedAt) ?? '',
  );
  return storedDay > previousDay && storedDay <= (day ?? storedDay) ? stored : previous;
}

/**
 * What the rows about one price at one place do to it. The newest sets the price, unless the
 * stored one is newer still, and the rest go into the history only.
 */
export function mergePrice(
  priceRows: PriceRow[],
  stored: StoredPrice | undefined,
  factsOf: FactsOf,
): Step[] {
  const sightings = sightingsOf(priceRows);
  const days = [stored?.refreshedAt, stored?.retiredAt]
    .map(dayOf)
    .concat(sightings.map(({ day }) => day));
  const newestDay = days.reduce((newest: string, day) => (day && day > newest ? day : newest), '');

  const steps: Step[] = [];
  let current: PriceFields | undefined = stored;
  for (const { day, rows, given } of sightings) {
    const lastCents = lastBefore(day, steps.at(-1)?.fields, stored)?.priceCents;
    if (day && day < newestDay) {
      steps.push({ outcome: 'older', rows, lastCents, fields: overlay(undefined, given, factsOf) });
      continue;
    }
    const fields = overlay(current, given, factsOf);
    const isBackOnSale = day !== null && Boolean(stored?.retiredAt);
    if (current && isSame(current, fields) && !isBackOnSale) {
      steps.push({ outcome: 'unchanged', rows, lastCents, fields });
    } else if (day === null && (current?.refreshedAt || stored?.retiredAt)) {
      const cause = 'This would change a price that has a date. Add the date on which you saw it.';
      for (const row of rows) refuseRow(row, 'refreshed', cause);
    } else {
      steps.push({ outcome: current ? 'changed' : 'added', rows, lastCents, fields });
      current = fields;
    }
  }
  return steps;
}
