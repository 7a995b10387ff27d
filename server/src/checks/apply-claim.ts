import { FROM_A_SCOUT } from '@pizza/core/checks/check';
import type { Claim, ClaimOf } from '@pizza/core/checks/check-schema';
import { PRICE_DEFAULTS } from '@pizza/core/prices/price-identity';
import { addPrice, findPrice, storedPrice } from '../curation/prices';
import type { Db } from '../db/database';
import { conflict } from '../http/refusals';
import { settleDisputes } from './settle-disputes';

async function applyDispute(
  trx: Db,
  claim: ClaimOf<'price_changed' | 'no_longer_sold'>,
  seenAt: Date,
): Promise<void> {
  const { priceCents, retiredAt } = await storedPrice(trx, claim.priceId);
  const shownCents = retiredAt ? null : priceCents;
  const claimedCents = claim.kind === 'price_changed' ? claim.priceCents : null;
  if (shownCents === claimedCents) return;
  if (shownCents !== claim.seenCents) {
    throw conflict(
      'This price has changed since the scout saw it. Decline this, or recheck the place.',
    );
  }

  await trx
    .updateTable('priceEntries')
    .set((eb) =>
      claimedCents === null
        ? { retiredAt: seenAt }
        : {
            ...FROM_A_SCOUT,
            priceCents: claimedCents,
            refreshedAt: eb.fn<Date>('greatest', ['refreshedAt', eb.val(seenAt)]),
          },
    )
    .where('id', '=', claim.priceId)
    .execute();
  await settleDisputes(trx, [claim.priceId], { declineOthers: false });
}

async function addSuggestedItem(
  trx: Db,
  claim: ClaimOf<'new_item'>,
  seenAt: Date,
  curatorId: string,
): Promise<void> {
  const { kind, placeId, ...item } = claim;
  const fields = { ...PRICE_DEFAULTS, ...FROM_A_SCOUT, ...item, refreshedAt: seenAt.toISOString() };
  const listed = await findPrice(trx, placeId, fields);
  if (listed?.priceCents === item.priceCents && !listed.retiredAt) return;
  await addPrice(trx, { placeId, createdBy: curatorId, now: seenAt }, fields);
}

/** Makes the prices say what the scout said. Where they already do, nothing changes. */
export async function applyClaim(
  trx: Db,
  { claim, createdAt }: { claim: Claim; createdAt: Date },
  curatorId: string,
): Promise<void> {
  if (claim.kind === 'price_changed' || claim.kind === 'no_longer_sold') {
    await applyDispute(trx, claim, createdAt);
  } else if (claim.kind === 'new_item') {
    await addSuggestedItem(trx, claim, createdAt, curatorId);
  }
}
