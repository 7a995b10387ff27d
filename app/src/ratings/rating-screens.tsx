import { ApiError } from '@pizza/core/api/api-error';
import { useState, type ReactNode } from 'react';
import { useCatalog } from '../catalog/catalog-provider';
import { NotInCatalog } from '../navigation/not-found-screen';
import type { ScreenProps } from '../navigation/routes';
import { LoadedFresh } from '../runtime/loaded';
import { useRead } from '../runtime/use-read';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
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

function DeleteRating({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactNode {
  const [isConfirming, setConfirming] = useState(false);
  const deletion = useWrite({
    send: (api) =>
      api('DELETE /me/ratings/:id', { params: { id } }).catch((error: unknown) => {
        // It is gone already if an earlier try got through and its reply did not.
        if (!(error instanceof ApiError && error.status === 404)) throw error;
      }),
    onDone: onDeleted,
  });
  return (
    <>
      <Button
        variant="quiet"
        icon="remove"
        label="Delete rating"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this rating?"
          message="It will leave the list and the averages."
          action="Delete"
          isBusy={deletion.isBusy}
          failure={deletion.failure}
          onConfirm={deletion.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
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
          {(leave) => <DeleteRating id={rating.id} onDeleted={leave} />}
        </RatingForm>
      )}
    </LoadedFresh>
  );
}
