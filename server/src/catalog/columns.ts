import { placeFieldsSchema } from '@pizza/core/places/place-schema';
import { priceFieldsSchema } from '@pizza/core/prices/price-schema';

// Taken from the schemas, so that a new field reaches every query that selects these.
export const PLACE_FIELDS = placeFieldsSchema.keyof().options;
export const PRICE_FIELDS = priceFieldsSchema.keyof().options;
