import * as z from 'zod';
import { COUNTY_BOX } from '../county/boundary';
import { line } from '../text-schema';
import { isWebLink } from './links';
import { PLACE_TYPES, type Place } from './place';

export const placeIdSchema = z.string().regex(/^[\w-]{1,40}$/, 'This is not the id of a place.');

const link = line(500).refine(isWebLink, 'Enter a link that starts with https:// or http://.');

function coordinate(name: string, least: number, most: number): z.ZodNumber {
  const outside = `Outside the county: ${name} must be between ${least} and ${most}.`;
  return z.number(`Enter the ${name} as a number.`).min(least, outside).max(most, outside);
}

const fee = z.int('Enter an amount from $0 to $200.').min(0).max(20_000);

/** What a curator says about a place. The editor, the import and the API all check against it. */
export const placeFieldsSchema = z.object({
  name: line(120).min(1, 'Enter the name.'),
  type: z.enum(PLACE_TYPES, 'Choose restaurant or grocery.'),
  chainName: line(80).min(1).nullable(),
  address: line(200).min(1, 'Enter the address.'),
  lat: coordinate('latitude', COUNTY_BOX.south, COUNTY_BOX.north),
  lng: coordinate('longitude', COUNTY_BOX.west, COUNTY_BOX.east),
  phone: line(40).min(1).nullable(),
  orderUrl: link.nullable(),
  menuSourceUrl: link.nullable(),
  taxBasisPoints: z.int('Enter a rate from 0% to 25%.').min(0).max(2_500).nullable(),
  deliveryFeeCents: fee.nullable(),
  deliveryMinimumCents: fee.nullable(),
  osmId: z
    .string()
    .regex(/^(node|way|relation)\/\d{1,15}$/, 'Write it like node/123.')
    .nullable(),
}) satisfies z.ZodType<Omit<Place, 'id'>>;

export type PlaceFields = z.infer<typeof placeFieldsSchema>;
