import { viewerOf } from '../accounts/session-carrier';
import { RawJson, type Route } from '../http/route';
import type { Services } from '../services';
import { block, blockedBy, unblock } from './blocks';
import { firstPages } from './first-pages';
import { deleteRating, editRating, ownRating, ownRatings, postRating } from './own-ratings';
import { qualityAverages, ratingsPage } from './visible-ratings';

export function ratingRoutes(route: Route, services: Services): void {
  const { db, pool, throttle } = services;
  const firstPage = firstPages(pool);

  route('GET /places/:id/ratings', async ({ params, query, request }) => {
    const viewer = await viewerOf(services, request);
    const visit = { viewerId: viewer?.id ?? null, placeId: params.id };
    if (!query.before) return new RawJson(await firstPage(visit));
    const { page } = await ratingsPage(pool, visit, query.before);
    return new RawJson(JSON.stringify(page));
  });

  route('GET /quality-averages', async ({ request }) => {
    const viewer = await viewerOf(services, request);
    return new RawJson(JSON.stringify(await qualityAverages(pool, viewer?.id ?? null)));
  });

  route('POST /places/:id/ratings', async ({ viewer, params, body }) => {
    await throttle.spend('ratings', viewer.id);
    return postRating(services, viewer.id, params.id, body);
  });

  route('PUT /me/ratings/:id', async ({ viewer, params, body }) => {
    await throttle.spend('ratings', viewer.id);
    await editRating(services, viewer.id, params.id, body);
  });

  route('GET /me/ratings', ({ viewer, query }) => ownRatings(db, viewer.id, query.before));
  route('GET /me/ratings/:id', ({ viewer, params }) => ownRating(db, viewer.id, params.id));
  route('DELETE /me/ratings/:id', ({ viewer, params }) => deleteRating(db, viewer.id, params.id));

  route('PUT /me/blocks/:id', async ({ viewer, params }) => {
    await throttle.spend('blocks', viewer.id);
    await block(db, viewer.id, params.id);
  });

  route('GET /me/blocks', ({ viewer }) => blockedBy(db, viewer.id));
  route('DELETE /me/blocks/:id', ({ viewer, params }) => unblock(db, viewer.id, params.id));
}
