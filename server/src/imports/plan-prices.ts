import type { CuratedPlace } from '@pizza/core/api/curation';
import { groupBy } from '@pizza/core/collections';
import { countyDay, formatDay } from '@pizza/core/county/time';
import { SHEET_LIMITS } from '@pizza/core/imports/columns';
import { isSuspiciousMove } from '@pizza/core/imports/summary';
import { formatCents } from '@pizza/core/money';
import { describeDeal } from '@pizza/core/prices/deal';
import { priceIdentity } from '@pizza/core/prices/price-identity';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import { describeFacts } from '@pizza/core/value/describe-facts';
import type { ItemFacts } from '@pizza/core/value/item-facts';
import { dotted } from '@pizza/core/words';
import { loadItemReader, type ItemReader } from '../catalog/item-reader';
import { allPlaces } from '../curation/places';
import type { Db } from '../db/database';
import { menusOf, type Menu } from './menus';
import { mergePrice, type Step } from './merge-price';
import { emptyPlan, type Plan } from './plan';
import { readPriceRows, type PriceRow } from './price-rows';
import { SheetError } from './sheet/grid';
import type { Sheet } from './sheet/sheet';
import type { Description } from './tally';

function describeStep(
  { fields, lastCents }: Step,
  place: CuratedPlace,
  facts: ItemFacts,
): Description {
  const was = lastCents && lastCents !== fields.priceCents ? `${formatCents(lastCents)} → ` : '';
  return {
    subject: dotted(fields.itemName, fields.sizeLabel),
    place: dotted(place.name, place.address),
    detail: dotted(
      was + formatCents(fields.priceCents),
      fields.refreshedAt ? formatDay(countyDay(Date.parse(fields.refreshedAt))) : 'No date',
      describeFacts(facts),
      describeDeal(fields.deal),
    ),
  };
}

function planAt(
  { tally, changes }: Plan,
  { place, prices }: Menu,
  priceRows: PriceRow[],
  items: ItemReader,
): void {
  const factsOf = (fields: PriceFields): ItemFacts => items.factsOf(place, fields);
  const known = new Map(prices.map((price) => [priceIdentity(price), price]));
  for (const [identity, rows] of groupBy(priceRows, ({ given }) => priceIdentity(given))) {
    for (const step of mergePrice(rows, known.get(identity), factsOf)) {
      const { outcome, fields, lastCents = fields.priceCents } = step;
      const describe = (): Description => describeStep(step, place, factsOf(fields));
      const [first, ...repeats] = step.rows;
      tally.note(outcome, first.number, describe, isSuspiciousMove(lastCents, fields.priceCents));
      for (const repeat of repeats) tally.note('unchanged', repeat.number, describe);
      if (outcome !== 'unchanged')
        changes[outcome].push({ placeId: place.id, ...fields, retiredAt: null });
    }
  }
}

async function planRows(db: Db, priceRows: PriceRow[], items: ItemReader): Promise<Plan> {
  const byPlace = groupBy(
    priceRows.flatMap((priceRow) => priceRow.places.map((place) => ({ place, priceRow }))),
    ({ place }) => place,
  );
  const plan = emptyPlan();
  for await (const menu of menusOf(db, [...byPlace.keys()])) {
    const rows = byPlace.get(menu.place)?.map(({ priceRow }) => priceRow) ?? [];
    planAt(plan, menu, rows, items);
  }

  // A chain's row that turns out bad at one branch is skipped at all of them.
  const isSound = ({ row }: PriceRow): boolean => row.problems.length === 0;
  const isSettled = priceRows.every((each) => isSound(each) || each.places.length === 1);
  return isSettled ? plan : planRows(db, priceRows.filter(isSound), items);
}

/** Works out what a sheet of prices would change, without changing it. */
export async function planPrices(db: Db, sheet: Sheet, now: number): Promise<Plan> {
  const priceRows = readPriceRows(sheet, await allPlaces(db), now);
  if (priceRows.reduce((count, { places }) => count + places.length, 0) > SHEET_LIMITS.prices) {
    const limit = SHEET_LIMITS.prices.toLocaleString('en-US');
    throw new SheetError(`Across all branches this is more than ${limit} prices. Split the sheet.`);
  }
  return planRows(db, priceRows, await loadItemReader(db));
}
