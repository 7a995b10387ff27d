import type { CuratedPlace } from '@pizza/core/api/curation';
import { useState, type ReactNode } from 'react';
import { FormToggle } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useSavedForm } from '../../forms/use-saved-form';
import type { ScreenProps } from '../../navigation/params';
import { useFinish } from '../../navigation/use-finish';
import { LoadedFresh } from '../../runtime/loaded';
import { useRead } from '../../runtime/use-read';
import { PlaceFields } from './place-fields';
import { placeAsTyped, placeFormSchema } from './place-form-schema';

export function NewPlaceScreen({ route, navigation }: ScreenProps<'NewPlace'>): ReactNode {
  const check = useRead('GET /curator/price-checks').data?.find(
    ({ id }) => String(id) === route.params?.check,
  );
  const form = useSavedForm({
    schema: placeFormSchema,
    initial: placeAsTyped(check?.claim.kind === 'new_place' ? check.claim : {}),
    async send(api, body) {
      const added = await api('POST /curator/places', { body });
      if (check) {
        await api('PUT /curator/price-checks/:id/decision', {
          params: { id: check.id },
          body: { decision: 'accepted', placeId: added.id },
        });
      }
      return added;
    },
    onDone: (added) => navigation.replace('Menu', added),
  });
  return (
    <FormScreen form={form} width="desk" action="Save place">
      <PlaceFields form={form} />
    </FormScreen>
  );
}

function EditPlaceForm({ latest }: { latest: CuratedPlace }): ReactNode {
  const [seen, setSeen] = useState(latest);
  const form = useSavedForm({
    schema: placeFormSchema,
    initial: placeAsTyped(seen),
    send: (api, fields) =>
      api('PUT /curator/places/:id', {
        params: { id: seen.id },
        body: { ...fields, revision: seen.revision },
      }),
    onDone: useFinish('Place saved.'),
  });
  return (
    <FormScreen form={form} width="desk" action="Save place" onCatchUp={() => setSeen(latest)}>
      <PlaceFields form={form} />
      <FormToggle
        form={form}
        name="active"
        label="Active"
        hint="A deactivated place keeps its prices and ratings, but residents don’t see it."
      />
    </FormScreen>
  );
}

export function EditPlaceScreen({ route: { params } }: ScreenProps<'EditPlace'>): ReactNode {
  return (
    <LoadedFresh query={useRead('GET /curator/places/:id', { params })}>
      {({ place }) => <EditPlaceForm latest={place} />}
    </LoadedFresh>
  );
}
