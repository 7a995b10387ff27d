import type { Api } from '@pizza/core/api/client';
import type { Verdict } from '@pizza/core/api/moderation';
import type { RatingFields } from '@pizza/core/ratings/rating-schema';
import { ratingFields } from '../../support/fixtures';

type Actor = { api: Api };
type Subject = { id: string };

export const rate = ({ api }: Actor, { id }: Subject, fields?: Partial<RatingFields>) =>
  api('POST /places/:id/ratings', { params: { id }, body: ratingFields(fields) });

export const edit = ({ api }: Actor, { id }: Subject, fields: Partial<RatingFields>) =>
  api('PUT /me/ratings/:id', { params: { id }, body: ratingFields(fields) });

export const remove = ({ api }: Actor, { id }: Subject) =>
  api('DELETE /me/ratings/:id', { params: { id } });

export const ratingsSeenBy = ({ api }: Actor, { id }: Subject, before?: number) =>
  api('GET /places/:id/ratings', { params: { id }, query: { before } });

export const block = ({ api }: Actor, { id }: Subject) =>
  api('PUT /me/blocks/:id', { params: { id } });

export const unblock = ({ api }: Actor, { id }: Subject) =>
  api('DELETE /me/blocks/:id', { params: { id } });

export const report = ({ api }: Actor, { id }: Subject, note = '') =>
  api('PUT /ratings/:id/report', { params: { id }, body: { reason: 'spam', note } });

export const judge = (
  { api }: Actor,
  { id }: Subject,
  verdict: Verdict,
  onlyIfReported?: boolean,
) => api('PUT /curator/ratings/:id/verdict', { params: { id }, body: { verdict, onlyIfReported } });

export const suspend = ({ api }: Actor, { id }: Subject) =>
  api('PUT /curator/members/:id/suspension', { params: { id } });

export const undo = ({ api }: Actor, { logId }: { logId: number }) =>
  api('POST /curator/moderation-log/:id/undo', { params: { id: logId } });
