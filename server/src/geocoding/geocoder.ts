import type { Point } from '@pizza/core/county/distance';

export interface Geocoder {
  /** Null when the address is not known. Rejects when the service cannot be asked. */
  locate(address: string): Promise<Point | null>;
}
