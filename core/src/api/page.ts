import * as z from 'zod';
import { serialParam } from './params';

export const PAGE_SIZE = 20;

export const pageQuery = z.object({
  before: serialParam.optional().describe('The `next` of the page before.'),
});

/** One page of a list that runs from newest to oldest. `next` is null on the last page. */
export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(item), next: z.int().nullable() });
}
