import { anyWord, NUMBER_START, part } from './patterns';

/** Above this, "6 slices" tells how a whole pizza is cut. */
const LARGEST_ORDER = 3;
/** A smaller measurement on a slice is likely the slice's own. */
const SMALLEST_SLICED_AREA = 50;

const SLICE = anyWord('slices?');
const NOT_A_FLAVOR = part`(?:top(?:ping)?s?|items?|in|inch(?:es)?|cm|oz|for|or)\b`;
const FLAVOR = part`(?:(?!${NOT_A_FLAVOR})[a-z]{1,12} |\d[ -]?toppings? ){1,3}`;
// Only the plural may follow a flavor: "3 Cheese Slice" is one slice.
const SLICE_COUNT = new RegExp(
  part`${NUMBER_START}(?<![/x])(\d\d?)\)?(?:[ -]?slices?| ${FLAVOR}slices)\b`,
);
const PLAINLY_BY_SLICE =
  /\b(?:by the|per|single|pizza) slice|\bslices? (?:of|and|with|&|\+)|\bslices?(?:$|,| \()/;

/** Whether an item outside the slice category is a slice all the same. Null if it may be. */
export function isSoldBySlice(text: string): boolean | null {
  if (!SLICE.test(text)) return false;
  const count = statedSlices(text);
  if (count === undefined) return PLAINLY_BY_SLICE.test(text) ? true : null;
  return count <= LARGEST_ORDER || text.includes('slices of');
}

/** How many slices the price buys, or null if the number may be the whole pizza's. */
export function sliceCount(text: string, slicesPerPizza: number | null): number | null {
  const count = statedSlices(text) ?? 1;
  if (count <= LARGEST_ORDER || text.includes('slices of')) return count;
  if (count === slicesPerPizza) return 1;
  return slicesPerPizza !== null && count <= slicesPerPizza / 2 ? count : null;
}

export function sliceArea(pizzaArea: number, slicesPerPizza: number | null): number | null {
  return slicesPerPizza && pizzaArea >= SMALLEST_SLICED_AREA ? pizzaArea / slicesPerPizza : null;
}

function statedSlices(text: string): number | undefined {
  const match = SLICE_COUNT.exec(text);
  return match ? Number(match[1]) : undefined;
}
