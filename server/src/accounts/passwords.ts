import { MIN_PASSWORD_LENGTH } from '@pizza/core/accounts/account-schema';
import { dictionary } from '@zxcvbn-ts/language-common';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { invalid, unavailable } from '../http/refusals';
import type { KeyedHash } from './keyed-hash';

const BCRYPT_COST = 11;
const MAX_WAITING = 30;

// Well-formed, and the hash of nothing: comparing with it takes as long as with a real one.
const NO_ACCOUNT = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

const COMMON = new Set(
  dictionary['passwords-common'].filter((password) => password.length >= MIN_PASSWORD_LENGTH),
);

// The first things that anyone would try on this site.
const OBVIOUS =
  /^(fairfax|county|virginia|pizza|pepperoni|prices?|scout|curator|password|[^a-z])+$/;

export function refuseGuessablePassword(password: string, email?: string): void {
  const plain = password.toLowerCase();
  const isObvious = /^[ -~]{1,24}$/.test(plain) && /[a-z]/.test(plain) && OBVIOUS.test(plain);
  if (COMMON.has(plain) || isObvious || plain === email || new Set(plain).size < 3) {
    throw invalid('password', 'This password is too common. Try a few unrelated words.');
  }
}

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a stored hash as with one, so that timing reveals no account. */
  matches(password: string, stored: string | null | undefined): Promise<boolean>;
}

export function createPasswords(hash: KeyedHash): Passwords {
  // One at a time, so that a flood of sign-ins can occupy one core and no more.
  const queue = pLimit(1);

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return queue.pendingCount < MAX_WAITING ? queue(work) : Promise.reject(unavailable());
  }

  // bcrypt ignores all past 72 bytes, so it is given a digest of the whole password.
  return {
    hash: (password) => inTurn(() => bcrypt.hash(hash('password', password), BCRYPT_COST)),
    matches: (password, stored) =>
      inTurn(() => bcrypt.compare(hash('password', password), stored ?? NO_ACCOUNT)),
  };
}
