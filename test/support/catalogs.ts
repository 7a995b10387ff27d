import type { Catalog } from '@pizza/core/catalog/catalog';
import { DAY_MS } from '@pizza/core/county/time';
import type { Place } from '@pizza/core/places/place';
import type { Item, PriceEntry, Size } from '@pizza/core/prices/price-entry';
import { placeFields } from './fixtures';

/** Noon on a Thursday, in the county. */
export const NOW = Date.parse('2027-01-07T17:00:00Z');

let serial = 0;

export const aPlace = (fields: Partial<Place> = {}): Place => ({
  id: `place${++serial}`,
  ...placeFields(fields),
});

type Sketch = Partial<Item & Size & Pick<PriceEntry, 'deal' | 'priceCents' | 'id'>> & {
  days?: number | null;
};

export function aPrice(place: Place, sketch: Sketch = {}): PriceEntry {
  const { name = 'Cheese', category = 'whole_pizza', kinds = [], isMeal = true } = sketch;
  const { label = '', areaSqIn = null, weightOz = null } = sketch;
  const { id = ++serial, deal = {}, priceCents = 1_000, days = 1 } = sketch;
  return {
    id,
    place,
    item: { name, category, kinds, isMeal },
    size: { label, areaSqIn, weightOz },
    deal,
    priceCents,
    source: { type: 'public_menu', note: null },
    refreshedAt: days === null ? null : NOW - days * DAY_MS,
    confirmedByScouts: false,
  };
}

/** A catalog held in memory, for testing the rules in core. */
export function catalogOf(prices: PriceEntry[]): Catalog {
  const menus = prices.map(
    ({ place }) =>
      [place.id, { place, prices: prices.filter((entry) => entry.place === place) }] as const,
  );
  return {
    isSample: false,
    taxRates: { preparedBasisPoints: 1_000, groceryBasisPoints: 100 },
    menus: new Map(menus),
    prices,
  };
}
