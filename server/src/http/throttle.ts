import { memoize } from '@pizza/core/memoize';
import { counted } from '@pizza/core/words';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { KeyedHash } from '../accounts/keyed-hash';
import type { Db } from '../db/database';
import { TooManyRequests } from './refusals';

interface Allowance {
  points: number;
  duration: number;
  inMemoryBlockOnConsumed?: number;
}

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** A client past such a limit is turned away from memory, so a flood costs the database nothing. */
const floodLimit = (points: number, duration: number): Allowance => ({
  points,
  duration,
  inMemoryBlockOnConsumed: points + 1,
});

/**
 * Tries allowed in so many seconds. No limit on an address alone stands between its owner and a
 * code, so a stranger can use up only the stranger's own tries.
 */
export const LIMITS = {
  passwordsFromClient: floodLimit(60, 15 * MINUTE),
  passwordsForAddressFromClient: { points: 10, duration: 15 * MINUTE },
  passwordsForAddress: { points: 100, duration: HOUR },
  codesFromClient: floodLimit(40, HOUR),
  codesForAddressFromClient: { points: 5, duration: 15 * MINUTE },
  shortCodesForAddress: { points: 10, duration: DAY },
  codeTriesFromClient: floodLimit(100, 15 * MINUTE),
  accountChanges: { points: 20, duration: HOUR },
  ratings: { points: 60, duration: HOUR },
  reports: { points: 60, duration: HOUR },
  blocks: { points: 100, duration: DAY },
  priceChecks: { points: 60, duration: DAY },
  overpass: { points: 1, duration: 2 * MINUTE },
} satisfies Record<string, Allowance>;

type Limit = keyof typeof LIMITS;

/** Counts tries in PostgreSQL, so that every server sees the same counts. Subjects are hashed. */
export interface Throttle {
  /** Counts a try, and refuses with 429 past the limit. */
  spend(limit: Limit, subject: string): Promise<void>;
  /** Counts a try, and says whether it was within the limit. */
  isWithin(limit: Limit, subject: string): Promise<boolean>;
  reset(limit: Limit, subject: string): Promise<void>;
  pause(limit: Limit, subject: string, seconds: number): Promise<void>;
  /** Removes every count of a subject, as part of a larger transaction. */
  forget(db: Db, subject: string): Promise<void>;
}

function describeWait(seconds: number): string {
  return seconds > HOUR
    ? counted(Math.ceil(seconds / HOUR), 'hour')
    : counted(Math.ceil(seconds / MINUTE), 'minute');
}

export function createThrottle(pool: Pool, hash: KeyedHash): Throttle {
  const keyOf = (subject: string): string => hash('throttle', subject);
  const limiter = memoize(
    (limit: Limit) =>
      new RateLimiterPostgres({
        ...LIMITS[limit],
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit,
      }),
  );

  async function secondsToWait(limit: Limit, subject: string): Promise<number> {
    try {
      await limiter(limit).consume(keyOf(subject));
      return 0;
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      return Math.max(1, Math.ceil(refusal.msBeforeNext / 1_000));
    }
  }

  return {
    async spend(limit, subject) {
      const seconds = await secondsToWait(limit, subject);
      if (seconds === 0) return;
      throw new TooManyRequests(`Too many tries. Try again in ${describeWait(seconds)}.`, seconds);
    },
    isWithin: async (limit, subject) => (await secondsToWait(limit, subject)) === 0,
    async reset(limit, subject) {
      await limiter(limit).delete(keyOf(subject));
    },
    async pause(limit, subject, seconds) {
      await limiter(limit).block(keyOf(subject), seconds);
    },
    async forget(db, subject) {
      const keys = Object.keys(LIMITS).map((limit) => `${limit}:${keyOf(subject)}`);
      await db.deleteFrom('rateLimits').where('key', 'in', keys).execute();
    },
  };
}

// Some proxies forward "203.0.113.9:5000" or "[2001:db8::1]:5000".
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Who is calling, for throttling. One household holds a whole IPv6 /64, so it counts as one. */
export function clientOf({ ip = '' }: FastifyRequest): string {
  const address = ip.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
