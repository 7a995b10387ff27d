import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { FILE_TOO_LARGE, SHEET_LIMITS, type SheetKind } from '@pizza/core/imports/columns';
import { OPENSTREETMAP_CREDIT } from '@pizza/core/places/place';
import { findAccount } from './accounts/credentials';
import { keyedHash, type KeyedHash } from './accounts/keyed-hash';
import { endSessions } from './accounts/sessions';
import { withDatabase, type Database, type Db } from './db/database';
import { errorCode } from './db/errors';
import { requireMatchingSecret } from './db/installation';
import { migrate } from './db/migrate';
import { censusGeocoder } from './geocoding/census-geocoder';
import { createThrottle } from './http/throttle';
import { exportSheet } from './imports/export-sheet';
import { importCommand, type ImportFlags } from './imports/import-command';
import { findPlaces } from './imports/osm/find-places';
import { askOverpass } from './imports/osm/overpass';
import { undoImport } from './imports/undo-import';
import { OperatorError, runCommand } from './operator-error';
import { loadEnvironment, readAdminSettings, readSecret, type AdminSettings } from './settings';

const USAGE = `Usage: npm run admin -- COMMAND

  import-places FILE | import-prices FILE    CSV, TSV or .xlsx
  find-places                                import from OpenStreetMap
      --dry-run                              show what would change
      --skip-invalid                         leave out the bad rows
      --columns refreshed,,item,price        say what each column holds
      --set category=frozen                  give one value for the whole sheet
  undo-import NUMBER
  export-places | export-prices              CSV on standard output
  grant-curator EMAIL | revoke-curator EMAIL
  sign-out EMAIL | sign-out-everyone`;

type Context = Database & { settings: AdminSettings };
type Command = (context: Context, argument: string, flags: ImportFlags) => Promise<void>;
type Commands = Record<string, Command>;

const environment = loadEnvironment();

async function secretHash(db: Db): Promise<KeyedHash> {
  const hash = keyedHash(readSecret(environment));
  await requireMatchingSecret(db, hash);
  return hash;
}

async function memberIdOf(db: Db, email: string): Promise<string> {
  const hash = await secretHash(db);
  const account = await findAccount(db, hash('email', email.trim().toLowerCase()));
  if (!account) throw new OperatorError('No account has this address: sign up in the app first.');
  return account.id;
}

const importFile =
  (kind: SheetKind): Command =>
  async ({ db, settings }, name, flags) => {
    // npm runs scripts in the project's folder, and names the one where it was called.
    const location = path.resolve(environment.INIT_CWD ?? '', name);
    const found = await stat(location).catch(() => null);
    if (!found || found.isDirectory()) throw new OperatorError(`There is no file at ${location}.`);
    if (found.size > SHEET_LIMITS.fileBytes) throw new OperatorError(FILE_TOO_LARGE);
    const sheet = { kind, fileName: path.basename(name), file: await readFile(location) };
    await importCommand(db, censusGeocoder(settings.GEOCODER_URL), sheet, flags);
  };

const exportAll =
  (kind: SheetKind): Command =>
  async ({ db }) => {
    await pipeline([await exportSheet(db, kind)], process.stdout).catch((error: unknown) => {
      // A reader such as `head` may close the pipe once it has seen enough.
      if (errorCode(error) !== 'EPIPE') throw error;
    });
  };

const setCurator =
  (isCurator: boolean): Command =>
  async ({ db }, email) => {
    const id = await memberIdOf(db, email);
    await db.updateTable('members').set({ isCurator }).where('id', '=', id).execute();
    console.log(`The account is ${isCurator ? 'now' : 'no longer'} a curator.`);
  };

const WITH_ARGUMENT = {
  'import-places': importFile('places'),
  'import-prices': importFile('prices'),
  'grant-curator': setCurator(true),
  'revoke-curator': setCurator(false),
  async 'undo-import'({ db }, number) {
    const result = /^\d{1,9}$/.test(number) && (await undoImport(db, Number(number)));
    if (!result) throw new OperatorError(`There is no import ${number}.`);
    console.log(`${result.undone} undone, ${result.kept} kept because of later edits.`);
  },
  async 'sign-out'({ db }, email) {
    await endSessions(db, await memberIdOf(db, email));
    console.log('The account is signed out everywhere.');
  },
} satisfies Commands;

const WITHOUT_ARGUMENT = {
  'export-places': exportAll('places'),
  'export-prices': exportAll('prices'),
  async 'find-places'({ db, pool, settings }, _, flags) {
    const throttle = createThrottle(pool, await secretHash(db));
    const file = await findPlaces(db, await askOverpass(settings.OVERPASS_URL, throttle));
    console.error(`Place data ${OPENSTREETMAP_CREDIT}`);
    await importCommand(
      db,
      censusGeocoder(settings.GEOCODER_URL),
      { kind: 'places', fileName: OPENSTREETMAP_CREDIT, file },
      flags,
    );
  },
  async 'sign-out-everyone'({ db }) {
    await db.deleteFrom('sessions').execute();
    console.log('Everyone is signed out.');
  },
} satisfies Commands;

export type CommandName = keyof typeof WITH_ARGUMENT | keyof typeof WITHOUT_ARGUMENT;

const WITH_FLAGS = ['import-places', 'import-prices', 'find-places'];

function readArguments(): { positionals: string[]; values: ImportFlags } {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        'dry-run': { type: 'boolean' },
        'skip-invalid': { type: 'boolean' },
        columns: { type: 'string' },
        set: { type: 'string', multiple: true },
      },
    });
  } catch {
    throw new OperatorError(USAGE);
  }
}

runCommand(async () => {
  const { positionals, values: flags } = readArguments();
  const [name, argument] = positionals;
  const commands: Commands = [{}, WITHOUT_ARGUMENT, WITH_ARGUMENT][positionals.length] ?? {};
  if (!Object.hasOwn(commands, name)) throw new OperatorError(USAGE);
  // Ignoring a --dry-run would do the very thing that it was meant to prevent.
  if (Object.keys(flags).length > 0 && !WITH_FLAGS.includes(name))
    throw new OperatorError(`${name} takes no options.`);

  const settings = readAdminSettings(environment);
  await withDatabase(settings.DATABASE_URL, async (database) => {
    await migrate(database.db);
    await commands[name]({ ...database, settings }, argument, flags);
  });
});
