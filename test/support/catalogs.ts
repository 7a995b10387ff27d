import { openCatalog } from '@pizza/core/catalog/catalog';
import { catalogWriter } from '@pizza/core/catalog/catalog-writer';
import type { CatalogDocument } from '@pizza/core/catalog/document';
import { groupBy } from '@pizza/core/collections';
import { DAY_MS } from '@pizza/core/county/time';
import type { Place } from '@pizza/core/places/place';
import type { Item, PriceEntry, Size } from '@pizza/core/prices/price-entry';
import { placeFields } from './fixtures';

/** Noon on a Thursday, in the county. */
export const NOW = Date.parse('2027-01-07T17:00:00Z');

const TODAY = '2027-01-07';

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

/** The document that a server would send for these prices. */
export function documentOf(prices: PriceEntry[]): CatalogDocument {
  const taxRates = { preparedBasisPoints: 1_000, groceryBasisPoints: 100 };
  const writer = catalogWriter({ isSample: false, taxRates });
  for (const [place, menu] of groupBy(prices, (entry) => entry.place))
    writer.add({ place, prices: menu });
  return JSON.parse(JSON.stringify(writer.document));
}

export const catalogOf = (prices: PriceEntry[]) => openCatalog(documentOf(prices), TODAY);
