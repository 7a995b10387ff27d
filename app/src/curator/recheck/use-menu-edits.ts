import type { CuratedPrice, Recheck } from '@pizza/core/api/curation';
import { plainDollars, readDollars } from '@pizza/core/money';
import { priceCentsSchema } from '@pizza/core/prices/price-schema';
import { useCallback, useState } from 'react';
import { typed } from '../../forms/typed';

/** What a curator has done to one line of the grid, and the price that they did it to. */
export interface Edit {
  seenCents: number;
  text: string;
  isRetired: boolean;
}

export const typedCents = typed(readDollars, priceCentsSchema);

export const unedited = ({ priceCents }: CuratedPrice): Edit => ({
  seenCents: priceCents,
  text: plainDollars(priceCents),
  isRetired: false,
});

interface MenuEdits {
  edits: Partial<Record<number, Edit>>;
  edit: (price: CuratedPrice, change: Partial<Edit>) => void;
  clear: () => void;
  /** Every line as the server takes it, or null while one cannot be read. */
  findings: Recheck['prices'] | null;
  changeCount: number;
}

/** Holds only the lines that were touched, so that the rest follow the server. */
export function useMenuEdits(prices: CuratedPrice[]): MenuEdits {
  const [edits, setEdits] = useState<MenuEdits['edits']>({});
  const edit = useCallback<MenuEdits['edit']>(
    (price, change) =>
      setEdits((all) => ({
        ...all,
        [price.id]: { ...(all[price.id] ?? unedited(price)), ...change },
      })),
    [],
  );

  const findings: Recheck['prices'] = [];
  let changeCount = 0;
  for (const price of prices) {
    const { seenCents, text, isRetired } = edits[price.id] ?? unedited(price);
    const priceCents = isRetired || !edits[price.id] ? seenCents : typedCents.safeParse(text).data;
    if (isRetired || priceCents !== seenCents) changeCount++;
    if (priceCents) findings.push({ id: price.id, seenCents, priceCents, isRetired });
  }
  return {
    edits,
    edit,
    clear: () => setEdits({}),
    findings: findings.length === prices.length ? findings : null,
    changeCount,
  };
}
