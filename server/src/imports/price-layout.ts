import { countyDay } from '@pizza/core/county/time';
import { readDate } from '@pizza/core/imports/read-date';
import {
  choiceReader,
  readAmount,
  readWeekdays,
  readYesOrNo,
  squashed,
} from '@pizza/core/imports/read-values';
import { describeWeekdays, type Deal, type DealFulfillment } from '@pizza/core/prices/deal';
import { CATEGORIES, SOURCE_TYPES } from '@pizza/core/prices/price-entry';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import { read, refuse, type Reading } from '@pizza/core/reading';
import { dollarsCell, required, textCell, type Layout } from './sheet/layout';

const readCategory = choiceReader(CATEGORIES, { whole: 'whole_pizza', frozenpizza: 'frozen' });

const dateReader =
  (format: (epochMs: number) => string) =>
  (text: string): Reading<string> => {
    const date = readDate(text);
    return date.ok ? read(format(date.value)) : date;
  };

/** A deal that is good for both carryout and delivery has no such condition. */
function readFulfillment(text: string): Reading<DealFulfillment | null> {
  const plain = squashed(text);
  if (!/^(carryout|pickup|takeout|delivery|both|any|only|and|or)+$/.test(plain)) {
    return refuse('Use carryout or delivery, or leave it empty for both.');
  }
  const isDelivery = plain.includes('delivery');
  if (isDelivery === /carryout|pickup|takeout/.test(plain)) return read(null);
  return read(isDelivery ? 'delivery' : 'carryout');
}

export const PRICE_LAYOUT: Layout<Omit<PriceFields, 'deal'>> = {
  itemName: required(textCell('item')),
  category: required({ column: 'category', read: readCategory }),
  sizeLabel: textCell('size'),
  priceCents: required(dollarsCell('price')),
  sourceType: { column: 'source', read: choiceReader(SOURCE_TYPES) },
  sourceNote: textCell('source_note'),
  refreshedAt: {
    column: 'refreshed',
    read: dateReader((moment) => new Date(moment).toISOString()),
  },
  areaSqIn: { column: 'area_sq_in', read: readAmount },
  weightOz: { column: 'weight_oz', read: readAmount },
  slicesPerPizza: { column: 'slices_per_pizza', read: readAmount },
  isMeal: { column: 'meal', read: readYesOrNo },
};

export const DEAL_LAYOUT: Layout<Deal> = {
  minQuantity: { column: 'min_quantity', read: readAmount },
  bundleQuantity: { column: 'bundle_quantity', read: readAmount },
  code: textCell('code'),
  only: { column: 'fulfillment', read: readFulfillment },
  weekdays: {
    column: 'days',
    read: readWeekdays,
    write: (days) => describeWeekdays(days).replace('–', '-'),
  },
  endsOn: { column: 'ends', read: dateReader(countyDay) },
  membership: textCell('membership'),
};
