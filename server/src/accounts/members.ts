import type { Member } from '@pizza/core/accounts/account-schema';
import { ApiError, NOT_ALLOWED } from '@pizza/core/api/api-error';
import { isRudeName } from '@pizza/core/ratings/word-filter';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { conflict, invalid } from '../http/refusals';
import type { Services } from '../services';
import { refuseGuessablePassword } from './passwords';
import { endSessions, type Viewer } from './sessions';

const notCurrentPassword = (): Error =>
  invalid('currentPassword', 'This is not your current password.');

export async function chooseNickname(
  { db, now }: Services,
  member: Member,
  nickname: string,
): Promise<Member> {
  // A nickname shows on ratings, so changing it is a way to post.
  if (member.isSuspended) throw new ApiError(403, NOT_ALLOWED);
  if (isRudeName(nickname)) throw invalid('nickname', 'Choose a friendlier nickname.');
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

/**
 * Whether the password is still the one that was checked, which then stays until the transaction
 * ends. A check is slow, and a reset that lands during one must not be outlived by it.
 */
export async function holdPassword(
  trx: Db,
  memberId: string,
  checkedHash: string | null,
): Promise<boolean> {
  const stored = await trx
    .selectFrom('credentials')
    .select('passwordHash')
    .where('memberId', '=', memberId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return stored?.passwordHash === checkedHash;
}

export async function changePassword(
  { db, hash, passwords }: Services,
  viewer: Viewer,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  const stored = await db
    .selectFrom('credentials')
    .select(['emailHash', 'passwordHash'])
    .where('memberId', '=', viewer.id)
    .executeTakeFirstOrThrow(notCurrentPassword);
  // The address is not stored, but a password that is the address has the same hash.
  const asEmail = password.toLowerCase();
  refuseGuessablePassword(
    password,
    hash('email', asEmail) === stored.emailHash ? asEmail : undefined,
  );

  if (!(await passwords.matches(currentPassword, stored.passwordHash))) {
    const isRepeat = await passwords.matches(password, stored.passwordHash);
    if (isRepeat) return;
    throw notCurrentPassword();
  }
  const passwordHash = await passwords.hash(password);
  await db.transaction().execute(async (trx) => {
    if (!(await holdPassword(trx, viewer.id, stored.passwordHash))) throw notCurrentPassword();
    await setPassword(trx, viewer.id, passwordHash, viewer.tokenHash);
  });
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
