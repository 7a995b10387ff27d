import type { ClaimOf } from '@pizza/core/checks/check-schema';
import { isInsideBox } from '@pizza/core/county/boundary';
import { knownChain } from '@pizza/core/places/chains';
import { curatedPlace, findPlace, type NewPlace } from '../curation/places';
import { conflict } from '../http/refusals';
import type { Services } from '../services';

/** The place that a suggestion means: one that is listed already, or one to add. */
export async function suggestedPlace(
  { db, geocoder }: Services,
  { name, type, address }: ClaimOf<'new_place'>,
  chosenId?: string,
): Promise<{ id: string } | NewPlace> {
  const listed = await (chosenId ? curatedPlace(db, chosenId) : findPlace(db, { name, address }));
  if (listed?.active) return listed;
  if (listed) throw conflict('This place was deactivated. Activate it first, or decline this.');

  const point = await geocoder?.locate(address).catch(() => null);
  if (!point || !isInsideBox(point)) {
    throw conflict(
      'This address could not be found in the county. Add the place by hand.',
      'placeId',
    );
  }
  const chain = knownChain(name);
  const links = chain && { chainName: chain.name, orderUrl: chain.website };
  return { name, type, address, ...point, ...links };
}
