import type { Menu } from '@pizza/core/catalog/catalog';
import { PRICES_MAY_CHANGE, type PriceEntry } from '@pizza/core/prices/price-entry';
import { cheapestFirst } from '@pizza/core/prices/sort-keys';
import { matchesSearch } from '@pizza/core/search';
import { useState, type ReactNode } from 'react';
import { useOpenAsScout } from '../account/use-member';
import { useStack } from '../navigation/use-stack';
import { PriceRow } from '../prices/price-row';
import { useNow } from '../runtime/clock';
import { Button } from '../ui/button';
import { SearchField } from '../ui/field';
import { RuledPanel, Section } from '../ui/layout';
import { ShowMore } from '../ui/show-more';
import { Text } from '../ui/text';
import { WebLinkButton } from './link-buttons';

const FIRST_SHOWN = 6;
const IN_FIRST_VIEW = 3;
const LONG_MENU = 15;

function MenuRow({ entry }: { entry: PriceEntry }): ReactNode {
  const stack = useStack();
  return (
    <PriceRow entry={entry} onPress={() => stack.navigate('Price', { id: String(entry.id) })} />
  );
}

/** The price that was tapped to get here, which could otherwise be far down a long menu. */
export function PickedPrice({ menu, id }: { menu: Menu; id: string | undefined }): ReactNode {
  const entry = menu.prices.find((each) => String(each.id) === id);
  const upToIt = menu.prices.filter(({ priceCents }) => entry && priceCents <= entry.priceCents);
  if (!entry || upToIt.length <= IN_FIRST_VIEW) return null;
  return (
    <Section title="Your pick">
      <RuledPanel>
        <MenuRow entry={entry} />
      </RuledPanel>
    </Section>
  );
}

export function PlacePrices({ menu: { place, prices } }: { menu: Menu }): ReactNode {
  const now = useNow();
  const openAsScout = useOpenAsScout();
  const [search, setSearch] = useState('');
  const shown = cheapestFirst(prices, now).filter(
    ({ item, size }) => !search || matchesSearch(`${item.name} ${size.label}`, search),
  );

  return (
    <Section
      title="Prices"
      action={<WebLinkButton variant="quiet" label="Menu" url={place.menuSourceUrl} />}
    >
      {prices.length > LONG_MENU && (
        <SearchField
          label={`Search ${prices.length} prices`}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <ShowMore items={shown} first={FIRST_SHOWN}>
        {(entry) => <MenuRow key={entry.id} entry={entry} />}
      </ShowMore>
      <Text variant="small" tone="muted">
        {shown.length > 0
          ? PRICES_MAY_CHANGE
          : search
            ? 'Nothing here matches that.'
            : 'No prices yet for this place.'}
      </Text>
      <Button
        icon="add"
        label="Suggest a missing item"
        onPress={() => openAsScout('SuggestItem', place.id)}
      />
    </Section>
  );
}
