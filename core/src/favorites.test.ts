import { aPlace, aPrice, catalogOf } from '../../test/support/catalogs';
import { dismissDrops, NO_FAVORITES, notePrices, priceDrops } from './favorites';

const place = aPlace();
const costing = (priceCents) =>
  catalogOf([aPrice(place, { id: 1, priceCents }), aPrice(aPlace(), { id: 2, priceCents })]);

test.each([{ priceIds: [1] }, { placeIds: [place.id] }])(
  'a drop in %j is news until it is dismissed',
  (starred) => {
    const favorites = [900, 1_000, 800]
      .map(costing)
      .reduce(notePrices, { ...NO_FAVORITES, ...starred });
    expect(priceDrops(favorites, costing(800))).toMatchObject([
      { entry: { id: 1 }, fromCents: 1_000 },
    ]);
    expect(priceDrops(dismissDrops(favorites, costing(800)), costing(800))).toEqual([]);
  },
);
