import * as z from 'zod';
import { placeFieldsSchema, placeIdSchema } from '../places/place-schema';
import { SOURCE_TYPES } from '../prices/price-entry';
import { dealSchema } from '../prices/price-schema';
import { CATALOG_FORMAT } from './catalog';
import type { Column } from './column';

function column<Value>(value: z.ZodType<Value>, meaning: string): z.ZodType<Column<Value>> {
  return z.object({ values: z.array(value), refs: z.array(z.int()) }).describe(meaning);
}

const amount = z.number().nullable();

/** The catalog as it travels and as a device saves it. docs/api.md explains how to unpack it. */
export const catalogDocumentSchema = z.object({
  format: z.literal(CATALOG_FORMAT),
  version: z.string().describe('Changes with the content. In quotes, it is also the ETag.'),
  isSample: z.boolean(),
  taxRates: z.object({ preparedBasisPoints: z.int(), groceryBasisPoints: z.int() }),
  places: z.array(placeFieldsSchema.extend({ id: placeIdSchema })),
  prices: z.object({
    countByPlace: z.array(z.int()).describe('Prices are grouped by place, in the order of places.'),
    idSteps: z.array(z.int()).describe('Each id, less the one before it.'),
    cents: z.array(z.int()),
    item: column(
      z.tuple([z.string(), z.int(), z.int(), z.boolean()]),
      'Name, index of the category, one bit for each kind, and whether it is a meal.',
    ),
    size: column(z.tuple([z.string(), amount, amount]), 'Label, square inches and ounces.'),
    deal: column(dealSchema, 'Conditions.'),
    source: column(z.tuple([z.enum(SOURCE_TYPES), z.string().nullable()]), 'Type and note.'),
    refreshed: column(
      z.tuple([z.int().nullable(), z.boolean()]),
      'Minutes since 1970, and whether it was scouts who confirmed the price then.',
    ),
  }),
});

export type CatalogDocument = z.infer<typeof catalogDocumentSchema>;
