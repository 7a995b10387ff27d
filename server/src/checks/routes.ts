import type { Route } from '../http/route';
import type { Services } from '../services';
import { decideCheck } from './decide';
import { fileCheck } from './file-check';
import { openChecks, ownChecks } from './queries';

export function checkRoutes(route: Route, services: Services): void {
  const { db, throttle, now } = services;

  route('POST /price-checks', async ({ viewer, body }) => {
    await throttle.spend('priceChecks', viewer.id);
    return fileCheck(db, viewer.id, body, now());
  });

  route('GET /me/price-checks', ({ viewer, query }) =>
    ownChecks(db, viewer.id, now(), query.before),
  );
  route('GET /curator/price-checks', () => openChecks(db));

  route('PUT /curator/price-checks/:id/decision', ({ viewer, params, body }) =>
    decideCheck(services, viewer.id, params.id, body),
  );
}
