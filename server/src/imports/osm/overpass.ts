import { COUNTY_BOX } from '@pizza/core/county/boundary';
import * as z from 'zod';
import type { Throttle } from '../../http/throttle';
import { OperatorError } from '../../operator-error';

const QUERY_SECONDS = 45;
const REST_SECONDS = 30;
const EVERYONE = 'everyone';

const { south, west, north, east } = COUNTY_BOX;

// The two cities are not part of the county, though it surrounds them. The box rules out namesakes.
const QUERY = `
[out:json][timeout:${QUERY_SECONDS}];
area["boundary"="administrative"]["admin_level"="6"]["name"~"^(Fairfax County|Fairfax|Falls Church)$"]->.county;
(
  nwr["amenity"~"^(restaurant|fast_food)$"]["cuisine"~"pizza"]["name"](area.county)(${south},${west},${north},${east});
  nwr["shop"="supermarket"]["name"](area.county)(${south},${west},${north},${east});
);
out center;`;

const position = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = position.partial().extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  center: position.optional(),
  tags: z.record(z.string(), z.string().optional()).default({}),
});
export type OsmElement = z.infer<typeof elementSchema>;

const answerSchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() });

const busy = (): Error => new OperatorError('OpenStreetMap is busy: try again in a minute.');

function post(url: string): Promise<Response | null> {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ data: QUERY }),
    headers: { 'user-agent': 'FairfaxPizzaPrices/1.0 (pizza price comparison)' },
    signal: AbortSignal.timeout((QUERY_SECONDS + 10) * 1_000),
  }).catch(() => null);
}

/** Asks Overpass as its usage policy wants: one request at a time, and a rest after a 429. */
export async function askOverpass(url: string | null, throttle: Throttle): Promise<OsmElement[]> {
  if (!url) throw new OperatorError('Finding places is switched off: set OVERPASS_URL.');
  if (!(await throttle.isWithin('overpass', EVERYONE))) throw busy();
  const response = await post(url);
  // An error comes as HTML, whatever format was asked for.
  const answer = answerSchema.safeParse(await response?.json().catch(() => null));
  if (response?.status === 429) {
    await throttle.pause('overpass', EVERYONE, REST_SECONDS);
    throw busy();
  }
  await throttle.reset('overpass', EVERYONE);

  if (!response?.ok || !answer.success) {
    throw new OperatorError('OpenStreetMap did not answer: try again later.');
  }
  // A query that ran out of time still gets status 200, with a remark and only part of the data.
  if (answer.data.remark) throw busy();
  return answer.data.elements;
}
