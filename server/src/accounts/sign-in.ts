import type { Member } from '@pizza/core/accounts/account-schema';
import type { Carrier } from '@pizza/core/api/accounts';
import { ApiError } from '@pizza/core/api/api-error';
import { TooManyRequests } from '../http/refusals';
import { LIMITS } from '../http/throttle';
import type { Services } from '../services';
import { checkCode, spendCodes, type CodeAttempt } from './codes';
import { createAccount, findAccount } from './credentials';
import { holdPassword, setPassword } from './members';
import { refuseGuessablePassword } from './passwords';
import { startSession } from './sessions';

export interface NewSession {
  member: Member;
  token: string;
}

const wrongPassword = (): Error => new ApiError(401, 'The e-mail address or password is wrong.');

/** Nothing of a sign-up is stored until its code is proved, so an unverified one gains nothing. */
export async function proveByCode(
  services: Services,
  attempt: CodeAttempt,
  carrier: Carrier,
): Promise<NewSession> {
  const { db, hash, now, passwords, throttle } = services;
  const { intent } = attempt;
  const password = intent.purpose === 'sign_in' ? null : intent.password;
  if (password) refuseGuessablePassword(password, intent.email);
  await checkCode(services, attempt);

  const emailHash = hash('email', intent.email);
  const passwordHash = password && (await passwords.hash(password));
  await throttle.reset('passwordsForAddress', emailHash);
  return db.transaction().execute(async (trx) => {
    await spendCodes(trx, emailHash, hash('challenge', attempt.challenge));
    const member = (await findAccount(trx, emailHash)) ?? (await createAccount(trx, emailHash));
    if (passwordHash) await setPassword(trx, member.id, passwordHash);
    return { member, token: await startSession({ db: trx, hash, now }, member.id, carrier) };
  });
}

export async function proveByPassword(
  { db, hash, now, passwords, throttle }: Services,
  { email, password, client }: { email: string; password: string; client: string },
  carrier: Carrier,
): Promise<NewSession> {
  const emailHash = hash('email', email);
  await throttle.spend('passwordsFromClient', client);
  await throttle.spend('passwordsForAddressFromClient', emailHash + client);
  if (!(await throttle.isWithin('passwordsForAddress', emailHash))) {
    const advice = 'Too many tries for this address. Sign in with an e-mailed code instead.';
    throw new TooManyRequests(advice, LIMITS.passwordsForAddress.duration);
  }

  const account = await findAccount(db, emailHash);
  const isRight = await passwords.matches(password, account?.passwordHash);
  if (!account || !isRight) throw wrongPassword();
  await throttle.reset('passwordsForAddressFromClient', emailHash + client);
  return db.transaction().execute(async (trx) => {
    if (!(await holdPassword(trx, account.id, account.passwordHash))) throw wrongPassword();
    const token = await startSession({ db: trx, hash, now }, account.id, carrier);
    return { member: account, token };
  });
}
