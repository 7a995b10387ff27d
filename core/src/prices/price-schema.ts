import * as z from 'zod';
import { line } from '../text-schema';
import { DEAL_FULFILLMENTS, type Deal } from './deal';
import { CATEGORIES, MAX_PRICE_CENTS, SOURCE_TYPES } from './price-entry';

export const priceIdSchema = z.int32().positive();

export const priceCentsSchema = z
  .int('Enter the price.')
  .min(1, 'The price must be more than zero.')
  .max(MAX_PRICE_CENTS, 'The price must be at most $1,000.');

const quantity = z.int('Enter a whole number from 2 to 20.').min(2).max(20);

// Conditions are part of a price's identity, so each set of them must have a single spelling.
export const dealSchema = z.object({
  minQuantity: quantity.optional(),
  bundleQuantity: quantity.optional(),
  code: line(40).min(1).optional(),
  only: z.enum(DEAL_FULFILLMENTS, 'Choose carryout or delivery.').optional(),
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(6, 'Leave the days empty if the deal runs every day.')
    .overwrite((days) => [...new Set(days)].sort())
    .optional(),
  endsOn: z.iso.date('Enter the last day of the deal.').optional(),
  membership: line(60).min(1).optional(),
}) satisfies z.ZodType<Deal>;

/** What a curator says about a price. The editor, the import and the API all check against it. */
export const priceFieldsSchema = z.object({
  itemName: line(200).min(1, 'Enter the item.'),
  category: z.enum(CATEGORIES, 'Choose whole pizza, frozen, slice or deal.'),
  sizeLabel: line(60),
  priceCents: priceCentsSchema,
  sourceType: z.enum(SOURCE_TYPES, 'Choose public menu, store shelf, chain site or curator entry.'),
  sourceNote: line(200).min(1).nullable(),
  refreshedAt: z.iso
    .datetime({ offset: true, error: 'Enter a date.' })
    .pipe(
      z
        .string()
        .overwrite((moment) => new Date(moment).toISOString())
        .regex(/^20/, 'Enter a date in this century.'),
    )
    .nullable(),
  deal: dealSchema,
  // The curator's corrections. While they are null, the label and the name are read instead.
  areaSqIn: z.number('Enter square inches, up to 20,000.').min(1).max(20_000).nullable(),
  weightOz: z.number('Enter ounces, up to 2,000.').min(0.1).max(2_000).nullable(),
  slicesPerPizza: z.int('Enter a whole number from 2 to 32.').min(2).max(32).nullable(),
  isMeal: z.boolean().nullable(),
});

export type PriceFields = z.infer<typeof priceFieldsSchema>;
