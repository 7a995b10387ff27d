import type { CuratedPrice } from '@pizza/core/api/curation';
import { countyDay, startOfCountyDay } from '@pizza/core/county/time';
import { readAmount } from '@pizza/core/imports/read-values';
import { plainDollars, readDollars } from '@pizza/core/money';
import { dealSchema, priceFieldsSchema } from '@pizza/core/prices/price-schema';
import { read } from '@pizza/core/reading';
import * as z from 'zod';
import { shown, typed, typedOr } from '../../forms/typed';
import type { SavedForm } from '../../forms/use-saved-form';

const { shape } = priceFieldsSchema;
const conditions = dealSchema.shape;

export const priceFormSchema = priceFieldsSchema.extend({
  priceCents: typed(readDollars, shape.priceCents),
  sourceNote: typedOr(null, read<string>, shape.sourceNote),
  /** A county day, or empty. See refreshedAtFor. */
  refreshedAt: z.string(),
  areaSqIn: typedOr(null, readAmount, shape.areaSqIn),
  weightOz: typedOr(null, readAmount, shape.weightOz),
  slicesPerPizza: typedOr(null, readAmount, shape.slicesPerPizza),
  deal: z.object({
    minQuantity: typedOr(undefined, readAmount, conditions.minQuantity),
    bundleQuantity: typedOr(undefined, readAmount, conditions.bundleQuantity),
    code: typedOr(undefined, read<string>, conditions.code),
    only: conditions.only
      .unwrap()
      .nullable()
      .transform((only) => only ?? undefined),
    // No days and all seven both mean every day.
    weekdays: z.array(z.int()).transform((days) => (days.length % 7 === 0 ? undefined : days)),
    endsOn: typedOr(undefined, read<string>, conditions.endsOn),
    membership: typedOr(undefined, read<string>, conditions.membership),
  }),
  isRetired: z.boolean(),
});

type Typed = z.input<typeof priceFormSchema>;
export type PriceForm = SavedForm<Typed, z.output<typeof priceFormSchema>>;

export function priceAsTyped(
  price: Partial<CuratedPrice> & Pick<CuratedPrice, 'category' | 'sourceType'>,
): Typed {
  const { deal = {} } = price;
  return {
    itemName: shown(price.itemName),
    category: price.category,
    sizeLabel: shown(price.sizeLabel),
    priceCents: shown(price.priceCents, plainDollars),
    sourceType: price.sourceType,
    sourceNote: shown(price.sourceNote),
    refreshedAt: shown(price.refreshedAt, (moment) => countyDay(Date.parse(moment))),
    areaSqIn: shown(price.areaSqIn),
    weightOz: shown(price.weightOz),
    slicesPerPizza: shown(price.slicesPerPizza),
    isMeal: price.isMeal ?? null,
    isRetired: price.isRetired ?? false,
    deal: {
      minQuantity: shown(deal.minQuantity),
      bundleQuantity: shown(deal.bundleQuantity),
      code: shown(deal.code),
      only: deal.only ?? null,
      weekdays: deal.weekdays ?? [],
      endsOn: shown(deal.endsOn),
      membership: shown(deal.membership),
    },
  };
}

/** The moment that a picked day stands for: the stored one or now, if either falls on it. */
export function refreshedAtFor(
  day: string,
  stored: string | null | undefined,
  now: number,
): string | null {
  if (!day) return null;
  const known = [...(stored ? [Date.parse(stored)] : []), now].find(
    (moment) => countyDay(moment) === day,
  );
  return new Date(known ?? startOfCountyDay(day)).toISOString();
}
