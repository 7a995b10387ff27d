import { countyDay, DAY_MS } from '@pizza/core/county/time';
import type { Place } from '@pizza/core/places/place';
import type { KeyedHash } from '@pizza/server/accounts/keyed-hash';
import { createPasswords } from '@pizza/server/accounts/passwords';
import { fileCheck } from '@pizza/server/checks/file-check';
import type { Db } from '@pizza/server/db/database';
import type { Random } from '../random';

// Sample data: these members and all that they say are invented.

export const SAMPLE_PASSWORD = 'extra basil please';

const MEMBERS = ['Editor', 'Scout', 'Taster', 'Snacker', 'Nibbler', 'Diner'];

const COMMENTS = [
  'Crisp crust, and the price at the counter matched.',
  'Good for the money. Ready in ten minutes.',
  'A little light on toppings, but it fed four of us.',
  'The weeknight deal is the one to get.',
  'Came to a dollar more than listed.',
  '',
];

async function addMembers(db: Db, hash: KeyedHash): Promise<string[]> {
  const passwordHash = await createPasswords(hash).hash(SAMPLE_PASSWORD);
  const members = await db
    .insertInto('members')
    .values(
      MEMBERS.map((name, index) => ({
        nickname: `Sample ${name}`,
        isCurator: index === 0,
        rulesAcceptedAt: new Date(),
      })),
    )
    .returning('id')
    .execute();
  const emails = ['curator', ...MEMBERS.slice(1)].map(
    (name) => `${name.toLowerCase()}@example.com`,
  );
  await db
    .insertInto('credentials')
    .values(
      members.map(({ id }, index) => ({
        memberId: id,
        emailHash: hash('email', emails[index]),
        passwordHash,
      })),
    )
    .execute();
  return members.map(({ id }) => id);
}

/** Members, their ratings of the given places, and something in each of the curator's queues. */
export async function addSampleCommunity(
  db: Db,
  hash: KeyedHash,
  places: Place[],
  random: Random,
): Promise<void> {
  const [, ...scouts] = await addMembers(db, hash);
  const ratings = places.flatMap((place) => {
    const standard = random.between(3, 5);
    const score = (): number => random.between(standard - 1, Math.min(standard + 1, 5));
    return scouts.slice(0, random.between(1, 5)).map((authorId) => ({
      placeId: place.id,
      authorId,
      quality: score(),
      value: score(),
      priceAccuracy: score(),
      fulfillmentScore: score(),
      fulfillmentMethod:
        place.type === 'grocery'
          ? place.type
          : random.pick(['pickup', 'delivery', 'dine_in'] as const),
      amountPaidCents:
        place.type === 'grocery' ? random.between(400, 1_400) : random.between(1_200, 3_800),
      visitDate: countyDay(Date.now() - random.between(1, 60) * DAY_MS),
      comment: random.pick(COMMENTS),
    }));
  });
  ratings[0].comment = 'Win a free phone at my site!!!';
  const [spam] = await db.insertInto('ratings').values(ratings).returning('id').execute();
  await db
    .insertInto('reports')
    .values(
      scouts
        .slice(1, 4)
        .map((reporterId) => ({ ratingId: spam.id, reporterId, reason: 'spam', note: '' })),
    )
    .execute();

  const { id, priceCents } = await db
    .selectFrom('priceEntries')
    .select(['id', 'priceCents'])
    .executeTakeFirstOrThrow();
  await fileCheck(
    db,
    scouts[0],
    { kind: 'price_changed', priceId: id, seenCents: priceCents, priceCents: priceCents + 50 },
    new Date(),
  );
}
