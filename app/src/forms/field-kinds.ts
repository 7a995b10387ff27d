import { PLACE_TYPE_LABELS, PLACE_TYPES, type PlaceType } from '@pizza/core/places/place';
import { CATEGORIES, CATEGORY_LABELS, type Category } from '@pizza/core/prices/price-entry';
import type { InputProps } from '../ui/field';

// The props that each kind of field has in every form.

export const AS_DECIMAL = { inputMode: 'decimal' } satisfies InputProps;

export const AS_DOLLARS = { ...AS_DECIMAL, placeholder: '$0.00' } satisfies InputProps;

export const AS_LINK = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const AS_CATEGORY = {
  label: 'Category',
  options: CATEGORIES,
  nameOf: (category: Category): string => CATEGORY_LABELS[category],
};

export const AS_PLACE_TYPE = {
  label: 'Type',
  options: PLACE_TYPES,
  nameOf: (type: PlaceType): string => PLACE_TYPE_LABELS[type],
};
