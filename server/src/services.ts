import type { FastifyBaseLogger } from 'fastify';
import type { KeyedHash } from './accounts/keyed-hash';
import type { Passwords } from './accounts/passwords';
import type { FindSession } from './accounts/sessions';
import type { Database } from './db/database';
import type { Geocoder } from './geocoding/geocoder';
import type { Throttle } from './http/throttle';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What an entry point hands in: the real things in production, and stand-ins in dev and tests. */
export interface Parts extends Database {
  settings: Settings;
  /** Null when the service is switched off. */
  mailer: Mailer | null;
  geocoder: Geocoder | null;
  now: () => Date;
}

/** What features work with. */
export interface Services extends Parts {
  log: FastifyBaseLogger;
  hash: KeyedHash;
  passwords: Passwords;
  findSession: FindSession;
  throttle: Throttle;
}
