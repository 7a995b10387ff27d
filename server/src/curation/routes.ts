import { editedMeanwhile, unavailable } from '../http/refusals';
import { RawJson, type Route } from '../http/route';
import type { Services } from '../services';
import { overview, recheckQueue } from './overview';
import { addPlace, editPlace, placeWorkspace, requireBranches } from './places';
import { addPrice, addToBranches, editPrice } from './prices';
import { recheckPlace } from './recheck';
import { setSizeName } from './size-names';

export function curationRoutes(route: Route, { db, geocoder, log, now }: Services): void {
  route('GET /curator/overview', () => overview(db, now()));
  route(
    'GET /curator/places',
    async () => new RawJson(JSON.stringify(await recheckQueue(db, now()))),
  );
  route('GET /curator/places/:id', ({ params }) => placeWorkspace(db, params.id));
  route('POST /curator/places', ({ body }) => addPlace(db, body));
  route('PUT /curator/places/:id', ({ params, body }) => editPlace(db, params.id, body));

  route('PUT /curator/prices/:id', ({ params, body }) =>
    db.transaction().execute((trx) => editPrice(trx, params.id, body, now())),
  );

  route('POST /curator/places/:id/prices', ({ viewer, params, body: { branchIds, ...fields } }) =>
    db.transaction().execute(async (trx) => {
      await requireBranches(trx, params.id, branchIds);
      const added = await addPrice(
        trx,
        { placeId: params.id, createdBy: viewer.id, now: now() },
        fields,
      );
      await addToBranches(trx, branchIds, viewer.id, fields);
      return added;
    }),
  );

  route('PUT /curator/places/:id/recheck', ({ params, body }) =>
    db.transaction().execute((trx) => recheckPlace(trx, params.id, body, now())),
  );

  route('PUT /curator/places/:id/size-names', ({ params, body }) =>
    setSizeName(db, params.id, body),
  );

  route('PUT /curator/tax-rates', async ({ body: { seen, rates } }) => {
    await db
      .updateTable('installation')
      .set(rates)
      .where((eb) => eb.or([eb.and(seen), eb.and(rates)]))
      .returning('catalogVersion')
      .executeTakeFirstOrThrow(() => editedMeanwhile('rate'));
  });

  route('GET /curator/geocode', async ({ query }) => {
    const match = await geocoder?.locate(query.address).catch((err: unknown) => {
      log.warn({ err }, 'The geocoder failed');
      throw unavailable('Address look-up is not answering. Drop the pin or type the coordinates.');
    });
    return { match: match ?? null };
  });
}
