import type { PriceFields } from '../../prices/price-schema';
import { isWithin, type Range } from './amounts';
import { roundArea, statedArea } from './area';
import { isPricedEach, packCount, pizzaCount } from './counts';
import { withoutSides } from './sides';
import { namedSize, withInchMarks, withUsualNames, type SizeName } from './size-names';
import { isSoldBySlice, sliceArea, sliceCount } from './slices';
import { statedWeight, type StatedWeight } from './weight';

/** An item whose name and size label are `plainText`. */
export interface Offer extends Pick<PriceFields, 'category' | 'deal' | 'slicesPerPizza'> {
  name: string;
  label: string;
}

export type Totals = Pick<PriceFields, 'areaSqIn' | 'weightOz'>;

// The bounds of priceFieldsSchema, repeated because importing it would load zod.
const TOTAL_AREA: Range = { min: 1, max: 20_000 };
const TOTAL_WEIGHT: Range = { min: 0.1, max: 2_000 };

export function totalsOf(offer: Offer, sizeNames: readonly SizeName[]): Totals {
  const pizzas = { ...offer, name: pizzaText(offer.name), label: pizzaText(offer.label) };
  const weight = fromLabelOrName(offer, statedWeight);
  const perPack = agreedCount(packCount(wholeText(pizzas)), weight?.count ?? 1);
  return {
    areaSqIn: bounded(totalArea(pizzas, perPack, sizeNames), TOTAL_AREA, 1),
    weightOz: weight ? bounded(totalWeight(pizzas, perPack, weight), TOTAL_WEIGHT, 2) : null,
  };
}

/** A label that is unclear (null) still wins: only a silent one (undefined) leaves it to the name. */
function fromLabelOrName<T>(offer: Offer, read: (text: string) => T | undefined): T | undefined {
  const onLabel = read(offer.label);
  return onLabel === undefined ? read(offer.name) : onLabel;
}

function totalArea(
  offer: Offer,
  perPack: number | null,
  sizeNames: readonly SizeName[],
): number | null {
  const stated = fromLabelOrName(offer, (text) => statedArea(text, wholeText(offer)));
  if (stated !== undefined) return areaBought(offer, perPack, stated);

  const named = fromLabelOrName(offer, (text) => namedSize(text, sizeNames));
  if (!named) return null;
  const measured = withDiameter(offer, named);
  return areaBought(measured, perPack, roundArea(named.diameterIn, wholeText(measured)));
}

/** As a measurement, a seller's own name is counted like any size: "2 Family" is `2 18"`. */
function withDiameter(offer: Offer, { name, diameterIn }: SizeName): Offer {
  const measure = (text: string): string => text.replace(name, `${diameterIn}"`);
  return { ...offer, name: measure(offer.name), label: measure(offer.label) };
}

function areaBought(offer: Offer, perPack: number | null, pizzaArea: number | null): number | null {
  const bySlice = isSlice(offer);
  if (pizzaArea === null || bySlice === null) return null;
  const pieceArea = bySlice ? sliceArea(pizzaArea, offer.slicesPerPizza) : pizzaArea;
  return times(pieceArea, agreedCount(unitsBought(offer, bySlice), perPack));
}

function totalWeight(offer: Offer, perPack: number | null, weight: StatedWeight): number | null {
  const { ounces, count, isEach } = weight;
  const { bundleQuantity = 1 } = offer.deal;
  if (count > 1) return times(ounces, agreedCount(count, bundleQuantity));
  const units = unitsBought(offer, isSlice(offer) === true);
  if (isEach) return times(ounces, agreedCount(units, perPack));
  // A box states its net weight, but a menu's "2 pizzas, 16 oz" may mean each or both.
  const isNet = offer.category === 'frozen' && units !== null;
  return isNet || units === bundleQuantity ? ounces * bundleQuantity : null;
}

function unitsBought(offer: Offer, bySlice: boolean): number | null {
  const { name, label, deal, slicesPerPizza } = offer;
  const counted = bySlice
    ? agreedCount(sliceCount(label, slicesPerPizza), sliceCount(name, slicesPerPizza))
    : pizzasCounted(offer);
  if (deal.bundleQuantity) return agreedCount(deal.bundleQuantity, counted ?? 1);
  return deal.minQuantity || isPricedEach(wholeText(offer)) ? 1 : counted;
}

function pizzasCounted({ name, label, category }: Offer): number | null {
  const onLabel = pizzaCount(label);
  // Menus number their dishes, and freezers do not.
  const mayBeNumbered = onLabel === 1 && category !== 'frozen';
  return agreedCount(onLabel, pizzaCount(name, { mayBeNumbered }));
}

function isSlice({ category, name, label }: Offer): boolean | null {
  if (category === 'slice') return true;
  const signs = [isSoldBySlice(label), isSoldBySlice(name)];
  return signs.includes(true) || (signs.includes(null) ? null : false);
}

/** Two counts of the same pizzas are never multiplied. One is what a silent text counts. */
function agreedCount(a: number | null, b: number | null): number | null {
  if (a === 1) return b;
  return b === 1 || a === b ? a : null;
}

function pizzaText(text: string): string {
  return withInchMarks(withUsualNames(withoutSides(text)));
}

function wholeText({ label, name }: Offer): string {
  return `${label}; ${name}`;
}

function times(a: number | null, b: number | null): number | null {
  return a === null || b === null ? null : a * b;
}

function bounded(total: number | null, bounds: Range, decimals: number): number | null {
  if (total === null || !isWithin(total, bounds)) return null;
  return Math.round(total * 10 ** decimals) / 10 ** decimals;
}
