import { ApiError } from '@pizza/core/api/api-error';
import type { Api } from '@pizza/core/api/client';
import type { ReactNode } from 'react';
import { useCatalog } from '../catalog/catalog-provider';
import { NotInCatalog } from '../navigation/not-found-screen';
import type { ScreenProps } from '../navigation/params';
import { ConfirmButton } from '../runtime/confirm-button';
import { LoadedFresh } from '../runtime/loaded';
import { useRead } from '../runtime/use-read';
import { useToast } from '../ui/toast';
import { RatingForm } from './rating-form';

export function RateScreen({ route: { params }, navigation }: ScreenProps<'Rate'>): ReactNode {
  const toast = useToast();
  const place = useCatalog()?.menus.get(params.id)?.place;
  if (!place) return <NotInCatalog />;
  return (
    <RatingForm
      placeName={place.name}
      rating={place.type === 'grocery' ? { fulfillmentMethod: 'grocery' } : {}}
      send={(api, body) => api('POST /places/:id/ratings', { params, body })}
      onDone={() => {
        toast('Thanks! Your rating is posted.');
        navigation.popTo('Place', params, { merge: true });
      }}
    />
  );
}

async function deleteRating(api: Api, id: string): Promise<void> {
  await api('DELETE /me/ratings/:id', { params: { id } }).catch((error: unknown) => {
    // It is gone already if an earlier try got through and its reply did not.
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
}

export function EditRatingScreen({
  route: { params },
  navigation,
}: ScreenProps<'EditRating'>): ReactNode {
  return (
    <LoadedFresh query={useRead('GET /me/ratings/:id', { params })}>
      {(rating) => (
        <RatingForm
          placeName={rating.placeName}
          rating={rating}
          send={(api, body) => api('PUT /me/ratings/:id', { params, body })}
          onDone={() => navigation.goBack()}
        >
          {(leave) => (
            <ConfirmButton
              icon="remove"
              label="Delete rating"
              question="Delete this rating?"
              consequence="It will leave the list and the averages."
              action="Delete"
              send={(api) => deleteRating(api, rating.id)}
              onDone={leave}
            />
          )}
        </RatingForm>
      )}
    </LoadedFresh>
  );
}
