import type { InputOf } from '@pizza/core/api/contract';
import type { Selectable } from 'kysely';
import { addPlace } from '../curation/places';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { conflict, notFound } from '../http/refusals';
import type { Services } from '../services';
import { applyClaim } from './apply-claim';
import { suggestedPlace } from './suggested-place';

type Check = Selectable<Tables['priceChecks']>;

const noSuchCheck = (): Error => notFound('price check');

/** Every writer locks a price before its checks, so that none waits for another in a circle. */
async function lockCheck(trx: Db, { id, priceEntryId }: Check): Promise<Pick<Check, 'state'>> {
  await trx
    .selectFrom('priceEntries')
    .select('id')
    .where('id', '=', priceEntryId)
    .forNoKeyUpdate()
    .execute();
  return trx
    .selectFrom('priceChecks')
    .select('state')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(noSuchCheck);
}

export async function decideCheck(
  services: Services,
  curatorId: string,
  id: number,
  { decision, placeId }: InputOf<'PUT /curator/price-checks/:id/decision'>['body'],
): Promise<void> {
  const check = await services.db
    .selectFrom('priceChecks')
    .selectAll()
    .where('id', '=', id)
    .where('state', '<>', 'counted')
    .executeTakeFirstOrThrow(noSuchCheck);

  // Geocoding is slow, so it comes before the transaction.
  const suggested =
    check.state === 'open' && decision === 'accepted' && check.claim.kind === 'new_place'
      ? await suggestedPlace(services, check.claim, placeId)
      : null;

  await services.db.transaction().execute(async (trx) => {
    const { state } = await lockCheck(trx, check);
    if (state === decision) return;
    if (state !== 'open') throw conflict('Another curator has already decided this.');

    const place = suggested && ('id' in suggested ? suggested : await addPlace(trx, suggested));
    await trx
      .updateTable('priceChecks')
      .set({ state: decision, placeId: place?.id ?? check.placeId })
      .where('id', '=', id)
      .execute();
    if (decision === 'accepted') await applyClaim(trx, check, curatorId);
  });
}
