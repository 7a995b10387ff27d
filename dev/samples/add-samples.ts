import { DAY_MS } from '@pizza/core/county/time';
import { knownChain } from '@pizza/core/places/chains';
import type { KeyedHash } from '@pizza/server/accounts/keyed-hash';
import type { Db } from '@pizza/server/db/database';
import { seeded } from '../random';
import { addSampleCommunity } from './community';
import { samplePlaces } from './places';
import { samplePrices } from './prices';

const DAYS_OF_HISTORY = [20, 45, 75, 110, 150];

/** Fills an empty database with sample data, and marks it so that production will refuse it. */
export function addSamples(database: Db, hash: KeyedHash): Promise<void> {
  return database.transaction().execute(async (db) => {
    const random = seeded('samples');
    await db.updateTable('installation').set({ holdsSamples: true }).execute();
    const places = await db
      .insertInto('places')
      .values(samplePlaces(random))
      .returningAll()
      .execute();
    const prices = await db
      .insertInto('priceEntries')
      .values(
        places.flatMap((place) =>
          samplePrices(place, Date.now()).map((price) => ({ ...price, placeId: place.id })),
        ),
      )
      .returningAll()
      .execute();

    const history = prices.flatMap(({ id, priceCents, sourceType, refreshedAt }) =>
      DAYS_OF_HISTORY.map((days) => ({
        priceEntryId: id,
        sourceType,
        priceCents: priceCents + random.pick([-50, -30, 0, 0, 20, 50]),
        observedAt: refreshedAt && new Date(refreshedAt.getTime() - days * DAY_MS),
      })),
    );
    await db.insertInto('priceHistory').values(history).execute();

    // Invented ratings go only on invented places.
    await addSampleCommunity(
      db,
      hash,
      places.filter(({ name }) => !knownChain(name)),
      random,
    );
  });
}
