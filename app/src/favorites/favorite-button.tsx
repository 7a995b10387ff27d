import { toggled } from '@pizza/core/collections';
import type { ReactNode } from 'react';
import { usePreference } from '../runtime/runtime';
import { IconButton } from '../ui/button';

/** Stars a place, whose id is a string, or a price, whose id is a number. */
export function FavoriteButton({ id, name }: { id: string | number; name: string }): ReactNode {
  const [favorites, setFavorites] = usePreference('favorites');
  const { placeIds, priceIds } = favorites;
  const isOn = [...placeIds, ...priceIds].includes(id);
  const change =
    typeof id === 'string'
      ? { placeIds: toggled(placeIds, id) }
      : { priceIds: toggled(priceIds, id) };
  return (
    <IconButton
      role="checkbox"
      aria-checked={isOn}
      label={`Favorite ${name}`}
      icon="star"
      size={26}
      tone={isOn ? 'tomato' : 'muted'}
      isFilled={isOn}
      onPress={() => setFavorites({ ...favorites, ...change })}
    />
  );
}
