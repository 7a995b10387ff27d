import type { InputOf } from '@pizza/core/api/contract';
import type { Claim } from '@pizza/core/checks/check-schema';
import { isInsideBox } from '@pizza/core/county/boundary';
import { knownChain } from '@pizza/core/places/chains';
import { PRICE_DEFAULTS } from '@pizza/core/prices/price-identity';
import type { Selectable } from 'kysely';
import { addPlace, findPlace } from '../curation/places';
import { addPrice } from '../curation/prices';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { conflict, notFound } from '../http/refusals';
import type { Services } from '../services';
import { settleDisputes } from './settle-disputes';

type Check = Selectable<Tables['priceChecks']>;
type ClaimOf<Kind extends Claim['kind']> = Extract<Claim, { kind: Kind }>;

const FROM_A_SCOUT = { sourceType: 'curator_entry', sourceNote: 'Reported by a scout' } as const;

async function applyDispute(
  trx: Db,
  claim: ClaimOf<'price_changed' | 'no_longer_sold'>,
  seenAt: Date,
): Promise<void> {
  await trx
    .updateTable('priceEntries')
    .set((eb) =>
      claim.kind === 'no_longer_sold'
        ? { retiredAt: seenAt }
        : {
            ...FROM_A_SCOUT,
            priceCents: claim.priceCents,
            refreshedAt: eb.fn<Date>('greatest', ['refreshedAt', eb.val(seenAt)]),
          },
    )
    .where('id', '=', claim.priceId)
    .where('priceCents', '=', claim.seenCents)
    .where('retiredAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      conflict(
        'This price has changed since the scout saw it. Decline this, or recheck the place.',
      ),
    );
  await settleDisputes(trx, [claim.priceId], { declineOthers: false });
}

async function applyClaim(trx: Db, { claim, createdAt }: Check, curatorId: string): Promise<void> {
  if (claim.kind === 'price_changed' || claim.kind === 'no_longer_sold') {
    await applyDispute(trx, claim, createdAt);
  } else if (claim.kind === 'new_item') {
    const { kind, placeId, ...item } = claim;
    const fields = {
      ...PRICE_DEFAULTS,
      ...FROM_A_SCOUT,
      ...item,
      refreshedAt: createdAt.toISOString(),
    };
    await addPrice(trx, { placeId, createdBy: curatorId, now: createdAt }, fields);
  }
}

async function addSuggestedPlace(
  { db, geocoder }: Services,
  { name, type, address }: ClaimOf<'new_place'>,
): Promise<{ id: string }> {
  const point = await geocoder?.locate(address).catch(() => null);
  if (!point || !isInsideBox(point)) {
    throw conflict(
      'This address could not be found in the county. Add the place by hand.',
      'placeId',
    );
  }
  const chain = knownChain(name);
  const links = chain && { chainName: chain.name, orderUrl: chain.website };
  return addPlace(db, { name, type, address, ...point, ...links });
}

export async function decideCheck(
  services: Services,
  curatorId: string,
  id: number,
  { decision, placeId }: InputOf<'PUT /curator/price-checks/:id/decision'>['body'],
): Promise<void> {
  const { db } = services;
  const check = await db
    .selectFrom('priceChecks')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('price check'));
  if (check.state === decision) return;

  // Geocoding is slow, so it comes before the transaction. A repeat finds the place that it added.
  let place = { id: check.placeId };
  if (check.state === 'open' && decision === 'accepted' && check.claim.kind === 'new_place') {
    const known = placeId ? { id: placeId } : await findPlace(db, check.claim);
    place = known ?? (await addSuggestedPlace(services, check.claim));
  }

  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('priceChecks')
      .set({ state: decision, placeId: place.id })
      .where('id', '=', id)
      .where('state', '=', 'open')
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('Another curator has already decided this.'));
    if (decision === 'accepted') await applyClaim(trx, check, curatorId);
  });
}
