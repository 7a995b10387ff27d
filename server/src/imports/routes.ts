import type { ImportCounts } from '@pizza/core/api/imports';
import { OPENSTREETMAP_CREDIT } from '@pizza/core/places/place';
import { sql, type Insertable } from 'kysely';
import type { Tables } from '../db/tables';
import { notFound, unavailable } from '../http/refusals';
import type { Route } from '../http/route';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { importStatus, runDraft } from './drafts';
import { askOverpass } from './osm/overpass';
import type { SheetWorker } from './sheet-worker';

export function importRoutes(route: Route, services: Services, worker: SheetWorker): void {
  const { db, settings, throttle } = services;

  const saveDraft = (draft: Insertable<Tables['imports']>): Promise<{ id: number }> =>
    db.insertInto('imports').values(draft).returning('id').executeTakeFirstOrThrow();

  route('POST /curator/imports', ({ viewer, query, file }) =>
    saveDraft({ ...query, file, createdBy: viewer.id }),
  );

  route('POST /curator/imports/find-places', async ({ viewer }) => {
    const elements = await askOverpass(settings.OVERPASS_URL, throttle).catch((error: unknown) => {
      throw error instanceof OperatorError ? unavailable(error.message) : error;
    });
    return saveDraft({
      kind: 'places',
      fileName: OPENSTREETMAP_CREDIT,
      file: await worker.run('findPlacesTask', elements),
      createdBy: viewer.id,
    });
  });

  route('PUT /curator/imports/:id/run', ({ viewer, params, body }) =>
    runDraft(services, worker, { id: params.id, curatorId: viewer.id, options: body }),
  );

  route('GET /curator/imports/:id', ({ params }) => importStatus(db, params.id));

  route('GET /curator/imports', async () => {
    const imports = await db
      .selectFrom('imports')
      .select(['id', 'kind', 'fileName', 'state', 'createdAt'])
      .select(sql<ImportCounts>`report -> 'counts'`.as('counts'))
      .where('state', 'in', ['applied', 'undone'])
      .orderBy('id', 'desc')
      .limit(50)
      .execute();
    return imports.map((each) => ({ ...each, createdAt: each.createdAt.toISOString() }));
  });

  route('POST /curator/imports/:id/undo', async ({ params }) => {
    const result = await worker.run('undoTask', params.id);
    if (!result) throw notFound('import');
    return result;
  });

  route('GET /curator/exports/:kind', async ({ params }) => ({
    csv: await worker.run('exportTask', params.kind),
  }));
}
