import type { Api } from '@pizza/core/api/client';
import { countyDay, DAY_MS } from '@pizza/core/county/time';
import { PLACE_DEFAULTS } from '@pizza/core/places/place';
import type { PlaceFields } from '@pizza/core/places/place-schema';
import { PRICE_DEFAULTS } from '@pizza/core/prices/price-identity';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import type { RatingFields } from '@pizza/core/ratings/rating-schema';

export const PASSWORD = 'oregano on the side';

export const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();

let serial = 0;

export const placeFields = (fields: Partial<PlaceFields> = {}): PlaceFields => ({
  ...PLACE_DEFAULTS,
  name: 'Test Pizzeria',
  type: 'restaurant',
  address: `${++serial} Test St, Vienna, VA`,
  lat: 38.9,
  lng: -77.26,
  ...fields,
});

export const priceFields = (fields: Partial<PriceFields> = {}): PriceFields => ({
  ...PRICE_DEFAULTS,
  itemName: 'Cheese',
  category: 'whole_pizza',
  sizeLabel: '14"',
  priceCents: 1_200,
  sourceType: 'public_menu',
  refreshedAt: daysAgo(2),
  ...fields,
});

export const ratingFields = (fields: Partial<RatingFields> = {}): RatingFields => ({
  quality: 4,
  value: 4,
  priceAccuracy: 4,
  fulfillmentScore: 4,
  fulfillmentMethod: 'pickup',
  amountPaidCents: 1_500,
  visitDate: countyDay(Date.now()),
  comment: '',
  ...fields,
});

/** Ways to arrange a test's data, straight in the database. */
export function fixturesFor(
  server: Awaited<ReturnType<typeof host.serve>>,
  apiAs: (token: string) => Api,
) {
  const { db } = server;

  /** A scout who is signed in. Give `password` for one who can sign in again by password. */
  async function addMember({
    nickname = `Scout ${++serial}`,
    isCurator = false,
    isSuspended = false,
    password = '',
  } = {}) {
    const email = `member${++serial}@example.com`;
    const { id } = await db
      .insertInto('members')
      .values({ nickname, isCurator, isSuspended })
      .returning('id')
      .executeTakeFirstOrThrow();
    const passwordHash = password ? await server.hashPassword(password) : null;
    await db
      .insertInto('credentials')
      .values({ memberId: id, emailHash: server.hash('email', email), passwordHash })
      .execute();
    const token = await server.startSession(id);
    return { id, nickname, email, token, api: apiAs(token) };
  }

  return {
    addMember,
    addCurator: () => addMember({ isCurator: true }),
    addPlace: (fields?: Partial<PlaceFields> & { active?: boolean }) =>
      db.insertInto('places').values(placeFields(fields)).returningAll().executeTakeFirstOrThrow(),
    addPrice: (place: { id: string }, fields?: Partial<PriceFields>) =>
      db
        .insertInto('priceEntries')
        .values({ ...priceFields(fields), placeId: place.id })
        .returningAll()
        .executeTakeFirstOrThrow(),
    /** By a new scout, unless an author is given. */
    async addRating(
      place: { id: string },
      fields?: Partial<RatingFields>,
      author?: { id: string },
    ) {
      const authorId = (author ?? (await addMember())).id;
      return db
        .insertInto('ratings')
        .values({ ...ratingFields(fields), placeId: place.id, authorId })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  };
}
