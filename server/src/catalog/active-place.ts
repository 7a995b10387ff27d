import type { Db } from '../db/database';
import { notFound } from '../http/refusals';

/** Scouts may write only about places that residents can see. */
export async function requireActivePlace(db: Db, id: string): Promise<void> {
  await db
    .selectFrom('places')
    .select('id')
    .where('id', '=', id)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => notFound('place'));
}
