import { randomUUID } from 'node:crypto';
import type { Access } from '@pizza/core/accounts/access';
import { countyDay, HOUR_MS } from '@pizza/core/county/time';
import { daysAgo, PASSWORD } from '../../support/fixtures';
import type { TestServer } from '../../support/server';

export const ROLES = ['guest', 'nameless', 'suspended', 'scout', 'curator'] as const;
export type Role = (typeof ROLES)[number];

/** The role that the scene's records belong to, or that may act on them. */
export const roleFor = (access: Access): Role => (access === 'curator' ? 'curator' : 'scout');

const CODE = '123456';

const EMPTY_REPORT = {
  headings: [],
  mapping: [],
  counts: { added: 0, changed: 0, unchanged: 0, older: 0, wrong: 0, suspicious: 0 },
  problems: [],
  rows: [],
  isWritten: true,
};

async function addCode({ db, hash }: TestServer, email: string) {
  const challenge = randomUUID();
  await db
    .insertInto('codes')
    .values({
      challengeHash: hash('challenge', challenge),
      emailHash: hash('email', email),
      purpose: 'sign_in',
      codeHash: hash('code', challenge, CODE),
      expiresAt: new Date(Date.now() + HOUR_MS),
    })
    .execute();
  return challenge;
}

async function addCast({ db, addMember, addCurator }: TestServer, passwordHash: string) {
  const [nameless, suspended, scout, curator, neighbour] = await Promise.all([
    addMember(),
    addMember({ isSuspended: true }),
    addMember(),
    addCurator(),
    addMember(),
  ]);
  await db.updateTable('members').set({ nickname: null }).where('id', '=', nameless.id).execute();
  await db
    .updateTable('credentials')
    .set({ passwordHash })
    .where('memberId', '=', scout.id)
    .execute();
  return { nameless, suspended, scout, curator, neighbour };
}

/** New members of every role and a record of every kind, for a request to be about. */
export async function setScene(server: TestServer, passwordHash: string) {
  const { db } = server;
  const cast = await addCast(server, passwordHash);
  const { scout, neighbour } = cast;
  const chain = { chainName: `${scout.nickname}'s` };
  const [place, branch] = await Promise.all([server.addPlace(chain), server.addPlace(chain)]);
  const price = await server.addPrice(place);
  const file = Buffer.from(
    `place,address,item,category,price\n${place.name},"${place.address}",Veggie,slice,3.50\n`,
  );
  const aboutPrice = { priceId: price.id, seenCents: price.priceCents };

  const [challenge, ownRating, rating, check, logEntry, [draft, applied], rates] =
    await Promise.all([
      addCode(server, scout.email),
      server.addRating(branch, {}, scout),
      server.addRating(place, {}, neighbour),
      db
        .insertInto('priceChecks')
        .values({
          memberId: neighbour.id,
          claim: { kind: 'no_longer_sold', ...aboutPrice },
          placeId: place.id,
          priceEntryId: price.id,
          state: 'open',
          createdAt: new Date(),
        })
        .returning('id')
        .executeTakeFirstOrThrow(),
      db
        .insertInto('moderationLog')
        .values({ action: 'suspend', memberId: cast.suspended.id })
        .returning('id')
        .executeTakeFirstOrThrow(),
      db
        .insertInto('imports')
        .values([
          { kind: 'prices', fileName: 'draft.csv', file },
          { kind: 'prices', fileName: 'applied.csv', state: 'applied', report: EMPTY_REPORT },
        ])
        .returning('id')
        .execute(),
      db
        .selectFrom('installation')
        .select(['preparedBasisPoints', 'groceryBasisPoints'])
        .executeTakeFirstOrThrow(),
    ]);
  await db
    .insertInto('reports')
    .values({ ratingId: rating.id, reporterId: cast.curator.id, reason: 'spam', note: '' })
    .execute();
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('memberId', '=', scout.id)
    .executeTakeFirstOrThrow();

  /** Values that a schema alone would not lead to, by the end of a field's dotted name. */
  const known: Record<string, unknown> = {
    'me.ratings.id': ownRating.id,
    'ratings.id': rating.id,
    'places.id': place.id,
    'prices.id': price.id,
    'price-checks.id': check.id,
    'moderation-log.id': logEntry.id,
    'imports.id': draft.id,
    'members.id': neighbour.id,
    'sessions.id': session.id,
    'blocks.id': neighbour.id,
    'places.revision': place.revision,
    'prices.revision': price.revision,
    'seen.preparedBasisPoints': rates.preparedBasisPoints,
    'seen.groceryBasisPoints': rates.groceryBasisPoints,
    'intent.purpose': 'sign_in',
    'code-sign-in.code': CODE,
    ...aboutPrice,
    placeId: place.id,
    branchIds: branch.id,
    challenge,
    email: scout.email,
    password: PASSWORD,
    currentPassword: PASSWORD,
    nickname: `New ${scout.nickname}`,
    acceptsRules: true,
    visitDate: countyDay(Date.now()),
    endsOn: countyDay(Date.now()),
    refreshedAt: daysAgo(1),
    orderUrl: 'https://example.com/order',
    menuSourceUrl: 'https://example.com/menu',
    osmId: 'node/1',
  };

  return {
    file,
    tokenOf: (role: Role) => (role === 'guest' ? null : cast[role].token),
    valueFor(operation: string, field: string) {
      if (operation === 'POST /curator/imports/{id}/undo') return applied.id;
      return Object.entries(known).find(([ending]) => field.endsWith(`.${ending}`))?.[1];
    },
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
