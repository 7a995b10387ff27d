import * as z from 'zod';
import { ratingSchema, reportFieldsSchema } from '../ratings/rating-schema';
import type { Endpoints } from './endpoint';
import { pageOf, pageQuery } from './page';
import { serialParams, uuidParams } from './params';

const verdict = z.enum(['hide', 'dismiss']);
export type Verdict = z.infer<typeof verdict>;

const reportedRatingSchema = ratingSchema.extend({
  placeName: z.string(),
  authorIsSuspended: z.boolean(),
  reports: z.array(reportFieldsSchema),
});
export type ReportedRating = z.infer<typeof reportedRatingSchema>;

// Names and words are null once their member or rating is deleted.
const logEntrySchema = z.object({
  id: z.int(),
  action: z.enum(['hide', 'dismiss', 'suspend']),
  createdAt: z.iso.datetime(),
  curator: z.string().nullable(),
  member: z.string().nullable(),
  placeName: z.string().nullable(),
  comment: z.string().nullable(),
  undoneAt: z.iso.datetime().nullable(),
  undoneBy: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const logged = z.object({ logId: z.int() });

export const moderationEndpoints = {
  'GET /curator/reports': {
    summary: 'Ratings with open reports, the most reported first, up to 200',
    access: 'curator',
    reply: z.array(reportedRatingSchema),
  },
  'PUT /curator/ratings/:id/verdict': {
    summary: 'Hide a rating, or dismiss its open reports',
    access: 'curator',
    params: uuidParams,
    body: z.object({
      verdict,
      onlyIfReported: z
        .boolean()
        .optional()
        .describe('Refuse with 409 if another curator has closed the reports meanwhile.'),
    }),
    reply: logged,
  },
  'PUT /curator/members/:id/suspension': {
    summary: 'Suspend a member. Undoing the log entry lifts the suspension',
    access: 'curator',
    params: uuidParams,
    reply: logged,
  },
  'GET /curator/moderation-log': {
    summary: 'What curators have hidden, dismissed and suspended',
    access: 'curator',
    query: pageQuery,
    reply: pageOf(logEntrySchema),
  },
  'POST /curator/moderation-log/:id/undo': {
    summary: 'Undo a moderation action',
    access: 'curator',
    params: serialParams,
  },
} satisfies Endpoints;
