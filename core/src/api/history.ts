import * as z from 'zod';
import type { Observation } from '../prices/history';
import { priceFieldsSchema } from '../prices/price-schema';
import type { Endpoints } from './endpoint';
import { serialParams } from './params';

const observationSchema = priceFieldsSchema
  .pick({ priceCents: true, sourceType: true, sourceNote: true })
  .extend({ day: z.iso.date() }) satisfies z.ZodType<Observation>;

export const historyEndpoints = {
  'GET /prices/:id/history': {
    summary: 'What a price was on each county day that it was seen, oldest first',
    access: 'guest',
    params: serialParams,
    reply: z.array(observationSchema),
  },
} satisfies Endpoints;
