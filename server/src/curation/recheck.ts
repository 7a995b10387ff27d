import type { Recheck } from '@pizza/core/api/curation';
import { FROM_A_SCOUT } from '@pizza/core/checks/check';
import { groupBy } from '@pizza/core/collections';
import { priceIdentity } from '@pizza/core/prices/price-identity';
import { sql } from 'kysely';
import { storedPricesAt, type StoredPrice } from '../catalog/stored-prices';
import { settleDisputes } from '../checks/settle-disputes';
import type { Db } from '../db/database';
import { editedMeanwhile } from '../http/refusals';
import { requireBranches } from './places';

type Finding = Recheck['prices'][number];
type Update = Omit<Finding, 'seenCents'>;

const idsOf = (prices: { id: number }[]): number[] => prices.map(({ id }) => id);

const isChange = ({ seenCents, priceCents, isRetired }: Finding): boolean =>
  isRetired || priceCents !== seenCents;

const alreadyHolds = (price: StoredPrice, finding: Finding): boolean =>
  finding.isRetired
    ? price.retiredAt !== null
    : !price.retiredAt && price.priceCents === finding.priceCents;

function update(price: StoredPrice, { priceCents, isRetired }: Finding): Update {
  return { id: price.id, isRetired, priceCents: isRetired ? price.priceCents : priceCents };
}

/**
 * A change goes to each chosen branch that sells the item. An unchanged price refreshes only the
 * branches that charge the same, so that a branch's own price is not vouched for unseen.
 */
function updatesFor(prices: StoredPrice[], placeId: string, recheck: Recheck): Update[] {
  const own = new Map(
    prices.filter((price) => price.placeId === placeId).map((price) => [price.id, price]),
  );
  const atBranches = groupBy(
    prices.filter((price) => price.placeId !== placeId && !price.retiredAt),
    priceIdentity,
  );

  return recheck.prices.flatMap((finding) => {
    const price = own.get(finding.id);
    const isAsSeen = price?.priceCents === finding.seenCents && !price.retiredAt;
    if (!price || (!isAsSeen && !alreadyHolds(price, finding))) throw editedMeanwhile('menu');

    const twins = (atBranches.get(priceIdentity(price)) ?? []).filter(
      (twin) => isChange(finding) || alreadyHolds(twin, finding),
    );
    if (
      twins.some((twin) => twin.revision > recheck.chainRevision && !alreadyHolds(twin, finding))
    ) {
      throw editedMeanwhile('chain’s menu');
    }
    return [price, ...twins].map((each) => update(each, finding));
  });
}

export async function recheckPlace(
  trx: Db,
  placeId: string,
  recheck: Recheck,
  now: Date,
): Promise<void> {
  await requireBranches(trx, placeId, recheck.branchIds);
  const placeIds = [placeId, ...recheck.branchIds];
  await trx
    .selectFrom('priceEntries')
    .select('id')
    .where('placeId', 'in', placeIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const updates = updatesFor(await storedPricesAt(trx, placeIds), placeId, recheck);
  await sql`
    update price_entries set
      price_cents = found."priceCents",
      refreshed_at = case when found."isRetired" then refreshed_at else ${now} end,
      source_note = case when found."isRetired" then source_note
        else nullif(source_note, ${FROM_A_SCOUT.sourceNote}) end,
      retired_at = case when found."isRetired" then coalesce(retired_at, ${now}) end
    from json_to_recordset(${JSON.stringify(updates)})
      as found (id integer, "priceCents" integer, "isRetired" boolean)
    where price_entries.id = found.id`.execute(trx);

  // The curator was shown this place's disputes only, so a branch's are never declined unseen.
  await settleDisputes(trx, idsOf(updates), { declineOthers: false });
  await settleDisputes(trx, idsOf(recheck.prices), { declineOthers: true });
  await trx
    .insertInto('placeChecks')
    .values({ placeId, checkedAt: now })
    .onConflict((clash) => clash.column('placeId').doUpdateSet({ checkedAt: now }))
    .execute();
}
