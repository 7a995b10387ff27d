import type { Api } from '@pizza/core/api/client';
import type { CuratedPrice, Workspace } from '@pizza/core/api/curation';
import type { Claim } from '@pizza/core/checks/check-schema';

type Actor = { api: Api };
type Place = { id: string };
type Price = { id: number; priceCents: number };

export const open = ({ api }: Actor, { id }: Place) =>
  api('GET /curator/places/:id', { params: { id } });

/** What residents see at a place: each item's price in cents. */
export async function menuOf({ api }: Actor, { id }: Place) {
  const { prices } = await api('GET /places/:id', { params: { id } });
  return Object.fromEntries(prices.map((price) => [price.itemName, price.priceCents]));
}

export const editPrice = ({ api }: Actor, seen: CuratedPrice, change: Partial<CuratedPrice>) =>
  api('PUT /curator/prices/:id', { params: { id: seen.id }, body: { ...seen, ...change } });

/** Sends a workspace's grid as the console does. Items that are not in `changes` are unchanged. */
export function recheck(
  { api }: Actor,
  { place, prices, chainRevision }: Workspace,
  changes: Record<string, number | 'retired'> = {},
  branches: Place[] = [],
) {
  const findings = prices.map(({ id, itemName, priceCents: seenCents }) => {
    const found = changes[itemName] ?? seenCents;
    const isRetired = found === 'retired';
    return { id, seenCents, isRetired, priceCents: isRetired ? seenCents : found };
  });
  return api('PUT /curator/places/:id/recheck', {
    params: { id: place.id },
    body: { prices: findings, branchIds: branches.map(({ id }) => id), chainRevision },
  });
}

export const claim = ({ api }: Actor, body: Claim) => api('POST /price-checks', { body });

const about = ({ id, priceCents }: Price) => ({ priceId: id, seenCents: priceCents });

export const confirm = (scout: Actor, price: Price) =>
  claim(scout, { kind: 'still_right', ...about(price) });

export const dispute = (scout: Actor, price: Price, priceCents: number) =>
  claim(scout, { kind: 'price_changed', ...about(price), priceCents });

export const sayGone = (scout: Actor, price: Price) =>
  claim(scout, { kind: 'no_longer_sold', ...about(price) });

export const decide = (
  { api }: Actor,
  { id }: { id: number },
  decision: 'accepted' | 'declined',
  placeId?: string,
) => api('PUT /curator/price-checks/:id/decision', { params: { id }, body: { decision, placeId } });

/** What became of each of a scout's checks, oldest first. */
export async function outcomesOf({ api }: Actor) {
  const { items } = await api('GET /me/price-checks', { query: {} });
  return items.map(({ outcome }) => outcome).reverse();
}
