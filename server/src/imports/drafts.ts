import type { ReplyOf } from '@pizza/core/api/contract';
import type { ImportOptions } from '@pizza/core/api/imports';
import { sql, type NotNull, type Updateable } from 'kysely';
import type { Db } from '../db/database';
import { holds } from '../db/holds';
import type { Tables } from '../db/tables';
import { conflict, notFound } from '../http/refusals';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { geocodeAndImport } from './geocode-and-import';
import type { ImportJob } from './import-sheet';
import type { SheetWorker } from './sheet-worker';

// A draft and its progress live in the database, so that any server can answer for it.

const HEARTBEAT_MS = 500;
const INTERRUPTED = 'The work was interrupted, and nothing was changed. Try again.';

/** The server that was working on it has stopped, and its transaction has been rolled back. */
const isAbandoned = sql<boolean>`(state = 'working' and heartbeat_at < now() - interval '10 seconds')`;

export async function importStatus(
  db: Db,
  id: number,
): Promise<ReplyOf<'GET /curator/imports/:id'>> {
  const { abandoned, createdAt, ...status } = await db
    .selectFrom('imports')
    .select([
      'id',
      'kind',
      'fileName',
      'state',
      'createdAt',
      'options',
      'progress',
      'report',
      'failure',
    ])
    .select(isAbandoned.as('abandoned'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('import'));
  return {
    ...status,
    createdAt: createdAt.toISOString(),
    ...(abandoned && { state: 'draft', progress: null, failure: INTERRUPTED }),
  };
}

async function work(
  { db, geocoder, log }: Services,
  worker: SheetWorker,
  job: ImportJob,
): Promise<void> {
  const update = (values: Updateable<Tables['imports']>): Promise<unknown> =>
    db
      .updateTable('imports')
      .set({ ...values, heartbeatAt: sql`now()` })
      .where('id', '=', job.draftId)
      .where('state', '=', 'working')
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'Could not record the state of an import'));

  let progress: Tables['imports']['progress'] = null;
  const heartbeat = setInterval(() => void update({ progress }), HEARTBEAT_MS);
  const outcome = await geocodeAndImport(
    (input, onProgress) => worker.run('importTask', input, onProgress),
    job,
    geocoder,
    (latest) => (progress = latest),
  ).then(
    ({ report }) => ({ report }),
    (err: unknown) => {
      log.error({ err }, 'An import failed');
      return { failure: err instanceof OperatorError ? err.message : INTERRUPTED };
    },
  );
  clearInterval(heartbeat);
  // An import that was applied is no longer working, so this leaves it alone.
  await update({
    ...outcome,
    state: 'draft',
    progress: null,
    locations: { found: [...job.locations] },
  });
}

/** Starts a preview or the import itself, and returns without waiting for it. */
export async function runDraft(
  services: Services,
  worker: SheetWorker,
  { id, curatorId, options }: { id: number; curatorId: string; options: ImportOptions },
): Promise<void> {
  const draft = await services.db
    .updateTable('imports')
    .set({ state: 'working', options, failure: null, heartbeatAt: sql`now()` })
    .where('id', '=', id)
    .where((eb) => eb.or([eb('state', '=', 'draft'), isAbandoned]))
    .returning(['kind', 'fileName', 'file', 'locations'])
    .$narrowType<{ file: NotNull }>()
    .executeTakeFirst();

  if (draft) {
    const locations = new Map(draft.locations.found);
    const now = services.now().getTime();
    void work(services, worker, { ...draft, options, locations, draftId: id, curatorId, now });
  } else if (!holds<{ options: unknown }>(await importStatus(services.db, id), { options })) {
    throw conflict('This import is already running, or has been applied.');
  }
}
