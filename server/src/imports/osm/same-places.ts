import { milesBetween } from '@pizza/core/county/distance';
import { memoize } from '@pizza/core/memoize';
import { chainKey, placeIdentity } from '@pizza/core/places/place';
import type { PlaceFields } from '@pizza/core/places/place-schema';
import { searchable } from '@pizza/core/search';

// Two sources can pin one supermarket at opposite ends of its parking lot.
const SAME_SITE_MILES = 0.2;

const FILLER = /\b(the|and|pizza|pizzeria|restaurant|supermarket|market|foods?)\b|&/g;

function haveLikeNames(a: PlaceFields, b: PlaceFields): boolean {
  const [short, long] = [a, b]
    .map(({ name }) => searchable(name).replace(FILLER, '').replaceAll(' ', '') || searchable(name))
    .sort((x, y) => x.length - y.length);
  return short === long || (short.length >= 4 && long.startsWith(short));
}

function isSameShop(a: PlaceFields, b: PlaceFields): boolean {
  if (a.type !== b.type || milesBetween(a, b) > SAME_SITE_MILES) return false;
  return (a.chainName !== null && chainKey(a) === chainKey(b)) || haveLikeNames(a, b);
}

/** Which east-west strip a place is in. One site never spans more than two. */
const stripOf = (place: PlaceFields): number =>
  Math.floor(milesBetween({ lat: 0, lng: place.lng }, place) / SAME_SITE_MILES);

/** Finds the places that another may be a second record of, without comparing it with them all. */
export class SamePlaces<Place extends PlaceFields> {
  private readonly filedUnder = memoize<string | number, Place[]>(() => []);

  constructor(places: Place[] = []) {
    for (const place of places) this.add(place);
  }

  add(place: Place): void {
    this.filedUnder(placeIdentity(place)).push(place);
    this.filedUnder(stripOf(place)).push(place);
  }

  nearest(place: PlaceFields): Place | undefined {
    const onSite = [-1, 0, 1].flatMap((step) =>
      this.filedUnder(stripOf(place) + step).filter((each) => isSameShop(each, place)),
    );
    return [...this.filedUnder(placeIdentity(place)), ...onSite]
      .sort((a, b) => milesBetween(a, place) - milesBetween(b, place))
      .at(0);
  }
}
