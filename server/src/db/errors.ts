export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';

/** PostgreSQL's SQLSTATE or Node's error code, or an empty string. */
export function errorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

// Connection faults (08), lost races (40), lack of resources (53), timeouts and shutdown (57), a
// standby that has yet to take over (25006) and a transaction that paused for too long (25P03).
const PASSING_STATE = /^((08|40|53|57)...|25006|25P03)$/;

const NETWORK_FAULT = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)/;

// The pg driver gives these no code, and a missing Unix socket has that of any missing file.
const PASSING_MESSAGE =
  /Connection terminated|timeout exceeded when trying|is not queryable|^connect ENOENT/;

/** Whether the same work could succeed if it were tried again. */
export function isDatabaseUnavailable(error: Error): boolean {
  const code = errorCode(error);
  return (
    PASSING_STATE.test(code) || NETWORK_FAULT.test(code) || PASSING_MESSAGE.test(error.message)
  );
}

/** For `.catch`: turns a broken unique constraint into a refusal that says what is taken. */
export function ifDuplicate(refusal: () => Error): (error: unknown) => never {
  return (error) => {
    throw errorCode(error) === UNIQUE_VIOLATION ? refusal() : error;
  };
}
