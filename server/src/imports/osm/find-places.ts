import type { CuratedPlace } from '@pizza/core/api/curation';
import { nearestTown } from '@pizza/core/county/areas';
import type { Point } from '@pizza/core/county/distance';
import { PLACE_COLUMNS } from '@pizza/core/imports/columns';
import { knownChain } from '@pizza/core/places/chains';
import { isWebLink } from '@pizza/core/places/links';
import { PLACE_DEFAULTS } from '@pizza/core/places/place';
import { placeFieldsSchema, type PlaceFields } from '@pizza/core/places/place-schema';
import { allPlaces } from '../../curation/places';
import type { Db } from '../../db/database';
import { PLACE_LAYOUT } from '../place-layout';
import { toCsv } from '../sheet/csv';
import { writeFields } from '../sheet/layout';
import type { OsmElement } from './overpass';
import { SamePlaces } from './same-places';

// A curator cannot mend this sheet, so a detail that is missing or unusable is left out.
const foundPlaceSchema = placeFieldsSchema.extend({
  chainName: placeFieldsSchema.shape.chainName.catch(null),
  phone: placeFieldsSchema.shape.phone.catch(null),
  orderUrl: placeFieldsSchema.shape.orderUrl.catch(null),
});

function addressOf(tags: OsmElement['tags'], point: Point): string {
  const town = tags['addr:city'] ?? nearestTown(point).name;
  const [number, street] = [tags['addr:housenumber'], tags['addr:street']];
  return number && street
    ? `${number} ${street}, ${town}, VA ${tags['addr:postcode'] ?? ''}`.trim()
    : `Near ${town}, VA (${point.lat.toFixed(4)}, ${point.lng.toFixed(4)})`;
}

function toPlace({
  type,
  id,
  tags,
  center,
  lat = center?.lat,
  lon = center?.lon,
}: OsmElement): PlaceFields[] {
  if (!tags.name || lat === undefined || lon === undefined) return [];
  const point = { lat, lng: lon };
  const chain = knownChain(tags.brand ?? tags.name);
  const links = [tags.website, tags['contact:website'], chain?.website].map((link) => link ?? null);
  const place = foundPlaceSchema.safeParse({
    ...PLACE_DEFAULTS,
    ...point,
    name: tags.name,
    type: tags.shop === 'supermarket' ? 'grocery' : 'restaurant',
    chainName: chain?.name ?? tags.brand,
    address: addressOf(tags, point),
    phone: (tags.phone ?? tags['contact:phone'])?.split(';')[0],
    orderUrl: links.find(isWebLink),
    osmId: `${type}/${id}`,
  });
  return place.success ? [place.data] : [];
}

/** A known place keeps all it has. Its blanks are filled once, so one that a curator empties stays empty. */
function rowForKnown(known: CuratedPlace, found: PlaceFields): Partial<PlaceFields> {
  const { name, type, address } = known;
  if (known.osmId) return { name, type, address };
  return {
    name,
    type,
    address,
    osmId: found.osmId,
    phone: known.phone ? null : found.phone,
    orderUrl: known.orderUrl ? null : found.orderUrl,
  };
}

/** The pizzerias and supermarkets in Overpass's answer, as a places file ready to import. */
export async function findPlaces(db: Db, elements: OsmElement[]): Promise<Buffer> {
  const found = elements.flatMap(toPlace);
  const stored = await allPlaces(db);

  const byOsmId = new Map(stored.map((place) => [place.osmId, place]));
  const isLinked = ({ osmId }: PlaceFields): boolean => byOsmId.has(osmId);

  // A shop is often mapped twice, as a point and as its building. The one that we are linked to
  // goes first, since only its link finds a place that a curator has renamed or moved.
  found.sort((a, b) => Number(isLinked(b)) - Number(isLinked(a)));
  const [amongStored, amongSeen] = [new SamePlaces(stored), new SamePlaces()];
  const matched = new Set<CuratedPlace>();
  const rows = found.flatMap((place) => {
    const known = byOsmId.get(place.osmId) ?? amongStored.nearest(place);
    if (known ? matched.has(known) : amongSeen.nearest(place)) return [];
    amongSeen.add(place);
    if (known) {
      matched.add(known);
      amongSeen.add(known);
    }
    return [writeFields(PLACE_LAYOUT, known ? rowForKnown(known, place) : place)];
  });
  return Buffer.from(toCsv(PLACE_COLUMNS, rows));
}
