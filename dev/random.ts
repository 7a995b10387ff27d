import seedrandom from 'seedrandom';

export interface Random {
  /** From 0 up to, but not including, 1. */
  fraction: () => number;
  /** A whole number from `least` to `most`, both included. */
  between: (least: number, most: number) => number;
  chance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** The same seed always gives the same numbers. */
export function seeded(seed: string): Random {
  const fraction = seedrandom(seed);
  const between = (least: number, most: number): number =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    fraction,
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
