import type { Route } from '../http/route';
import type { Services } from '../services';
import { changePassword, chooseNickname, deleteAccount } from './members';
import { clearSessionCookie, viewerOf } from './session-carrier';
import { endSessions } from './sessions';

export function accountRoutes(route: Route, services: Services): void {
  const { db, settings, throttle, now } = services;

  route('GET /me', async ({ request }) => ({ member: await viewerOf(services, request) }));

  route('PUT /me/nickname', async ({ viewer, body }) => {
    await throttle.spend('accountChanges', viewer.id);
    return chooseNickname(services, viewer, body.nickname);
  });

  route('PUT /me/password', async ({ viewer, body }) => {
    await throttle.spend('accountChanges', viewer.id);
    await changePassword(services, viewer, body);
  });

  route('GET /me/sessions', async ({ viewer }) => {
    const sessions = await db
      .selectFrom('sessions')
      .select(['id', 'tokenHash', 'carrier', 'lastUsedAt'])
      .where('memberId', '=', viewer.id)
      .where('expiresAt', '>', now())
      .orderBy('lastUsedAt', 'desc')
      .limit(100)
      .execute();
    return sessions.map(({ tokenHash, lastUsedAt, ...session }) => ({
      ...session,
      lastUsedAt: lastUsedAt.toISOString(),
      isCurrent: tokenHash === viewer.tokenHash,
    }));
  });

  route('DELETE /me/sessions/:id', async ({ viewer, params }) => {
    await db
      .deleteFrom('sessions')
      .where('memberId', '=', viewer.id)
      .where('id', '=', params.id)
      .execute();
  });

  route('DELETE /me/sessions', async ({ viewer, reply }) => {
    await endSessions(db, viewer.id);
    clearSessionCookie(settings, reply);
  });

  route('DELETE /me', async ({ viewer, reply }) => {
    await deleteAccount(services, viewer.id);
    clearSessionCookie(settings, reply);
  });
}
