import type { ReplyOf } from '@pizza/core/api/contract';
import type { Claim } from '@pizza/core/checks/check-schema';
import { formatCents } from '@pizza/core/money';
import { sql } from 'kysely';
import { requireActivePlace } from '../catalog/active-place';
import type { Db } from '../db/database';
import { conflict, invalid, notFound } from '../http/refusals';
import { outcomeAt } from './queries';

async function subjectOf(
  db: Db,
  claim: Claim,
): Promise<{ placeId?: string; priceEntryId?: number }> {
  if (claim.kind === 'new_place') return {};
  if (claim.kind === 'new_item') return { placeId: claim.placeId };

  const { placeId, priceCents } = await db
    .selectFrom('priceEntries')
    .select(['placeId', 'priceCents'])
    .where('id', '=', claim.priceId)
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('price'));
  if (claim.seenCents !== priceCents) {
    throw conflict(`This price has just been updated to ${formatCents(priceCents)}.`);
  }
  if (claim.kind === 'price_changed' && claim.priceCents === priceCents) {
    throw invalid('priceCents', 'That is the price we show. Choose “Still right” instead.');
  }
  return { placeId, priceEntryId: claim.priceId };
}

/** Records what a scout says. Saying the same again on the same day returns the first record. */
export async function fileCheck(
  db: Db,
  memberId: string,
  claim: Claim,
  now: Date,
): Promise<ReplyOf<'POST /price-checks'>> {
  const subject = await subjectOf(db, claim);
  if (subject.placeId) await requireActivePlace(db, subject.placeId);
  const state = claim.kind === 'still_right' ? 'counted' : 'open';
  await db
    .insertInto('priceChecks')
    .values({ ...subject, memberId, claim, state, createdAt: now })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return db
    .selectFrom('priceChecks')
    .select(['id', outcomeAt(now).as('outcome')])
    .where('memberId', '=', memberId)
    .where(sql<boolean>`claim = ${JSON.stringify(claim)}`)
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow(() => notFound('price check'));
}
