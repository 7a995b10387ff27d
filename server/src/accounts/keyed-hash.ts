import { createHmac } from 'node:crypto';

type Use = 'email' | 'password' | 'token' | 'challenge' | 'code' | 'throttle' | 'secret-check';

/**
 * A hash that only the holder of APP_SECRET can compute, so that a stolen database cannot be
 * searched for an address or a code. The use keeps a hash from standing in for another kind.
 */
export type KeyedHash = (use: Use, ...values: string[]) => string;

export function keyedHash(secret: string): KeyedHash {
  return (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
