import { errorCode, isDatabaseUnavailable } from './db/errors';

/** A failure that whoever runs the program can mend. Its message is one sentence that says how. */
export class OperatorError extends Error {}

const UNREACHABLE = 'Cannot reach PostgreSQL: start it, or set DATABASE_URL to where it runs.';
const WRONG_PASSWORD =
  'PostgreSQL refused the user name or password: correct them in DATABASE_URL.';

const ADVICE: Record<string, string> = {
  '28000': WRONG_PASSWORD,
  '28P01': WRONG_PASSWORD,
  '3D000': 'The database that DATABASE_URL names does not exist: create it with `createdb`.',
  '42501':
    'The user in DATABASE_URL may not create what the app needs: grant it CREATE and CREATEDB.',
  '53300': 'PostgreSQL has no connection to spare: close some, or raise max_connections.',
  EADDRINUSE: 'The port is in use: stop the program that holds it, or set PORT to another.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine: set it to 127.0.0.1 or 0.0.0.0.',
  ERR_INVALID_URL: 'DATABASE_URL is not a valid address: percent-encode any # / ? in its password.',
};

// For failures that have no code, or one that says too little.
const ADVICE_BY_MESSAGE: [RegExp, string][] = [
  [/^SASL/, WRONG_PASSWORD],
  [/^listen EACCES/, 'This user may not listen on the port: set PORT to 1024 or above.'],
  [
    /SSL connection|certificate/,
    'Cannot secure the connection to PostgreSQL: check sslmode and sslrootcert in DATABASE_URL.',
  ],
  [
    /previously executed migration \S+ is missing/,
    'A newer release has migrated this database: run that release, or restore a backup.',
  ],
];

export function adviceFor(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof OperatorError) return error.message;
  const byMessage = ADVICE_BY_MESSAGE.find(([sign]) => sign.test(error.message))?.[1];
  return ADVICE[errorCode(error)] ?? (isDatabaseUnavailable(error) ? UNREACHABLE : byMessage);
}

/** A failure with a known cure prints the cure, and any other prints in full. */
export function exitWith(error: unknown): never {
  console.error(adviceFor(error) ?? error);
  process.exit(1);
}

export function runCommand(command: () => Promise<void>): void {
  command().catch(exitWith);
}
