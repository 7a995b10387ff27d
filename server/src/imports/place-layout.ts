import {
  choiceReader,
  readDecimal,
  readPercent,
  readYesOrNo,
} from '@pizza/core/imports/read-values';
import { PLACE_TYPES } from '@pizza/core/places/place';
import { placeFieldsSchema } from '@pizza/core/places/place-schema';
import { plainPercent } from '@pizza/core/value/tax';
import * as z from 'zod';
import { dollarsCell, required, textCell, type Layout } from './sheet/layout';

export const filedPlaceSchema = placeFieldsSchema.extend({ active: z.boolean() });
export type FiledPlace = z.infer<typeof filedPlaceSchema>;

const readType = choiceReader(PLACE_TYPES, {
  groceries: 'grocery',
  grocerystore: 'grocery',
  supermarket: 'grocery',
});

export const PLACE_LAYOUT: Layout<FiledPlace> = {
  name: required(textCell('name')),
  type: required({ column: 'type', read: readType }),
  chainName: textCell('chain'),
  address: required(textCell('address')),
  lat: { column: 'lat', read: readDecimal },
  lng: { column: 'lng', read: readDecimal },
  phone: textCell('phone'),
  orderUrl: textCell('order_url'),
  menuSourceUrl: textCell('menu_url'),
  active: { column: 'active', read: readYesOrNo },
  taxBasisPoints: { column: 'tax_percent', read: readPercent, write: plainPercent },
  deliveryFeeCents: dollarsCell('delivery_fee'),
  deliveryMinimumCents: dollarsCell('delivery_minimum'),
  osmId: textCell('osm_id'),
};
