import * as z from 'zod';
import { placeIdSchema } from '../places/place-schema';
import { paragraph } from '../text-schema';
import { FULFILLMENT_METHODS, MAX_COMMENT_LENGTH, REPORT_REASONS } from './rating';

const score = z.int('Choose 1 to 5 stars.').min(1).max(5);

/** What a scout writes. The visit date's range depends on the clock: see visitDateProblem. */
export const ratingFieldsSchema = z.object({
  quality: score,
  value: score,
  priceAccuracy: score,
  fulfillmentScore: score,
  fulfillmentMethod: z.enum(FULFILLMENT_METHODS, 'Choose how you got the pizza.'),
  amountPaidCents: z.int('The amount must be between $0 and $500.').min(0).max(50_000),
  visitDate: z.iso.date('Choose the date of your visit.'),
  comment: paragraph(MAX_COMMENT_LENGTH),
});

export type RatingFields = z.infer<typeof ratingFieldsSchema>;

export const ratingSchema = ratingFieldsSchema.extend({
  id: z.uuid(),
  placeId: placeIdSchema,
  authorId: z.uuid(),
  nickname: z.string(),
  isPending: z.boolean(),
});

export type Rating = z.infer<typeof ratingSchema>;

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: paragraph(300),
});
