import type { InputOf } from '@pizza/core/api/contract';
import { FUTURE_DATE, isFuture } from '@pizza/core/prices/freshness';
import { priceIdentity } from '@pizza/core/prices/price-identity';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import { storedPricesAt, type StoredPrice } from '../catalog/stored-prices';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { holds } from '../db/holds';
import { conflict, editedMeanwhile, invalid, notFound } from '../http/refusals';

const duplicatePrice = (): Error =>
  conflict('This place already has this item in this size. Edit that price instead.', 'itemName');

function refuseFutureDate({ refreshedAt }: PriceFields, now: Date): void {
  if (refreshedAt && isFuture(refreshedAt, now.getTime()))
    throw invalid('refreshedAt', FUTURE_DATE);
}

export async function storedPrice(db: Db, id: number): Promise<StoredPrice> {
  const owner = await db
    .selectFrom('priceEntries')
    .select('placeId')
    .where('id', '=', id)
    .execute();
  const prices = await storedPricesAt(
    db,
    owner.map(({ placeId }) => placeId),
  );
  const price = prices.find((candidate) => candidate.id === id);
  if (!price) throw notFound('price');
  return price;
}

export async function findPrice(
  db: Db,
  placeId: string,
  fields: PriceFields,
): Promise<StoredPrice | undefined> {
  const identity = priceIdentity(fields);
  return (await storedPricesAt(db, [placeId])).find((price) => priceIdentity(price) === identity);
}

/** Adds a price, or brings back a retired one of the same identity with its history. */
export async function addPrice(
  trx: Db,
  { placeId, createdBy, now }: { placeId: string; createdBy: string; now: Date },
  fields: PriceFields,
): Promise<{ id: number }> {
  refuseFutureDate(fields, now);
  const added = await trx
    .insertInto('priceEntries')
    .values({ ...fields, placeId, createdBy })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) return added;

  const earlier = await findPrice(trx, placeId, fields);
  if (!earlier || (!earlier.retiredAt && !holds(earlier, fields))) throw duplicatePrice();
  if (earlier.retiredAt) {
    await trx
      .updateTable('priceEntries')
      .set({ ...fields, retiredAt: null })
      .where('id', '=', earlier.id)
      .execute();
  }
  return earlier;
}

/** A branch that has the item already keeps its own price. */
export async function addToBranches(
  trx: Db,
  branchIds: string[],
  createdBy: string,
  fields: PriceFields,
): Promise<void> {
  if (branchIds.length === 0) return;
  await trx
    .insertInto('priceEntries')
    .values(branchIds.map((placeId) => ({ ...fields, placeId, createdBy })))
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function editPrice(
  db: Db,
  id: number,
  { revision, isRetired, ...fields }: InputOf<'PUT /curator/prices/:id'>['body'],
  now: Date,
): Promise<void> {
  refuseFutureDate(fields, now);
  const edited = await db
    .updateTable('priceEntries')
    .set({ ...fields, retiredAt: isRetired ? now : null })
    .where('id', '=', id)
    .where('revision', '=', revision)
    .returning('id')
    .executeTakeFirst()
    .catch(ifDuplicate(duplicatePrice));
  if (edited) return;
  const stored = await storedPrice(db, id);
  if (!holds(stored, fields) || isRetired !== (stored.retiredAt !== null))
    throw editedMeanwhile('price');
}
