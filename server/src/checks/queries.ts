import type { OpenCheck } from '@pizza/core/api/checks';
import type { ReplyOf } from '@pizza/core/api/contract';
import { CONFIRMATION_DAYS, type CheckOutcome } from '@pizza/core/checks/check';
import { DAY_MS } from '@pizza/core/county/time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/page';

const QUEUE_LIMIT = 200;

/** A confirmation's outcome is derived, since other scouts and curators keep changing it. */
export function outcomeAt(now: Date): RawBuilder<CheckOutcome> {
  const weekAgo = new Date(now.getTime() - CONFIRMATION_DAYS * DAY_MS);
  return sql`case
    when state <> 'counted' then state
    when exists (select from seconded_confirmations where id = price_checks.id) then 'confirmed'
    when not exists (select from confirmations where id = price_checks.id) then 'superseded'
    when price_checks.created_at < ${weekAgo} then 'lapsed'
    else 'awaiting_second'
  end`;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it.
function selectChecks(db: Db) {
  return db
    .selectFrom('priceChecks')
    .leftJoin('places', 'places.id', 'priceChecks.placeId')
    .leftJoin('priceEntries', 'priceEntries.id', 'priceEntryId')
    .select(['priceChecks.id', 'claim', 'priceChecks.createdAt', 'priceChecks.placeId'])
    .select(['places.name as placeName', 'itemName', 'sizeLabel']);
}

export async function openChecks(db: Db, placeId?: string): Promise<OpenCheck[]> {
  const rows = await selectChecks(db)
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'nickname'])
    .where('priceChecks.id', 'in', sql<number>`(select id from waiting_checks)`)
    .where((eb) => eb.and({ 'priceChecks.placeId': placeId }))
    .orderBy('priceChecks.id')
    .limit(QUEUE_LIMIT)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function ownChecks(
  db: Db,
  memberId: string,
  now: Date,
  before = NEWEST,
): Promise<ReplyOf<'GET /me/price-checks'>> {
  const rows = await selectChecks(db)
    .select(outcomeAt(now).as('outcome'))
    .where('memberId', '=', memberId)
    .where('priceChecks.id', '<', before)
    .orderBy('priceChecks.id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  const checks = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return toPage(checks, ({ id }) => id);
}
