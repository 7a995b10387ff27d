/** Something that can be ordered in any quantity from its minimum up, or not at all. */
export interface Choice {
  crumbs: number;
  cents: number;
  /** What is minimised: the price with its tax, in any whole unit. */
  cost: number;
  minQuantity: number;
}

export interface Line<Chosen> {
  choice: Chosen;
  quantity: number;
}

/**
 * Drops each choice that another beats on every count. Under a minimum order a dearer pizza may
 * reach it more closely, so then only choices of one price are compared.
 */
function worthTrying<Chosen extends Choice>(
  choices: readonly Chosen[],
  hasMinimum: boolean,
): Chosen[] {
  const kept: Chosen[] = [];
  for (const choice of [...choices].sort((a, b) => a.cost / a.crumbs - b.cost / b.crumbs)) {
    const isBeaten = kept.some(
      (other) =>
        other.cost <= choice.cost &&
        other.crumbs >= choice.crumbs &&
        other.minQuantity <= choice.minQuantity &&
        (!hasMinimum || other.cents === choice.cents),
    );
    if (!isBeaten) kept.push(choice);
  }
  return kept;
}

/** Branch and bound over choices sorted from best value to worst. */
function search<Chosen extends Choice>(
  choices: Chosen[],
  crumbsNeeded: number,
  minimumCents: number,
): Line<Chosen>[] {
  const leastCostPerCent = choices.reduce(
    (least, { cost, cents }) => Math.min(least, cost / cents),
    Infinity,
  );
  // Orders that have spent the same differ only in hunger left. Following only the least hungry
  // keeps menus of equal-value pizzas from taking exponential time.
  const leastHunger = choices.map(() => new Map<number, number>());
  const lines: Line<Chosen>[] = [];
  let best: Line<Chosen>[] = [];
  let bestCost = Infinity;

  function extend(from: number, hunger: number, shortfall: number, spent: number): void {
    if (hunger <= 0 && shortfall <= 0) {
      if (spent < bestCost) [best, bestCost] = [[...lines], spent];
      return;
    }
    const state = spent * (minimumCents + 1) + Math.max(shortfall, 0);
    for (let at = from; at < choices.length; at++) {
      const choice = choices[at];
      const { crumbs, cents, cost, minQuantity } = choice;
      const stillToSpend = Math.max((hunger * cost) / crumbs, shortfall * leastCostPerCent);
      if (spent + stillToSpend > bestCost - 0.5) return;
      if (spent + cost * minQuantity >= bestCost) continue;
      if ((leastHunger[at].get(state) ?? Infinity) <= hunger) return;
      leastHunger[at].set(state, hunger);

      const enough = Math.ceil(Math.max(minQuantity, hunger / crumbs, shortfall / cents));
      for (let quantity = enough; quantity >= minQuantity; quantity--) {
        lines.push({ choice, quantity });
        extend(
          at + 1,
          hunger - quantity * crumbs,
          shortfall - quantity * cents,
          spent + quantity * cost,
        );
        lines.pop();
      }
    }
  }

  extend(0, crumbsNeeded, minimumCents, 0);
  return best;
}

export function subtotalOf(lines: readonly Line<Choice>[]): number {
  return lines.reduce((cents, { choice, quantity }) => cents + choice.cents * quantity, 0);
}

/** The order of least cost that is enough pizza and reaches the minimum subtotal. It is exact. */
export function cheapestOrder<Chosen extends Choice>(
  choices: readonly Chosen[],
  crumbsNeeded: number,
  minimumCents: number,
): Line<Chosen>[] {
  // Most orders reach the minimum anyway, and the search without one is much smaller.
  const unbound = search(worthTrying(choices, false), crumbsNeeded, 0);
  if (subtotalOf(unbound) >= minimumCents) return unbound;
  return search(worthTrying(choices, true), crumbsNeeded, minimumCents);
}
