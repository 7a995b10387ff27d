import type { InputOf } from '@pizza/core/api/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { invalid } from '../http/refusals';
import { curatedPlace } from './places';

export async function setSizeName(
  trx: Db,
  id: string,
  { name, diameterIn, scope }: InputOf<'PUT /curator/places/:id/size-names'>['body'],
): Promise<void> {
  const place = await curatedPlace(trx, id);
  if (scope === 'chain' && !place.chainName)
    throw invalid('scope', 'This place is not in a chain.');
  const placeId = scope === 'place' ? place.id : null;
  const chainName = scope === 'chain' ? place.chainName : null;

  await trx
    .deleteFrom('sizeNames')
    .where(sql<boolean>`(place_id = ${placeId} or lower(chain_name) = lower(${chainName}))`)
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .execute();
  if (diameterIn !== null) {
    await trx.insertInto('sizeNames').values({ placeId, chainName, name, diameterIn }).execute();
  }
}
