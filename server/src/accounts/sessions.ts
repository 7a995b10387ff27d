import { randomBytes } from 'node:crypto';
import type { Member } from '@pizza/core/accounts/account-schema';
import type { Carrier } from '@pizza/core/api/accounts';
import { DAY_MS, HOUR_MS } from '@pizza/core/county/time';
import type { Db } from '../db/database';
import { gathered } from '../db/gathered';
import type { Parts, Services } from '../services';

const IDLE_LIMIT_MS = 30 * DAY_MS;
export const SESSION_LIMIT_MS = 90 * DAY_MS;

export type SessionStore = Pick<Services, 'db' | 'findSession' | 'hash' | 'now'>;

/** The member behind a request, as the database describes them at that moment. */
export interface Viewer extends Member {
  tokenHash: string;
}

interface Session extends Viewer {
  startedAt: Date;
  lastUsedAt: Date;
}

export type FindSession = (tokenHash: string) => Promise<Session | undefined>;

export const FIND_SESSIONS = `
select members.id, nickname, is_curator as "isCurator", is_suspended as "isSuspended",
  token_hash as "tokenHash", sessions.created_at as "startedAt", last_used_at as "lastUsedAt"
from sessions join members on members.id = member_id
where token_hash = any ($1) and expires_at > $2`;

export function sessionFinder({ pool, now }: Pick<Parts, 'pool' | 'now'>): FindSession {
  return gathered(async (tokenHashes) => {
    const { rows } = await pool.query<Session>({
      name: 'find-sessions',
      text: FIND_SESSIONS,
      values: [tokenHashes, now().toISOString()],
    });
    const found = new Map(rows.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((tokenHash) => found.get(tokenHash));
  });
}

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
  const session = await services.findSession(tokenHash);
  if (!session) return null;

  const { startedAt, lastUsedAt, ...viewer } = session;
  // Once an hour is often enough to keep a session alive, and spares reads a write.
  if (now.getTime() - lastUsedAt.getTime() > HOUR_MS) {
    const expiry = Math.min(now.getTime() + IDLE_LIMIT_MS, startedAt.getTime() + SESSION_LIMIT_MS);
    await services.db
      .updateTable('sessions')
      .set({ lastUsedAt: now, expiresAt: new Date(expiry) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return viewer;
}

export async function endSessions(db: Db, memberId: string, exceptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '<>', exceptTokenHash)
    .execute();
}
