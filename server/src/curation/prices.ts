import type { InputOf } from '@pizza/core/api/contract';
import { FUTURE_DATE, isFuture } from '@pizza/core/prices/freshness';
import { priceIdentity } from '@pizza/core/prices/price-identity';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import equal from 'fast-deep-equal';
import { sql } from 'kysely';
import { PRICE_FIELDS } from '../catalog/columns';
import { storedPricesAt, type StoredPrice } from '../catalog/stored-prices';
import { settleDisputes } from '../checks/settle-disputes';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { holds } from '../db/holds';
import { conflict, editedMeanwhile, invalid, notFound } from '../http/refusals';
import { requireBranches } from './places';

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

/**
 * Adds a price at each place, or brings back a retired one of the same identity with its history.
 * A place that sells the item already keeps its own price, and is left out of the result.
 */
function putOnSale(
  trx: Db,
  placeIds: string[],
  createdBy: string,
  fields: PriceFields,
): Promise<{ id: number }[]> {
  return trx
    .insertInto('priceEntries')
    .values([...new Set(placeIds)].map((placeId) => ({ ...fields, placeId, createdBy })))
    .onConflict((clash) =>
      clash
        .expression(sql`place_id, price_identity(item_name, category, size_label, deal)`)
        .doUpdateSet({ ...fields, retiredAt: null })
        .where('priceEntries.retiredAt', 'is not', null),
    )
    .returning('id')
    .execute();
}

export async function addPrice(
  trx: Db,
  { placeId, createdBy, now }: { placeId: string; createdBy: string; now: Date },
  fields: PriceFields,
): Promise<{ id: number }> {
  refuseFutureDate(fields, now);
  const added = (await putOnSale(trx, [placeId], createdBy, fields)).at(0);
  if (added) return added;

  const earlier = await findPrice(trx, placeId, fields);
  if (!earlier || !holds(earlier, fields)) throw duplicatePrice();
  return earlier;
}

export async function addToBranches(
  trx: Db,
  branchIds: string[],
  createdBy: string,
  fields: PriceFields,
): Promise<void> {
  if (branchIds.length > 0) await putOnSale(trx, branchIds, createdBy, fields);
}

type Edit = PriceFields & Pick<StoredPrice, 'retiredAt'>;

/** Writes to a price if it is still at this revision, and says whether it was. */
async function replace(
  trx: Db,
  { id, revision }: Pick<StoredPrice, 'id' | 'revision'>,
  edit: Partial<Edit>,
): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('priceEntries')
    .set(edit)
    .where('id', '=', id)
    .where('revision', '=', revision)
    .executeTakeFirst()
    .catch(ifDuplicate(duplicatePrice));
  return numUpdatedRows > 0;
}

/** Makes the same edit at each branch that has the same price, and the same in what was edited. */
async function editAtBranches(
  trx: Db,
  branchIds: string[],
  before: StoredPrice,
  after: Edit,
): Promise<number[]> {
  const edited = ([...PRICE_FIELDS, 'retiredAt'] as const).filter(
    (field) => !equal(before[field], after[field]),
  );
  const isTwin = (price: StoredPrice): boolean =>
    priceIdentity(price) === priceIdentity(before) &&
    price.priceCents === before.priceCents &&
    edited.every((field) => field === 'refreshedAt' || equal(price[field], before[field]));
  const changes: Partial<Edit> = Object.fromEntries(edited.map((field) => [field, after[field]]));

  const twins = edited.length > 0 ? (await storedPricesAt(trx, branchIds)).filter(isTwin) : [];
  for (const twin of twins) {
    if (!(await replace(trx, twin, changes))) throw editedMeanwhile('chain’s menu');
  }
  return twins.map(({ id }) => id);
}

export async function editPrice(
  trx: Db,
  id: number,
  { revision, isRetired, branchIds, ...fields }: InputOf<'PUT /curator/prices/:id'>['body'],
  now: Date,
): Promise<void> {
  refuseFutureDate(fields, now);
  const before = await storedPrice(trx, id);
  await requireBranches(trx, before.placeId, branchIds);
  const after = { ...fields, retiredAt: isRetired ? (before.retiredAt ?? now) : null };
  if (await replace(trx, { id, revision }, after)) {
    const twinIds = await editAtBranches(trx, branchIds, before, after);
    return settleDisputes(trx, [id, ...twinIds], { declineOthers: false });
  }

  const stored = await storedPrice(trx, id);
  const isRepeat = holds(stored, fields) && isRetired === (stored.retiredAt !== null);
  if (!isRepeat) throw editedMeanwhile('price');
}
