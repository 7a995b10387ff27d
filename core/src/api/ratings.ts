import * as z from 'zod';
import { ratingFieldsSchema, ratingSchema, reportFieldsSchema } from '../ratings/rating-schema';
import type { Endpoints } from './endpoint';
import { pageOf, pageQuery } from './page';
import { placeParams, uuidParams } from './params';

const average = z.number().nullable();

const summarySchema = z.object({
  count: z.int(),
  quality: average,
  value: average,
  priceAccuracy: average,
  fulfillmentScore: average,
  typicalPaidCents: z.int().nullable(),
});

export type RatingSummary = z.infer<typeof summarySchema>;

const listedRatingSchema = ratingSchema.extend({ reportedByViewer: z.boolean() });
export type ListedRating = z.infer<typeof listedRatingSchema>;

const ownRatingSchema = ratingSchema.extend({ placeName: z.string(), isHidden: z.boolean() });
export type OwnRating = z.infer<typeof ownRatingSchema>;

export const ratingEndpoints = {
  'GET /places/:id/ratings': {
    summary: 'The ratings of a place that the viewer may see, and their averages',
    access: 'guest',
    params: placeParams,
    query: pageQuery,
    reply: pageOf(listedRatingSchema).extend({ summary: summarySchema }),
  },
  'GET /quality-averages': {
    summary: 'The quality average of every place that has one for this viewer, by place id',
    access: 'guest',
    reply: z.record(z.string(), z.number()),
  },
  'POST /places/:id/ratings': {
    summary: 'Rate a visit. Sending the same rating again returns the first',
    access: 'scout',
    params: placeParams,
    body: ratingFieldsSchema,
    reply: z.object({ id: z.uuid() }),
  },
  'GET /me/ratings': {
    summary: "The member's own ratings, hidden ones included",
    access: 'member',
    query: pageQuery,
    reply: pageOf(ownRatingSchema),
  },
  'GET /me/ratings/:id': {
    summary: "One of the member's own ratings",
    access: 'member',
    params: uuidParams,
    reply: ownRatingSchema,
  },
  'PUT /me/ratings/:id': {
    summary: "Edit one of the scout's own ratings",
    access: 'scout',
    params: uuidParams,
    body: ratingFieldsSchema,
  },
  'DELETE /me/ratings/:id': {
    summary: "Delete one of the member's own ratings",
    access: 'member',
    params: uuidParams,
  },
  'PUT /ratings/:id/report': {
    summary: "Report a rating. A scout's second report of it changes nothing",
    access: 'scout',
    params: uuidParams,
    body: reportFieldsSchema,
  },
  'GET /me/blocks': {
    summary: 'The members whom this member has blocked',
    access: 'member',
    reply: z.array(z.object({ id: z.uuid(), nickname: z.string() })),
  },
  'PUT /me/blocks/:id': { summary: 'Block a member', access: 'member', params: uuidParams },
  'DELETE /me/blocks/:id': { summary: 'Unblock a member', access: 'member', params: uuidParams },
} satisfies Endpoints;
