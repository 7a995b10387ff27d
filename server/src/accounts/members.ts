import { memberSchema, type Member } from '@pizza/core/accounts/account-schema';
import { ApiError, NOT_ALLOWED } from '@pizza/core/api/api-error';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { conflict, invalid } from '../http/refusals';
import type { Services } from '../services';
import { refuseGuessablePassword } from './passwords';
import { endSessions, type Viewer } from './sessions';

export const MEMBER_FIELDS = memberSchema.keyof().options;

export async function chooseNickname(
  { db, now }: Services,
  member: Member,
  nickname: string,
): Promise<Member> {
  // A nickname shows on ratings, so changing it is a way to post.
  if (member.isSuspended) throw new ApiError(403, NOT_ALLOWED);
  await db
    .updateTable('members')
    .set((eb) => ({ nickname, rulesAcceptedAt: eb.fn.coalesce('rulesAcceptedAt', eb.val(now())) }))
    .where('id', '=', member.id)
    .execute()
    .catch(ifDuplicate(() => conflict('This nickname is taken.', 'nickname')));
  return { ...member, nickname };
}

/** Whoever knew the old password may hold a session, so a new one ends them. */
export async function setPassword(
  trx: Db,
  memberId: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await trx
    .updateTable('credentials')
    .set({ passwordHash })
    .where('memberId', '=', memberId)
    .execute();
  await endSessions(trx, memberId, keptTokenHash);
}

export async function changePassword(
  { db, passwords }: Services,
  viewer: Viewer,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  refuseGuessablePassword(password);
  const stored = await db
    .selectFrom('credentials')
    .select('passwordHash')
    .where('memberId', '=', viewer.id)
    .executeTakeFirst();
  if (!(await passwords.matches(currentPassword, stored?.passwordHash))) {
    throw invalid('currentPassword', 'This is not your current password.');
  }
  const passwordHash = await passwords.hash(password);
  await db
    .transaction()
    .execute((trx) => setPassword(trx, viewer.id, passwordHash, viewer.tokenHash));
}

/** One transaction. The foreign keys take all that the member wrote, and blank them in all else. */
export async function deleteAccount({ db, throttle }: Services, memberId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const credentials = await trx
      .deleteFrom('credentials')
      .where('memberId', '=', memberId)
      .returning('emailHash')
      .execute();
    for (const { emailHash } of credentials) {
      await trx.deleteFrom('codes').where('emailHash', '=', emailHash).execute();
      await throttle.forget(trx, emailHash);
    }
    await throttle.forget(trx, memberId);
    await trx.deleteFrom('members').where('id', '=', memberId).execute();
  });
}
