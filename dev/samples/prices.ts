import { countyDay, DAY_MS, HOUR_MS } from '@pizza/core/county/time';
import type { PlaceFields } from '@pizza/core/places/place-schema';
import type { Category } from '@pizza/core/prices/price-entry';
import { PRICE_DEFAULTS } from '@pizza/core/prices/price-identity';
import type { PriceFields } from '@pizza/core/prices/price-schema';
import { seeded } from '../random';

// Sample data: no price here was ever seen anywhere.

type Dish = [
  name: string,
  category: Category,
  size: string,
  dollars: number,
  more?: Partial<PriceFields>,
];

const hotDishes = (now: number): Dish[] => [
  ['Cheese', 'whole_pizza', 'Medium 12"', 11],
  ['Cheese', 'whole_pizza', 'Large 16"', 16],
  ['Pepperoni', 'whole_pizza', 'Large 14"', 15],
  ['Margherita', 'whole_pizza', '12"', 14],
  ['Garden Veggie', 'whole_pizza', 'Large 14"', 18],
  ['Sausage & Jalapeño', 'whole_pizza', 'Large', 18],
  ['Meat Feast', 'whole_pizza', '18"', 25],
  ['Gluten-Free Cheese', 'whole_pizza', '10"', 13],
  ['Party Tray Cheese', 'whole_pizza', '18" x 24"', 32],
  ['Cheese Slice', 'slice', '18"', 4, { slicesPerPizza: 8 }],
  ['Tuesday Cheese', 'deal', 'Large 14"', 9, { deal: { only: 'carryout', weekdays: [2] } }],
  ['Mix & Match', 'deal', 'Medium 12"', 8, { deal: { minQuantity: 2, code: 'PAIR' } }],
  [
    'Pepperoni Pair',
    'deal',
    'Large 14"',
    23,
    { deal: { bundleQuantity: 2, endsOn: countyDay(now + 45 * DAY_MS) } },
  ],
];

const shelfDishes = (seller: string): Dish[] => [
  ['Thin Crust Pepperoni', 'frozen', '15 oz', 4],
  ['Rising Crust Cheese', 'frozen', '28 oz', 6],
  ['Rising Crust Pepperoni', 'frozen', '29 oz', 7],
  ['Stuffed Crust Three Meat', 'frozen', '31 oz', 9],
  ['Roasted Vegetable', 'frozen', '14 oz', 6],
  ['Gluten-Free Margherita', 'frozen', '12 oz', 9],
  ['Personal Cheese', 'frozen', '6 oz', 3],
  ['Take & Bake Cheese', 'frozen', '16"', 10],
  ['Pizza Rolls', 'frozen', '20 oz', 5],
  ['Four Cheese', 'frozen', '2 x 22 oz', 8, { deal: { membership: `${seller} card` } }],
];

/** A chain's branches share a menu, though a few have gone unchecked, and some places have no prices. */
export function samplePrices(place: PlaceFields, now: number): PriceFields[] {
  const menu = seeded(place.name);
  const branch = seeded(place.address);
  if (!place.chainName && branch.chance(0.08)) return [];

  const isGrocery = place.type === 'grocery';
  const days = branch.chance(0.2)
    ? branch.pick([12, 20, 45, 80, null])
    : menu.pick([0, 1, 2, 3, 5, 10]);
  const restaurantSource = place.chainName ? 'chain_site' : 'public_menu';
  return (isGrocery ? shelfDishes(place.name) : hotDishes(now))
    .filter(([, category, , dollars]) =>
      menu.chance(category === 'slice' || dollars < 4 ? 0.25 : 0.82),
    )
    .map(([itemName, category, sizeLabel, dollars, more]) => ({
      ...PRICE_DEFAULTS,
      itemName,
      category,
      sizeLabel,
      priceCents: Math.round((dollars * menu.between(80, 125)) / 10) * 10 - 1,
      sourceType: isGrocery ? 'store_shelf' : restaurantSource,
      refreshedAt: days === null ? null : new Date(now - days * DAY_MS - 3 * HOUR_MS).toISOString(),
      ...more,
    }));
}
