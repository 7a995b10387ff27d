import { readDecimal, readPercent } from '@pizza/core/imports/read-values';
import { plainDollars, readDollars } from '@pizza/core/money';
import { placeFieldsSchema } from '@pizza/core/places/place-schema';
import { read } from '@pizza/core/reading';
import { plainPercent } from '@pizza/core/value/tax';
import * as z from 'zod';
import { shown, typed, typedOr } from '../../forms/typed';
import type { SavedForm } from '../../forms/use-saved-form';

const { shape } = placeFieldsSchema;

export const placeFormSchema = placeFieldsSchema.extend({
  chainName: typedOr(null, read<string>, shape.chainName),
  lat: typed(readDecimal, shape.lat),
  lng: typed(readDecimal, shape.lng),
  phone: typedOr(null, read<string>, shape.phone),
  orderUrl: typedOr(null, read<string>, shape.orderUrl),
  menuSourceUrl: typedOr(null, read<string>, shape.menuSourceUrl),
  taxBasisPoints: typedOr(null, readPercent, shape.taxBasisPoints),
  deliveryFeeCents: typedOr(null, readDollars, shape.deliveryFeeCents),
  deliveryMinimumCents: typedOr(null, readDollars, shape.deliveryMinimumCents),
  active: z.boolean(),
});

type Typed = z.input<typeof placeFormSchema>;
type Checked = z.output<typeof placeFormSchema>;
export type PlaceForm = SavedForm<Typed, Checked>;

export function placeAsTyped(place: Partial<Checked>): Typed {
  return {
    name: shown(place.name),
    type: place.type ?? 'restaurant',
    chainName: shown(place.chainName),
    address: shown(place.address),
    lat: shown(place.lat),
    lng: shown(place.lng),
    phone: shown(place.phone),
    orderUrl: shown(place.orderUrl),
    menuSourceUrl: shown(place.menuSourceUrl),
    taxBasisPoints: shown(place.taxBasisPoints, plainPercent),
    deliveryFeeCents: shown(place.deliveryFeeCents, plainDollars),
    deliveryMinimumCents: shown(place.deliveryMinimumCents, plainDollars),
    osmId: place.osmId ?? null,
    active: place.active ?? true,
  };
}
