import { DAY_MS, MINUTE_MS } from '@pizza/core/county/time';
import { sendPendingNotices } from './moderation/pending-notices';
import type { Parts, Services } from './services';

/** Deletes what has run out. Any number of servers may do this at once. */
export async function removeExpired({ db, now }: Pick<Parts, 'db' | 'now'>): Promise<void> {
  const dayAgo = new Date(now().getTime() - DAY_MS);
  await db.deleteFrom('codes').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('rateLimits').where('expire', '<=', now().getTime()).execute();
  await db
    .deleteFrom('imports')
    .where('state', 'in', ['draft', 'working'])
    .where((eb) => eb.fn.coalesce('heartbeatAt', 'createdAt'), '<', dayAgo)
    .execute();
}

/** Tidies up and retries owed mail every minute, until the returned function is called. */
export function scheduleHousekeeping(services: Services): () => Promise<void> {
  let round = Promise.resolve();
  const timer = setInterval(() => {
    round = removeExpired(services)
      .then(() => sendPendingNotices(services))
      .catch((err: unknown) => services.log.warn({ err }, 'Housekeeping failed'));
  }, MINUTE_MS).unref();
  return () => {
    clearInterval(timer);
    return round;
  };
}
