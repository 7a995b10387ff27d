import * as z from 'zod';
import { CHECK_OUTCOMES } from '../checks/check';
import { claimSchema } from '../checks/check-schema';
import { placeIdSchema } from '../places/place-schema';
import type { Endpoints } from './endpoint';
import { pageOf, pageQuery } from './page';
import { serialParams } from './params';

const checkSchema = z.object({
  id: z.int(),
  claim: claimSchema,
  createdAt: z.iso.datetime(),
  placeId: z.string().nullable(),
  placeName: z.string().nullable(),
  itemName: z.string().nullable(),
  sizeLabel: z.string().nullable(),
});

export const openCheckSchema = checkSchema.extend({
  memberId: z.uuid(),
  nickname: z.string().nullable(),
});
export type OpenCheck = z.infer<typeof openCheckSchema>;

const outcome = z.enum(CHECK_OUTCOMES);

export const checkEndpoints = {
  'POST /price-checks': {
    summary: 'Confirm or dispute a price, or suggest a missing item or place',
    access: 'scout',
    body: claimSchema,
    reply: z.object({ id: z.int(), outcome }),
  },
  'GET /me/price-checks': {
    summary: "The member's price checks, and what became of each",
    access: 'member',
    query: pageQuery,
    reply: pageOf(checkSchema.extend({ outcome })),
  },
  'GET /curator/price-checks': {
    summary: 'Price checks that wait for a curator, the oldest first, up to 200',
    access: 'curator',
    reply: z.array(openCheckSchema),
  },
  'PUT /curator/price-checks/:id/decision': {
    summary: 'Accept a price check, which applies it, or decline it',
    access: 'curator',
    params: serialParams,
    body: z.object({
      decision: z.enum(['accepted', 'declined']),
      placeId: placeIdSchema.optional().describe('The suggested place, if it was added by hand.'),
    }),
  },
} satisfies Endpoints;
