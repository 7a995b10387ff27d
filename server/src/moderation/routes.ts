import type { Route } from '../http/route';
import type { Services } from '../services';
import { judgeRating, suspendMember, undoAction } from './actions';
import { moderationLog } from './log';
import { sendPendingNotices } from './pending-notices';
import { reportRating, reportsQueue } from './reports';

export function moderationRoutes(route: Route, services: Services): void {
  const { db, throttle, log, now } = services;

  route('PUT /ratings/:id/report', async ({ viewer, params, body }) => {
    await throttle.spend('reports', viewer.id);
    if (await reportRating(services, viewer.id, params.id, body)) {
      // The scout does not wait for the mail server. Housekeeping retries what fails.
      sendPendingNotices(services).catch((err: unknown) =>
        log.warn({ err }, 'Could not mail a notice'),
      );
    }
  });

  route('GET /curator/reports', () => reportsQueue(db));

  route('PUT /curator/ratings/:id/verdict', ({ viewer, params, body }) =>
    db.transaction().execute((trx) => judgeRating(trx, viewer.id, params.id, body)),
  );

  route('PUT /curator/members/:id/suspension', ({ viewer, params }) =>
    db.transaction().execute((trx) => suspendMember(trx, viewer.id, params.id)),
  );

  route('GET /curator/moderation-log', ({ query }) => moderationLog(db, query.before));

  route('POST /curator/moderation-log/:id/undo', ({ viewer, params }) =>
    db.transaction().execute((trx) => undoAction(trx, viewer.id, params.id, now())),
  );
}
