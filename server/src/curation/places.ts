import type { InputOf } from '@pizza/core/api/contract';
import type { CuratedPlace, Workspace } from '@pizza/core/api/curation';
import type { PlaceFields } from '@pizza/core/places/place-schema';
import { sql } from 'kysely';
import { PLACE_FIELDS } from '../catalog/columns';
import { loadItemReader } from '../catalog/item-reader';
import { storedPricesAt } from '../catalog/stored-prices';
import { openChecks } from '../checks/queries';
import type { Db } from '../db/database';
import { ifDuplicate } from '../db/errors';
import { holds } from '../db/holds';
import { conflict, editedMeanwhile, invalid, notFound } from '../http/refusals';

export type NewPlace = Pick<PlaceFields, 'name' | 'type' | 'address' | 'lat' | 'lng'> &
  Partial<PlaceFields>;

const CURATED = ['id', 'active', 'revision', ...PLACE_FIELDS] as const;

const duplicatePlace = (): Error =>
  conflict('A place with this name and address already exists.', 'name');

export function curatedPlace(db: Db, id: string): Promise<CuratedPlace> {
  return db
    .selectFrom('places')
    .select(CURATED)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('place'));
}

export function allPlaces(db: Db): Promise<CuratedPlace[]> {
  return db.selectFrom('places').select(CURATED).orderBy('name').orderBy('address').execute();
}

export function findPlace(
  db: Db,
  { name, address }: Pick<PlaceFields, 'name' | 'address'>,
): Promise<CuratedPlace | undefined> {
  return db
    .selectFrom('places')
    .select(CURATED)
    .where(sql<boolean>`lower(name) = lower(${name}) and lower(address) = lower(${address})`)
    .executeTakeFirst();
}

/** The other active branches of a place's chain. */
function branchesOf(db: Db, place: CuratedPlace): Promise<{ id: string; address: string }[]> {
  return db
    .selectFrom('places')
    .select(['id', 'address'])
    .where(sql<boolean>`lower(chain_name) = lower(${place.chainName})`)
    .where('id', '<>', place.id)
    .where('active', '=', true)
    .orderBy('address')
    .execute();
}

export async function requireBranches(db: Db, placeId: string, branchIds: string[]): Promise<void> {
  const branches = await branchesOf(db, await curatedPlace(db, placeId));
  if (!branchIds.every((id) => branches.some((branch) => branch.id === id))) {
    throw invalid('branchIds', 'Choose only other active branches of the same chain.');
  }
}

export async function placeWorkspace(db: Db, id: string): Promise<Workspace> {
  const place = await curatedPlace(db, id);
  const [prices, branches, items, checks] = await Promise.all([
    storedPricesAt(db, [id]),
    branchesOf(db, place),
    loadItemReader(db),
    openChecks(db, id),
  ]);
  const { chainRevision } = await db
    .selectFrom('priceEntries')
    .select(sql<number>`coalesce(max(revision), 0)`.as('chainRevision'))
    .where('placeId', 'in', [id, ...branches.map((branch) => branch.id)])
    .executeTakeFirstOrThrow();
  return {
    place,
    prices: prices.map((price) => ({ ...price, isRetired: price.retiredAt !== null })),
    sizeNames: items.sizeNamesAt(place),
    branches,
    chainRevision,
    checks,
  };
}

export async function addPlace(db: Db, fields: NewPlace): Promise<{ id: string }> {
  const added = await db
    .insertInto('places')
    .values(fields)
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) return added;
  const earlier = await findPlace(db, fields);
  if (!earlier || !holds(earlier, { ...fields, active: true })) throw duplicatePlace();
  return earlier;
}

export async function editPlace(
  db: Db,
  id: string,
  { revision, ...fields }: InputOf<'PUT /curator/places/:id'>['body'],
): Promise<void> {
  const edited = await db
    .updateTable('places')
    .set(fields)
    .where('id', '=', id)
    .where('revision', '=', revision)
    .returning('id')
    .executeTakeFirst()
    .catch(ifDuplicate(duplicatePlace));
  if (!edited && !holds(await curatedPlace(db, id), fields)) throw editedMeanwhile('place');
}
