import { itemSuggestionSchema, placeSuggestionSchema } from '@pizza/core/checks/check-schema';
import { formatCents, readDollars } from '@pizza/core/money';
import { type PriceEntry } from '@pizza/core/prices/price-entry';
import { priceCentsSchema } from '@pizza/core/prices/price-schema';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { usePostingObstacle } from '../account/use-member';
import { useCatalog, usePriceEntry } from '../catalog/catalog-provider';
import { AS_CATEGORY, AS_DOLLARS, AS_PLACE_TYPE } from '../forms/field-kinds';
import { FormChoice, FormText } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { typed } from '../forms/typed';
import { useSavedForm } from '../forms/use-saved-form';
import { NotInCatalog } from '../navigation/not-found-screen';
import type { ScreenProps } from '../navigation/params';
import { useFinish } from '../navigation/use-finish';
import { Heading, Text } from '../ui/text';

const SEND = 'Send to a curator';
const THANKS = 'Thanks! You can follow this under My price checks.';

const typedPrice = { priceCents: typed(readDollars, priceCentsSchema) };

function PriceChangedForm({ entry }: { entry: PriceEntry }): ReactNode {
  const seen = { kind: 'price_changed', priceId: entry.id, seenCents: entry.priceCents } as const;
  const form = useSavedForm({
    schema: z.object(typedPrice),
    initial: { priceCents: '' },
    send: (api, values) => api('POST /price-checks', { body: { ...seen, ...values } }),
    onDone: useFinish(THANKS),
  });
  return (
    <FormScreen form={form} action={SEND} obstacle={usePostingObstacle()}>
      <Heading>{dotted(entry.item.name, entry.size.label)}</Heading>
      <Text>{`We show ${formatCents(entry.priceCents)} at ${entry.place.name}.`}</Text>
      <FormText
        {...AS_DOLLARS}
        form={form}
        name="priceCents"
        label="Price now"
        hint="Before tax, as on the menu or the shelf."
        autoFocus
      />
    </FormScreen>
  );
}

export function PriceChangedScreen({ route }: ScreenProps<'PriceChanged'>): ReactNode {
  const entry = usePriceEntry(route.params.id);
  return entry ? <PriceChangedForm entry={entry} /> : <NotInCatalog />;
}

export function SuggestItemScreen({ route }: ScreenProps<'SuggestItem'>): ReactNode {
  const placeId = route.params.id;
  const place = useCatalog()?.menus.get(placeId)?.place;
  const form = useSavedForm({
    schema: itemSuggestionSchema.extend(typedPrice),
    initial: {
      itemName: '',
      sizeLabel: '',
      priceCents: '',
      category: place?.type === 'grocery' ? 'frozen' : 'whole_pizza',
    },
    send: (api, item) =>
      api('POST /price-checks', { body: { kind: 'new_item', placeId, ...item } }),
    onDone: useFinish(THANKS),
  });
  return (
    <FormScreen form={form} action={SEND} obstacle={usePostingObstacle()}>
      {place && <Heading>{place.name}</Heading>}
      <FormText form={form} name="itemName" label="Item" />
      <FormChoice {...AS_CATEGORY} form={form} name="category" />
      <FormText
        form={form}
        name="sizeLabel"
        label="Size"
        hint="Like 14 in or 20 oz, if it is stated."
      />
      <FormText {...AS_DOLLARS} form={form} name="priceCents" label="Price" />
    </FormScreen>
  );
}

export function SuggestPlaceScreen(): ReactNode {
  const form = useSavedForm({
    schema: placeSuggestionSchema,
    initial: { name: '', address: '', type: 'restaurant' },
    send: (api, place) => api('POST /price-checks', { body: { kind: 'new_place', ...place } }),
    onDone: useFinish(THANKS),
  });
  return (
    <FormScreen form={form} action={SEND} obstacle={usePostingObstacle()}>
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormChoice {...AS_PLACE_TYPE} form={form} name="type" />
      <FormText
        form={form}
        name="address"
        label="Address"
        hint="Number, street, town and ZIP code."
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
