import { MINUTE_MS } from '@pizza/core/county/time';
import { REPORTS_UNTIL_PENDING } from '@pizza/core/ratings/rating';
import type { Parts } from '../services';
import type { Settings } from '../settings';

interface NoticeParts extends Pick<Parts, 'db' | 'mailer' | 'now'> {
  settings: Pick<Settings, 'CONTACT_EMAIL' | 'PUBLIC_URL'>;
}

const RETRY_AFTER_MS = 5 * MINUTE_MS;

/** Tells CONTACT_EMAIL of each rating that has turned pending. The mail quotes no member's words. */
export async function sendPendingNotices({
  db,
  mailer,
  settings,
  now,
}: NoticeParts): Promise<void> {
  if (!mailer || !settings.CONTACT_EMAIL) return;
  // Putting a notice off claims it: no other server sends it, and it comes round again if we fail.
  const claimed = await db
    .updateTable('pendingNotices')
    .from('ratings')
    .innerJoin('places', 'places.id', 'ratings.placeId')
    .set({ dueAt: new Date(now().getTime() + RETRY_AFTER_MS) })
    .whereRef('ratings.id', '=', 'ratingId')
    .where('dueAt', '<=', now())
    .returning(['ratingId', 'places.name'])
    .execute();

  for (const { ratingId, name } of claimed) {
    await mailer.send({
      to: settings.CONTACT_EMAIL,
      subject: 'A rating is pending review',
      text: `${REPORTS_UNTIL_PENDING} scouts have reported a rating of ${name}.\n\nHide or dismiss it:\n${settings.PUBLIC_URL}/curator/reports`,
    });
    await db.deleteFrom('pendingNotices').where('ratingId', '=', ratingId).execute();
  }
}
