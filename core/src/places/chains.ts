import { searchable } from '../search';
import chains from './chains.json';
import type { PlaceType } from './place';

export interface Chain {
  name: string;
  type: PlaceType;
  website: string;
}

export const KNOWN_CHAINS: readonly Chain[] = chains.map((chain) => ({
  ...chain,
  type: chain.type === 'grocery' ? 'grocery' : 'restaurant',
}));

// "Domino's Pizza" and "Giant Food" are the chains themselves, but "Giant Pizza" is not Giant.
const SUFFIXES: Record<PlaceType, string[]> = {
  restaurant: ['', ' pizza'],
  grocery: ['', ' food', ' supercenter', ' wholesale'],
};

/** The known chain that goes by this name, however it is spelt. */
export function knownChain(name: string): Chain | undefined {
  const plain = searchable(name);
  return KNOWN_CHAINS.find((chain) =>
    SUFFIXES[chain.type].some((suffix) => searchable(chain.name) + suffix === plain),
  );
}
