import type { ImportOptions } from '@pizza/core/api/imports';
import type { SheetKind } from '@pizza/core/imports/columns';
import { priceHistory } from '@pizza/server/catalog/price-history';
import { openDatabase, type Database } from '@pizza/server/db/database';
import type { Geocoder } from '@pizza/server/geocoding/geocoder';
import { exportSheet } from '@pizza/server/imports/export-sheet';
import { geocodeAndImport } from '@pizza/server/imports/geocode-and-import';
import { importSheet, type OnProgress } from '@pizza/server/imports/import-sheet';
import { undoImport } from '@pizza/server/imports/undo-import';

/** Late on 7 January in the county, when it is the 8th in UTC. */
const NOW = Date.parse('2027-01-07T22:00-05:00');

export const csv = (...lines: string[]) => lines.join('\n');

export const PLACES = csv(
  'name,type,chain,address,lat,lng',
  'Luna,restaurant,,1 Oak St,38.9,-77.26',
  "Tony's,restaurant,Tony's,2 Elm St,38.8,-77.2",
  "Tony's,restaurant,Tony's,3 Ash St,38.7,-77.3",
);

export const problem = (row: number | null, column: string | null, cause: string) => ({
  row,
  column,
  cause: expect.stringContaining(cause),
});

type Options = Partial<ImportOptions> & { geocoder?: Geocoder; onProgress?: OnProgress };

/** Imports straight into a database that the file's tests share. Each test finds it empty. */
export function setUpImporter() {
  let scratch: Awaited<ReturnType<typeof host.scratchDatabase>>;
  let database: Database;

  const empty = () =>
    database.pool.query(
      ['price_entries', 'places', 'members', 'rate_limits']
        .map((table) => `delete from ${table}`)
        .join(';'),
    );

  beforeAll(async () => {
    scratch = await host.scratchDatabase();
    database = openDatabase(scratch.url);
  });
  beforeEach(empty);
  afterAll(async () => {
    await database.pool.end();
    await scratch.drop();
  });

  const importer =
    (kind: SheetKind) =>
    async (
      file: string | Uint8Array,
      { geocoder, onProgress = () => {}, ...options }: Options = {},
    ) => {
      const { report, importId } = await geocodeAndImport(
        (job) => importSheet(database.db, job, onProgress),
        {
          kind,
          fileName: kind,
          file: Buffer.from(file),
          options: { defaults: {}, dryRun: false, skipInvalid: false, ...options },
          locations: new Map(),
          draftId: null,
          curatorId: null,
          now: NOW,
        },
        geocoder ?? null,
        onProgress,
      );
      return { ...report, undo: () => undoImport(database.db, importId ?? 0) };
    };

  const prices = () => database.db.selectFrom('priceEntries').selectAll().orderBy('id').execute();

  return {
    database: () => database,
    empty,
    importPlaces: importer('places'),
    importPrices: importer('prices'),
    exported: (kind: SheetKind) => exportSheet(database.db, kind),
    places: () => database.db.selectFrom('places').selectAll().orderBy('address').execute(),
    prices,
    /** The chart of the first price, as cents by day. */
    async history() {
      const seen = await priceHistory(database.db, (await prices())[0].id);
      return Object.fromEntries(seen.map(({ day, priceCents }) => [day, priceCents]));
    },
    /** Every stored value, down to revisions, by which to show that nothing has changed. */
    everything: () =>
      Promise.all(
        (['places', 'priceEntries', 'priceHistory'] as const).map((table) =>
          database.db.selectFrom(table).selectAll().orderBy('id').execute(),
        ),
      ),
  };
}
