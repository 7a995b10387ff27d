import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_MINUTES,
  type CodeIntent,
  type CodePurpose,
} from '@pizza/core/accounts/account-schema';
import { MINUTE_MS } from '@pizza/core/county/time';
import { APP_NAME } from '@pizza/core/words';
import type { Db } from '../db/database';
import { invalid, unavailable } from '../http/refusals';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';

const MAX_TRIES = 5;
const NO_MAIL = 'The e-mail could not be sent. Try again later.';

const PURPOSES: Record<CodePurpose, string> = {
  sign_up: 'verify your address',
  sign_in: 'sign in',
  reset: 'set your new password',
};

export interface CodeAttempt {
  intent: CodeIntent;
  challenge: string;
  code: string;
}

const wrongCode = (): Error =>
  invalid('code', 'This code is wrong or has expired. Check it, or ask for a new one.');

function codeMail({ email, purpose }: CodeIntent, code: string): Mail {
  return {
    to: email,
    subject: `Your ${APP_NAME} code`,
    text: [
      `Enter this code to ${PURPOSES[purpose]}:`,
      code,
      `It works once, for ${CODE_MINUTES} minutes. Never share it.\nIf you did not ask for it, ignore this message.`,
    ].join('\n\n'),
  };
}

/**
 * Mails a code, alike whether or not the address has an account. The code works only with the
 * returned challenge, so a stranger can neither guess at the owner's code nor use up its tries.
 */
export async function sendCode(services: Services, intent: CodeIntent): Promise<string> {
  const { db, hash, mailer, throttle, now, log } = services;
  if (!mailer) throw unavailable(NO_MAIL);

  // Refusing an address that is asked for too often would lock its owner out. Its codes grow instead.
  const emailHash = hash('email', intent.email);
  const digits = (await throttle.isWithin('shortCodesForAddress', emailHash)) ? 6 : 12;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const challenge = randomUUID();
  await db
    .insertInto('codes')
    .values({
      challengeHash: hash('challenge', challenge),
      emailHash,
      purpose: intent.purpose,
      codeHash: hash('code', challenge, code),
      expiresAt: new Date(now().getTime() + CODE_MINUTES * MINUTE_MS),
    })
    .execute();

  await mailer.send(codeMail(intent, code)).catch((err: unknown) => {
    log.error({ err }, 'Could not mail a code');
    throw unavailable(NO_MAIL);
  });
  return challenge;
}

/** Counts a try and refuses a wrong one. Counting comes first, so concurrent tries cannot outrun it. */
export async function checkCode({ db, hash, now }: Services, attempt: CodeAttempt): Promise<void> {
  const stored = await db
    .updateTable('codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('challengeHash', '=', hash('challenge', attempt.challenge))
    .where('emailHash', '=', hash('email', attempt.intent.email))
    .where('purpose', '=', attempt.intent.purpose)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', now())
    .returning('codeHash')
    .executeTakeFirst();
  if (stored?.codeHash !== hash('code', attempt.challenge, attempt.code)) throw wrongCode();
}

/** Uses up every code of an address. Of two requests with the same code, only the first passes. */
export async function spendCodes(db: Db, emailHash: string, challengeHash: string): Promise<void> {
  const spent = await db
    .deleteFrom('codes')
    .where('emailHash', '=', emailHash)
    .returning('challengeHash')
    .execute();
  if (!spent.some((code) => code.challengeHash === challengeHash)) throw wrongCode();
}
