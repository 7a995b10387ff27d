import type { InputOf } from '@pizza/core/api/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { conflict, editedMeanwhile, invalid } from '../http/refusals';
import { curatedPlace } from './places';

/** A name's meaning is replaced only by a curator who has seen it. */
export async function setSizeName(
  db: Db,
  id: string,
  {
    name,
    diameterIn,
    seenDiameterIn,
    scope,
  }: InputOf<'PUT /curator/places/:id/size-names'>['body'],
): Promise<void> {
  const place = await curatedPlace(db, id);
  if (scope === 'chain' && !place.chainName) {
    throw invalid('scope', 'This place is not in a chain.');
  }
  const placeId = scope === 'place' ? place.id : null;
  const chainName = scope === 'chain' ? place.chainName : null;
  const isThisName = sql<boolean>`lower(name) = lower(${name})
    and (place_id = ${placeId} or lower(chain_name) = lower(${chainName}))`;

  if (diameterIn === null) {
    await db.deleteFrom('sizeNames').where(isThisName).execute();
    return;
  }
  if (seenDiameterIn) {
    await db
      .updateTable('sizeNames')
      .set({ diameterIn })
      .where(isThisName)
      .where('diameterIn', '=', seenDiameterIn)
      .execute();
  }
  await db
    .insertInto('sizeNames')
    .values({ placeId, chainName, name, diameterIn })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const stored = await db
    .selectFrom('sizeNames')
    .selectAll()
    .where(isThisName)
    .executeTakeFirstOrThrow(() => editedMeanwhile('size name'));
  if (stored.diameterIn !== diameterIn) {
    throw conflict(
      `“${stored.name}” already means ${stored.diameterIn} inches. Save again to replace that.`,
      'name',
    );
  }
}
