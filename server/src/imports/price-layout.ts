import { countyDay } from '@pizza/core/county/time';
import type { ColumnName } from '@pizza/core/imports/columns';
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
import { dealSchema, priceFieldsSchema, type PriceFields } from '@pizza/core/prices/price-schema';
import { read, refuse, type Reading } from '@pizza/core/reading';
import type * as z from 'zod';
import { dollarsCell, required, textCell, type Cell, type Layout } from './sheet/layout';

const readCategory = choiceReader(CATEGORIES, { whole: 'whole_pizza', frozenpizza: 'frozen' });

const dateReader =
  (format: (epochMs: number) => string) =>
  (text: string): Reading<string> => {
    const date = readDate(text);
    return date.ok ? read(format(date.value)) : date;
  };

/** The editor takes any day, however far off, so an exported one must come back as it is. */
const readLastDay = (text: string): Reading<string> =>
  dealSchema.shape.endsOn.safeParse(text).success ? read(text) : dateReader(countyDay)(text);

const CARRYOUT = /carryout|pickup|takeout/;
// A Hotspot is Domino's name for delivery to a park or the like.
const DELIVERY = /delivery|hotspot/;
const FULFILLMENT = new RegExp(`^(${CARRYOUT.source}|${DELIVERY.source}|both|any|only|and|or)+$`);

/** A deal that is good for both carryout and delivery has no such condition. */
function readFulfillment(text: string): Reading<DealFulfillment | null> {
  const plain = squashed(text);
  if (!FULFILLMENT.test(plain))
    return refuse('Use carryout or delivery, or leave it empty for both.');
  const isDelivery = DELIVERY.test(plain);
  if (isDelivery === CARRYOUT.test(plain)) return read(null);
  return read(isDelivery ? 'delivery' : 'carryout');
}

/** Having to buy one is no condition. */
function readQuantity(text: string): Reading<number | null> {
  const quantity = readAmount(text);
  return quantity.ok && quantity.value === 1 ? read(null) : quantity;
}

/** Those who write decimal commas mean 1200 by "1.200", so it is unclear wherever 1200 would fit. */
function totalCell(column: ColumnName, schema: z.ZodType): Cell<number> {
  const isUnclear = (text: string): boolean =>
    /^[1-9]\d?\.\d{3}$/.test(text) && schema.safeParse(Number(text.replace('.', ''))).success;
  return {
    column,
    read: (text) =>
      isUnclear(text)
        ? refuse('This could mean two numbers. Leave out the point, or give two decimals.')
        : readAmount(text),
    write: (total) => (isUnclear(String(total)) ? `${total}0` : total),
  };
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
  areaSqIn: totalCell('area_sq_in', priceFieldsSchema.shape.areaSqIn),
  weightOz: totalCell('weight_oz', priceFieldsSchema.shape.weightOz),
  slicesPerPizza: { column: 'slices_per_pizza', read: readAmount },
  isMeal: { column: 'meal', read: readYesOrNo },
};

export const DEAL_LAYOUT: Layout<Deal> = {
  minQuantity: { column: 'min_quantity', read: readQuantity },
  bundleQuantity: { column: 'bundle_quantity', read: readQuantity },
  code: textCell('code'),
  only: { column: 'fulfillment', read: readFulfillment },
  weekdays: {
    column: 'days',
    read: readWeekdays,
    write: (days) => describeWeekdays(days).replace('–', '-'),
  },
  endsOn: { column: 'ends', read: readLastDay },
  membership: textCell('membership'),
};
