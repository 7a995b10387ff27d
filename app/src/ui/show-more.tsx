import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { RuledPanel } from './layout';

const STEP = 50;

interface Props<Item> {
  items: readonly Item[];
  first: number;
  children: (item: Item) => ReactNode;
}

/** A panel with the first few of a long list, for lists that share a page with other things. */
export function ShowMore<Item>({ items, first, children }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(first);
  const more = Math.min(items.length - shown, STEP);
  if (items.length === 0) return null;
  return (
    <>
      <RuledPanel>{items.slice(0, shown).map(children)}</RuledPanel>
      {more > 0 && (
        <Button
          variant="quiet"
          icon="down"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
