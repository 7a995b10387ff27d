import { randomBytes } from 'node:crypto';
import type { Member } from '@pizza/core/accounts/account-schema';
import type { Carrier } from '@pizza/core/api/accounts';
import { DAY_MS, HOUR_MS } from '@pizza/core/county/time';
import type { Db } from '../db/database';
import type { Services } from '../services';

const IDLE_LIMIT_MS = 30 * DAY_MS;
export const SESSION_LIMIT_MS = 90 * DAY_MS;

export type SessionStore = Pick<Services, 'db' | 'pool' | 'hash' | 'now'>;

/** The member behind a request, as the database describes them at that moment. */
export interface Viewer extends Member {
  tokenHash: string;
}

export const FIND_SESSION = `
select members.id, nickname, is_curator as "isCurator", is_suspended as "isSuspended",
  sessions.created_at as "startedAt", last_used_at as "lastUsedAt"
from sessions join members on members.id = member_id
where token_hash = $1 and expires_at > $2`;

/** Returns the new session's token. Only its hash is stored. */
export async function startSession(
  { db, hash, now }: Pick<Services, 'db' | 'hash' | 'now'>,
  memberId: string,
  carrier: Carrier,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hash('token', token),
      memberId,
      carrier,
      createdAt: now(),
      lastUsedAt: now(),
      expiresAt: new Date(now().getTime() + IDLE_LIMIT_MS),
    })
    .execute();
  return token;
}

export async function findViewer(services: SessionStore, token: string): Promise<Viewer | null> {
  const tokenHash = services.hash('token', token);
  const now = services.now();
  const { rows } = await services.pool.query<Member & { startedAt: Date; lastUsedAt: Date }>({
    name: 'find-session',
    text: FIND_SESSION,
    values: [tokenHash, now.toISOString()],
  });
  if (rows.length === 0) return null;

  const { startedAt, lastUsedAt, ...member } = rows[0];
  // Once an hour is often enough to keep a session alive, and spares reads a write.
  if (now.getTime() - lastUsedAt.getTime() > HOUR_MS) {
    const expiry = Math.min(now.getTime() + IDLE_LIMIT_MS, startedAt.getTime() + SESSION_LIMIT_MS);
    await services.db
      .updateTable('sessions')
      .set({ lastUsedAt: now, expiresAt: new Date(expiry) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { ...member, tokenHash };
}

export async function endSessions(db: Db, memberId: string, exceptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '<>', exceptTokenHash)
    .execute();
}
