import * as z from 'zod';
import { catalogDocumentSchema } from '../catalog/document';
import { placeFieldsSchema, placeIdSchema } from '../places/place-schema';
import { priceFieldsSchema, priceIdSchema } from '../prices/price-schema';
import type { Endpoints } from './endpoint';
import { placeParams } from './params';

const publicPriceSchema = priceFieldsSchema
  .omit({ areaSqIn: true, weightOz: true, slicesPerPizza: true, isMeal: true })
  .extend({ id: priceIdSchema, confirmedByScoutsAt: priceFieldsSchema.shape.refreshedAt });

export const catalogEndpoints = {
  'GET /catalog': {
    summary: 'Every active place and price, as one compact document with an ETag',
    access: 'guest',
    reply: catalogDocumentSchema,
  },
  'GET /places/:id': {
    summary: 'One active place and its current prices, cheapest first',
    access: 'guest',
    params: placeParams,
    reply: placeFieldsSchema.extend({
      id: placeIdSchema,
      isChain: z.boolean(),
      updatedAt: z.iso.datetime({ offset: true }),
      prices: z.array(publicPriceSchema),
    }),
  },
  'GET /site': {
    summary: 'What the app needs to know about this installation',
    access: 'guest',
    reply: z.object({ contactEmail: z.string().nullable(), mapTileUrl: z.string().nullable() }),
  },
} satisfies Endpoints;
