import type { CuratedPlace } from '@pizza/core/api/curation';
import type { PreviewRow } from '@pizza/core/api/imports';
import { groupBy } from '@pizza/core/collections';
import { countyDay, formatDay } from '@pizza/core/county/time';
import { SHEET_LIMITS } from '@pizza/core/imports/columns';
import { isSuspiciousMove } from '@pizza/core/imports/summary';
import { formatCents } from '@pizza/core/money';
import { describeDeal } from '@pizza/core/prices/deal';
import { priceIdentity } from '@pizza/core/prices/price-identity';
import { describeFacts } from '@pizza/core/value/describe-facts';
import type { ItemFacts } from '@pizza/core/value/item-facts';
import { dotted } from '@pizza/core/words';
import { loadItemReader } from '../catalog/item-reader';
import { storedPricesAt } from '../catalog/stored-prices';
import { allPlaces } from '../curation/places';
import type { Db } from '../db/database';
import { mergePrice, type Step } from './merge-price';
import { readPriceRows } from './price-rows';
import { SheetError } from './sheet/grid';
import type { Sheet } from './sheet/sheet';
import type { Tally } from './tally';
import type { Changes } from './write-changes';

function describeStep(
  { fields, lastCents }: Step,
  place: CuratedPlace,
  facts: ItemFacts,
): Pick<PreviewRow, 'subject' | 'place' | 'detail'> {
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

/** Works out what a sheet of prices would change, without changing it. */
export async function planPrices(
  db: Db,
  sheet: Sheet,
  tally: Tally,
  now: number,
): Promise<Changes> {
  const priceRows = readPriceRows(sheet, await allPlaces(db), now);
  if (priceRows.reduce((count, { places }) => count + places.length, 0) > SHEET_LIMITS.prices) {
    const limit = SHEET_LIMITS.prices.toLocaleString('en-US');
    throw new SheetError(`Across all branches this is more than ${limit} prices. Split the sheet.`);
  }
  const byPlace = groupBy(
    priceRows.flatMap((priceRow) => priceRow.places.map((place) => ({ place, priceRow }))),
    ({ place }) => place,
  );
  const items = await loadItemReader(db);
  const storedPrices = await storedPricesAt(
    db,
    [...byPlace.keys()].map(({ id }) => id),
  );
  const storedAt = groupBy(storedPrices, ({ placeId }) => placeId);

  const changes: Changes = { added: [], changed: [], older: [] };
  for (const [place, atPlace] of byPlace) {
    const known = new Map(storedAt.get(place.id)?.map((price) => [priceIdentity(price), price]));
    const sheetRows = atPlace.map(({ priceRow }) => priceRow);
    for (const [identity, rows] of groupBy(sheetRows, ({ given }) => priceIdentity(given))) {
      for (const step of mergePrice(rows, known.get(identity), (fields) =>
        items.factsOf(place, fields),
      )) {
        const { outcome, fields, lastCents = fields.priceCents } = step;
        const describe = (): ReturnType<typeof describeStep> =>
          describeStep(step, place, items.factsOf(place, fields));
        const [first, ...repeats] = step.rows;
        tally.note(outcome, first.number, describe, isSuspiciousMove(lastCents, fields.priceCents));
        for (const repeat of repeats) tally.note('unchanged', repeat.number, describe);
        if (outcome !== 'unchanged')
          changes[outcome].push({ ...fields, placeId: place.id, retiredAt: null });
      }
    }
  }
  return changes;
}
