import fresh from 'fresh';
import Negotiator from 'negotiator';
import { notFound } from '../http/refusals';
import { RawJson, type Route } from '../http/route';
import type { Services } from '../services';
import { catalogCache } from './catalog-cache';
import { priceHistory } from './price-history';

const SMALLEST_FIRST = ['br', 'gzip'] as const;

export function catalogRoutes(route: Route, services: Services): void {
  const { db, settings } = services;
  const current = catalogCache(services);

  route('GET /catalog', async ({ request, reply }) => {
    const { etag, bodyIn } = await current.catalog();
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (fresh({ 'if-none-match': request.headers['if-none-match'] }, { etag })) {
      reply.code(304);
      return new RawJson('');
    }
    const accepted = new Negotiator(request).encodings(SMALLEST_FIRST);
    const encoding = SMALLEST_FIRST.find((name) => accepted.includes(name));
    if (encoding) reply.header('content-encoding', encoding);
    return new RawJson(await bodyIn(encoding ?? 'identity'));
  });

  route('GET /places/:id', async ({ params }) => {
    const json = await current.place(params.id);
    if (!json) throw notFound('place');
    return new RawJson(json);
  });

  route('GET /prices/:id/history', ({ params }) => priceHistory(db, params.id));

  route('GET /site', () => ({
    contactEmail: settings.CONTACT_EMAIL ?? null,
    mapTileUrl: settings.MAP_TILE_URL,
  }));
}
