import { findArea } from '@pizza/core/county/areas';
import { COUNTY_CENTER } from '@pizza/core/county/boundary';
import { knownChain } from '@pizza/core/places/chains';
import { PLACE_DEFAULTS, type PlaceType } from '@pizza/core/places/place';
import type { PlaceFields } from '@pizza/core/places/place-schema';
import { searchable } from '@pizza/core/search';
import type { Random } from '../random';

// Sample data: every address is invented, and so is every name but the four real chains'.

const PIZZERIAS = [
  'Accotink Pie Shop',
  'Basil & Brick',
  'Beltway Slice',
  'Café Jalapeño',
  'Cardinal Crust',
  'Copper Peel',
  'Difficult Run Dough',
  'Dogwood Oven',
  'Ember & Olive',
  'Forno Piccolo',
  'Four Mile Pies',
  'Luna Rossa Pies',
  'Metro Stop Pizza',
  'Nonna Vita’s',
  'Old Mill Pizzeria',
  'Orange Line Pies',
  'Paper Plate Pizza',
  'Pohick Pie Co.',
  'Red Barn Slice',
  'Silver Line Slice',
  'Slow Rise',
  'The Crooked Crust',
  'Tomato Junction',
  'Two Ovens',
];
const GROCERS = [
  'Acorn Co-op',
  'Bluebell Market',
  'Corner Pantry',
  'Lantern Foods',
  'Mill Creek Grocer',
  'Sycamore Foods',
];

const CHAINS: [name: string, type: PlaceType, branches: number][] = [
  ["Domino's", 'restaurant', 5],
  ['Little Caesars', 'restaurant', 3],
  ['Aldi', 'grocery', 4],
  ['Giant', 'grocery', 4],
  ['Dough Dash', 'restaurant', 6],
  ['Harvest Basket', 'grocery', 6],
  ['Big Crate Club', 'grocery', 2],
];

const TOWNS = [
  'Vienna',
  'Fairfax',
  'Reston',
  'Springfield',
  'Annandale',
  'Centreville',
  'Oakton',
  'Burke',
  'McLean',
  'Merrifield',
  'Herndon',
  'Tysons',
  'Lorton',
  'Chantilly',
  'Groveton',
  'Falls Church',
  'Franconia',
];
const STREETS = ['Sample St', 'Example Ave', 'Specimen Rd', 'Pretend Pike'];

export function samplePlaces(random: Random): PlaceFields[] {
  const sellers = [
    ...PIZZERIAS.map((name) => ({ name, type: 'restaurant' as const, chainName: null })),
    ...GROCERS.map((name) => ({ name, type: 'grocery' as const, chainName: null })),
    ...CHAINS.flatMap(([name, type, length]) =>
      Array.from({ length }, () => ({ name, type, chainName: name })),
    ),
  ];
  const near = (degrees: number): number =>
    Number((degrees + random.between(-120, 120) / 10_000).toFixed(5));

  return sellers.map((seller, index) => {
    const town = TOWNS[index % TOWNS.length];
    const { lat, lng } = findArea(town) ?? COUNTY_CENTER;
    const site = `https://${searchable(seller.name).replace(/\W+/g, '-')}.example`;
    const chain = knownChain(seller.name);
    const delivers = seller.type === 'restaurant' && random.chance(0.7);
    return {
      ...PLACE_DEFAULTS,
      ...seller,
      address: `${random.between(100, 9_999)} ${random.pick(STREETS)}, ${town}, VA`,
      lat: near(lat),
      lng: near(lng),
      phone: `703-555-0${100 + index}`,
      orderUrl: chain?.website ?? (random.chance(0.9) ? site : null),
      menuSourceUrl: chain || seller.type === 'grocery' ? null : `${site}/menu`,
      deliveryFeeCents: delivers ? random.pick([0, 299, 399, 499]) : null,
      deliveryMinimumCents: delivers ? random.pick([1_000, 1_500, 2_000]) : null,
    };
  });
}
