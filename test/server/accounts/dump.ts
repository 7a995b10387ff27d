import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { TestServer } from '../../support/server';

/** Every row of every table, as pg_dump prints it, in an order that never varies. */
export async function dumpOf({ databaseUrl }: TestServer) {
  const { stdout } = await promisify(execFile)('pg_dump', ['--data-only', databaseUrl]);
  // These lines hold a key that is new for each dump.
  const lines = stdout.split('\n').filter((line) => !/^\\(un)?restrict /.test(line));
  return lines.sort().join('\n');
}
