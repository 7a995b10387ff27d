import * as z from 'zod';
import { placeFieldsSchema, placeIdSchema } from '../places/place-schema';
import { priceCentsSchema, priceFieldsSchema, priceIdSchema } from '../prices/price-schema';
import { line } from '../text-schema';
import { openCheckSchema } from './checks';
import type { Endpoints } from './endpoint';
import { placeParams, serialParams } from './params';

const revision = z
  .int()
  .min(0)
  .describe('The revision that was edited. If the record has moved on, the write gets 409.');

const placeEditSchema = placeFieldsSchema.extend({ active: z.boolean(), revision });
const priceEditSchema = priceFieldsSchema.extend({ isRetired: z.boolean(), revision });

const curatedPlaceSchema = placeEditSchema.extend({ id: placeIdSchema });
export type CuratedPlace = z.infer<typeof curatedPlaceSchema>;

const curatedPriceSchema = priceEditSchema.extend({ id: priceIdSchema });
export type CuratedPrice = z.infer<typeof curatedPriceSchema>;

const placeSummarySchema = curatedPlaceSchema
  .pick({ id: true, name: true, type: true, chainName: true, address: true, active: true })
  .extend({ prices: z.int(), disputes: z.int(), checkedAt: z.iso.datetime().nullable() });
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const sizeNameSchema = z.object({
  name: line(30).min(1, 'Enter the size name.'),
  diameterIn: z.number('Enter inches, from 4 to 36.').min(4).max(36),
  scope: z.enum(['place', 'chain']),
});
export type ScopedSizeName = z.infer<typeof sizeNameSchema>;

const recheckSchema = z.object({
  prices: z
    .array(
      z.object({
        id: priceIdSchema,
        seenCents: priceCentsSchema,
        priceCents: priceCentsSchema,
        isRetired: z.boolean(),
      }),
    )
    .max(5_000),
  branchIds: z.array(placeIdSchema).max(1_000).describe('Other branches that get the same.'),
  chainRevision: revision,
});
export type Recheck = z.infer<typeof recheckSchema>;

const atBranchesToo = { branchIds: recheckSchema.shape.branchIds.default([]) };

const workspaceSchema = z.object({
  place: curatedPlaceSchema,
  prices: z.array(curatedPriceSchema),
  sizeNames: z.array(sizeNameSchema),
  branches: z.array(curatedPlaceSchema.pick({ id: true, address: true })),
  chainRevision: revision,
  checks: z.array(openCheckSchema),
});
export type Workspace = z.infer<typeof workspaceSchema>;

const taxRate = placeFieldsSchema.shape.taxBasisPoints.unwrap();
export const taxRatesSchema = z.object({
  preparedBasisPoints: taxRate,
  groceryBasisPoints: taxRate,
});

export const curationEndpoints = {
  'GET /curator/overview': {
    summary: "How fresh the county's prices are, and what waits for a curator",
    access: 'curator',
    reply: z.object({
      freshness: z.object({ fresh: z.int(), aging: z.int(), stale: z.int() }),
      reportedRatings: z.int(),
      openChecks: z.int(),
    }),
  },
  'GET /curator/places': {
    summary: 'Every place, in the order in which they need rechecking',
    access: 'curator',
    reply: z.array(placeSummarySchema),
  },
  'POST /curator/places': {
    summary: 'Add a place. Sending the same place again returns the first',
    access: 'curator',
    body: placeFieldsSchema,
    reply: z.object({ id: placeIdSchema }),
  },
  'GET /curator/places/:id': {
    summary: 'All that a curator needs to work on a place',
    access: 'curator',
    params: placeParams,
    reply: workspaceSchema,
  },
  'PUT /curator/places/:id': {
    summary: 'Edit or deactivate a place',
    access: 'curator',
    params: placeParams,
    body: placeEditSchema,
  },
  'POST /curator/places/:id/prices': {
    summary: 'Add a price. Sending the same price again returns the first',
    access: 'curator',
    params: placeParams,
    body: priceFieldsSchema.extend(atBranchesToo),
    reply: z.object({ id: priceIdSchema }),
  },
  'PUT /curator/prices/:id': {
    summary: 'Edit or retire a price',
    access: 'curator',
    params: serialParams,
    body: priceEditSchema.extend(atBranchesToo),
  },
  'PUT /curator/places/:id/recheck': {
    summary: "Record that a place's prices were checked just now, with any changes",
    access: 'curator',
    params: placeParams,
    body: recheckSchema,
  },
  'PUT /curator/places/:id/size-names': {
    summary: 'Say what a size name means at a place or its chain. A null diameter forgets it',
    access: 'curator',
    params: placeParams,
    body: sizeNameSchema.extend({
      diameterIn: sizeNameSchema.shape.diameterIn.nullable(),
      seenDiameterIn: sizeNameSchema.shape.diameterIn
        .optional()
        .describe('The meaning to replace. If the name has another by now, the write gets 409.'),
    }),
  },
  'PUT /curator/tax-rates': {
    summary: "Change the county's tax rates from those seen",
    access: 'curator',
    body: z.object({ seen: taxRatesSchema, rates: taxRatesSchema }),
  },
  'GET /curator/geocode': {
    summary: 'Look up the coordinates of an address',
    access: 'curator',
    query: placeFieldsSchema.pick({ address: true }),
    reply: z.object({ match: z.object({ lat: z.number(), lng: z.number() }).nullable() }),
  },
} satisfies Endpoints;
