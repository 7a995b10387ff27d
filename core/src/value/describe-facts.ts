import { dotted } from '../words';
import type { ItemFacts } from './item-facts';

/** What was understood of an item, for a curator to check: "154 in² · 30 oz". */
export function describeFacts({ areaSqIn, weightOz, isMeal }: Omit<ItemFacts, 'kinds'>): string {
  const size = dotted(
    areaSqIn !== null && `${Math.round(areaSqIn)} in²`,
    weightOz !== null && `${weightOz} oz`,
  );
  return dotted(size || 'Size unknown', !isMeal && 'Not a meal');
}
