import { KINDS, type Kind } from '../value/kinds';
import { APPETITES, type Party, type PortionRule } from '../value/portions';

export const STYLES = ['either', 'hot', 'bake'] as const;
export const HANDOFFS = ['pickup', 'delivery'] as const;

export const MAX_PEOPLE = 200;
export const MAX_SLICES = 8;

/** What a resident asks of the planner. It is all that a shared link holds, with the area's name. */
export interface PlanRequest extends Party {
  style: (typeof STYLES)[number];
  handoff: (typeof HANDOFFS)[number];
  kind: Kind | null;
  radiusMiles: number | null;
}

export type PlanParams = Partial<Record<keyof PlanRequest | 'near', string>>;

function count(text: string | undefined, least: number, most: number): number | undefined {
  return /^\d+$/.test(text ?? '') ? Math.min(Math.max(Number(text), least), most) : undefined;
}

/** Reads a link's parameters. Whatever is missing or malformed takes its usual value. */
export function readPlanParams(
  params: PlanParams,
  usual: PortionRule & { radiusMiles: number | null },
): PlanRequest {
  const radius = count(params.radiusMiles, 1, 50) ?? usual.radiusMiles;
  return {
    adults: count(params.adults, 0, MAX_PEOPLE) ?? 2,
    children: count(params.children, 0, MAX_PEOPLE) ?? 0,
    appetite: APPETITES.find((each) => each === params.appetite) ?? 'regular',
    style: STYLES.find((each) => each === params.style) ?? 'either',
    handoff: HANDOFFS.find((each) => each === params.handoff) ?? 'pickup',
    kind: KINDS.find((each) => each === params.kind) ?? null,
    radiusMiles: params.radiusMiles === 'any' ? null : radius,
    adultSlices: count(params.adultSlices, 1, MAX_SLICES) ?? usual.adultSlices,
    childSlices: count(params.childSlices, 1, MAX_SLICES) ?? usual.childSlices,
  };
}

export function toPlanParams(request: Partial<PlanRequest>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(request).map(([name, value]) => [name, String(value ?? 'any')]),
  );
}
