import * as z from 'zod';
import { placeFieldsSchema, placeIdSchema } from '../places/place-schema';
import { priceCentsSchema, priceFieldsSchema, priceIdSchema } from '../prices/price-schema';

export const itemSuggestionSchema = priceFieldsSchema.pick({
  itemName: true,
  category: true,
  sizeLabel: true,
  priceCents: true,
});

export const placeSuggestionSchema = placeFieldsSchema.pick({
  name: true,
  type: true,
  address: true,
});

const aboutPrice = z.object({
  priceId: priceIdSchema,
  seenCents: priceCentsSchema.describe('The price that the app showed the scout.'),
});

/** What a scout can tell us about a price, or about one that is missing. */
export const claimSchema = z.discriminatedUnion('kind', [
  aboutPrice.extend({ kind: z.literal('still_right') }),
  aboutPrice.extend({ kind: z.literal('price_changed'), priceCents: priceCentsSchema }),
  aboutPrice.extend({ kind: z.literal('no_longer_sold') }),
  itemSuggestionSchema.extend({ kind: z.literal('new_item'), placeId: placeIdSchema }),
  placeSuggestionSchema.extend({ kind: z.literal('new_place') }),
]);

export type Claim = z.infer<typeof claimSchema>;
export type ClaimOf<Kind extends Claim['kind']> = Extract<Claim, { kind: Kind }>;
