import type { PriceFields } from '@pizza/core/prices/price-schema';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { PRICE_FIELDS } from './columns';

export interface StoredPrice extends PriceFields {
  id: number;
  placeId: string;
  retiredAt: Date | null;
  revision: number;
}

/** Every price of these places, retired ones included, in order of id. */
export async function storedPricesAt(db: Db, placeIds: readonly string[]): Promise<StoredPrice[]> {
  const rows = await db
    .selectFrom('priceEntries')
    .select(['id', 'placeId', 'retiredAt', 'revision', ...PRICE_FIELDS])
    .where('placeId', '=', sql<string>`any(${placeIds})`)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, refreshedAt: row.refreshedAt?.toISOString() ?? null }));
}
