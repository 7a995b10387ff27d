import * as z from 'zod';
import { placeIdSchema } from '../places/place-schema';

/** A row's number in a path or query, where it arrives as text. */
export const serialParam = z.coerce.number<number>().pipe(z.int32().positive());

export const placeParams = z.object({ id: placeIdSchema });
export const serialParams = z.object({ id: serialParam });
export const uuidParams = z.object({ id: z.uuid().toLowerCase() });
