import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { build } from 'esbuild';
import { LOCAL_SETTINGS } from '../../../dev/production-server';
import { afterTest } from '../../support/clean-up';
import { eventually } from '../../support/eventually';
import { newDatabase, startServer } from '../../support/server';
import { pizzeria, startOverpass } from './overpass-server';

const folder = mkdtempSync(path.join(tmpdir(), 'pizza-admin-'));
const bundle = path.join(folder, 'admin.js');

const THROUGH_NPM = ['npm', 'run', '--loglevel=notice', 'admin', '--'];
// The same program starts in a third of the time as one file.
const BUNDLED = [process.execPath, bundle];

beforeAll(() =>
  build({
    entryPoints: ['server/src/admin.ts'],
    outfile: bundle,
    bundle: true,
    platform: 'node',
    minify: true,
  }),
);
afterAll(() => rm(folder, { recursive: true }));

/** Runs admin commands as if from a folder that holds sheet.csv. */
async function adminWith(settings: Record<string, string>, sheet = '') {
  await writeFile(path.join(folder, 'sheet.csv'), sheet);
  const env = { ...process.env, ...LOCAL_SETTINGS, INIT_CWD: folder, ...settings };

  return (command: string, [program, ...start] = BUNDLED) => {
    const child = spawn(program, [...start, ...command.split(' ')], { env });
    afterTest(() => child.kill());
    const output = text(child.stdout).catch(() => '');
    const ended = Promise.all([once(child, 'close'), output, text(child.stderr)]);
    const result = ended.then(([[status], out, err]) => ({ status, out, err }));
    return Object.assign(result, { child });
  };
}

const success = (out: string) => ({ status: 0, out: expect.stringContaining(out) });
const failure = (err: string) => ({ status: 1, out: '', err: expect.stringContaining(err) });

test('a new database is migrated, filled from OpenStreetMap with credit, and exported', async () => {
  const overpass = await startOverpass({ elements: [pizzeria(1, { name: 'Sole' })] });
  const admin = await adminWith({
    DATABASE_URL: await newDatabase({ isMigrated: false }),
    OVERPASS_URL: overpass.url,
  });
  expect(await admin('find-places')).toEqual({
    ...success('1 added, 0 changed, 0 unchanged, 0 older'),
    err: expect.stringContaining('© OpenStreetMap contributors'),
  });
  expect((await admin('export-places')).out).toMatch(/^name,type,.*\r\nSole,restaurant,.*\r\n$/);
});

test('an export that has npm’s own lines above it imports back unchanged', async () => {
  const server = await startServer();
  await server.addPrice(await server.addPlace(), { deal: { code: 'HALF' } });
  const settings = { DATABASE_URL: server.databaseUrl };
  const exporter = await adminWith(settings);
  const { out } = await exporter('export-prices', THROUGH_NPM);
  expect(out).toMatch(/^\n> .*\n> .*export-prices\n\nplace,/);

  const importer = await adminWith(settings, out);
  expect(await importer('import-prices sheet.csv')).toEqual({
    ...success('0 added, 0 changed, 1 unchanged, 0 older'),
    err: '',
  });
});

test('a sheet with a bad row is refused, tried, imported without the row and undone', async () => {
  const server = await startServer();
  await server.addPlace({ name: 'Luna' });
  const admin = await adminWith(
    { DATABASE_URL: server.databaseUrl },
    'What,Aisle,Tag\nCheese,9,3.50\nVeggie,9,free',
  );
  const command =
    'import-prices sheet.csv --columns item,,price --set place=Luna --set category=slice';
  const prices = () => server.db.selectFrom('priceEntries').select('priceCents').execute();

  expect(
    await Promise.all([admin(command), admin(`${command} --skip-invalid --dry-run`)]),
  ).toMatchObject([
    failure('Ignored columns: Aisle\nRow 3, column price: “free”. Enter an amount'),
    success('1 skipped. Dry run'),
  ]);
  expect(await prices()).toEqual([]);

  expect(await admin(`${command} --skip-invalid`)).toMatchObject(success('This is import 1.'));
  expect(await prices()).toEqual([{ priceCents: 350 }]);
  expect(await admin('undo-import 1')).toMatchObject(success('1 undone'));
  expect(await prices()).toEqual([]);
});

test('killing an import midway changes nothing', async () => {
  const { db, pool, databaseUrl, addPlace, addPrice } = await startServer();
  const price = await addPrice(await addPlace({ name: 'Luna' }), { refreshedAt: null });
  const admin = await adminWith(
    { DATABASE_URL: databaseUrl },
    'place,item,category,size,price\nLuna,Veggie,slice,,4\nLuna,Cheese,whole_pizza,14",13',
  );
  // This holds the import up once it has added one price and changed the other.
  const gate = await pool.connect();
  afterTest(() => gate.release());
  await gate.query(`
    select pg_advisory_lock(7);
    create function wait_at_gate() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(7); return null; end';
    create trigger wait_at_gate after update on price_entries execute function wait_at_gate()`);

  const running = admin('import-prices sheet.csv');
  await eventually(async () => {
    const waiting = await gate.query(
      `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
    );
    expect(waiting.rowCount).toBe(1);
  });
  running.child.kill('SIGKILL');
  await running;
  // The lock comes back when the import's transaction has ended.
  await gate.query('select pg_advisory_unlock(7); select pg_advisory_lock(7)');

  expect(await db.selectFrom('priceEntries').selectAll().execute()).toEqual([price]);
  expect(await db.selectFrom('priceHistory').selectAll().execute()).toHaveLength(1);
  expect(await db.selectFrom('imports').selectAll().execute()).toEqual([]);
});

test('granting and revoking take effect on a session that is already open', async () => {
  const server = await startServer();
  const { api, email } = await server.addMember();
  const admin = await adminWith({ DATABASE_URL: server.databaseUrl });
  expect(await admin(`grant-curator ${email.toUpperCase()}`)).toMatchObject(
    success('now a curator'),
  );
  expect(await api('GET /curator/imports')).toEqual([]);
  expect(await admin(`revoke-curator ${email}`)).toMatchObject(success('no longer'));
  await expect(api('GET /curator/imports')).rejects.toMatchObject({ status: 403 });
});

test('an export ends quietly when its reader closes the pipe', async () => {
  const admin = await adminWith({ DATABASE_URL: await newDatabase() });
  const running = admin('export-prices');
  running.child.stdout.destroy();
  expect(await running).toMatchObject({ status: 0, err: '' });
});

test('a mistaken command fails with a sentence that says why', async () => {
  const admin = await adminWith({ DATABASE_URL: await newDatabase() });
  const mistakes = {
    'import-prices': 'Usage:',
    'import-places missing.csv': 'There is no file at',
    'undo-import 1 --dry-run': 'undo-import takes no options.',
    'grant-curator nobody@example.com': 'No account has this address',
  };
  expect(await Promise.all(Object.keys(mistakes).map((command) => admin(command)))).toMatchObject(
    Object.values(mistakes).map(failure),
  );
});
