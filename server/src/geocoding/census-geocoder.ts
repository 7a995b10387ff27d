import { isInsideBox } from '@pizza/core/county/boundary';
import * as z from 'zod';
import type { Geocoder } from './geocoder';

const TIMEOUT_MS = 8_000;

const answerSchema = z.object({
  result: z.object({
    addressMatches: z.array(z.object({ coordinates: z.object({ x: z.number(), y: z.number() }) })),
  }),
});

const toSixPlaces = (degrees: number): number => Number(degrees.toFixed(6));

/** The US Census Bureau's geocoder at the given origin. */
export function censusGeocoder(origin: string | null): Geocoder | null {
  if (!origin) return null;
  return {
    async locate(address) {
      const url = new URL('/geocoder/locations/onelineaddress', origin);
      url.search = String(
        new URLSearchParams({ address, benchmark: 'Public_AR_Current', format: 'json' }),
      );
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      // It answers 400 to an address that it will not parse, such as a very long one.
      if (response.status === 400) return null;
      if (!response.ok) throw new Error(`The Census geocoder answered ${response.status}`);

      const { addressMatches } = answerSchema.parse(await response.json()).result;
      const points = addressMatches.map(({ coordinates: { x, y } }) => ({
        lat: toSixPlaces(y),
        lng: toSixPlaces(x),
      }));
      return points.find(isInsideBox) ?? points.at(0) ?? null;
    },
  };
}
