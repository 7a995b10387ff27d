import type { ImportOptions } from '@pizza/core/api/imports';
import { countyDay } from '@pizza/core/county/time';
import type { SheetKind } from '@pizza/core/imports/columns';
import { KNOWN_CHAINS } from '@pizza/core/places/chains';
import { PLACE_TYPE_LABELS } from '@pizza/core/places/place';
import { CATEGORY_LABELS, SOURCE_LABELS } from '@pizza/core/prices/price-entry';
import { matchesSearch } from '@pizza/core/search';
import { dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../runtime/clock';
import { useRuntime } from '../../runtime/runtime';
import { useRead } from '../../runtime/use-read';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Field, SearchField } from '../../ui/field';
import { Row, RuledPanel, Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';

type Defaults = ImportOptions['defaults'];
type Seller = Pick<Defaults, 'place' | 'address' | 'chain'>;

interface Props {
  kind: SheetKind;
  defaults: Defaults;
  onChange: (defaults: Defaults) => void;
}

const describeSeller = ({ place, address, chain }: Seller): { title: string; detail?: string } =>
  place
    ? { title: place, detail: address }
    : { title: `Every ${chain}`, detail: 'The whole chain' };

function SellerPicker({ kind, defaults, onChange }: Props): ReactNode {
  const places = useRead('GET /curator/places').data ?? [];
  const [search, setSearch] = useState('');
  const { place, address, chain, ...others } = defaults;
  if (place || chain) {
    return (
      <RuledPanel>
        <ListRow
          {...describeSeller({ place, address, chain })}
          end={<Button variant="quiet" label="Change" onPress={() => onChange(others)} />}
        />
      </RuledPanel>
    );
  }

  const chains = new Set([
    ...places.flatMap(({ chainName }) => chainName ?? []),
    ...(kind === 'places' ? KNOWN_CHAINS.map(({ name }) => name) : []),
  ]);
  const sellers: Seller[] = [
    ...[...chains].map((name) => ({ chain: name })),
    ...(kind === 'prices'
      ? places.map((each) => ({ place: each.name, address: each.address }))
      : []),
  ];
  const textOf = (seller: Seller): string => dotted(seller.chain, seller.place, seller.address);
  return (
    <>
      <SearchField
        label={kind === 'prices' ? 'Find a place or chain' : 'Find a chain'}
        value={search}
        onChangeText={setSearch}
      />
      <ShowMore
        items={search ? sellers.filter((seller) => matchesSearch(textOf(seller), search)) : []}
        first={5}
      >
        {(seller) => (
          <ListRow
            key={textOf(seller)}
            {...describeSeller(seller)}
            onPress={() => onChange({ ...others, ...seller })}
          />
        )}
      </ShowMore>
    </>
  );
}

/** Values that hold for every row that has none of its own. */
export function SheetDefaults(props: Props): ReactNode {
  const { kind, defaults, onChange } = props;
  const { DatePicker } = useRuntime().platform;
  const today = countyDay(useNow());
  const set = (column: keyof Defaults, value: string): void =>
    onChange({ ...defaults, [column]: value });

  const chip = (column: keyof Defaults, value: string, label: string): ReactNode => (
    <Chip
      key={value}
      label={label}
      isOn={defaults[column] === value}
      onPress={() => set(column, defaults[column] === value ? '' : value)}
    />
  );
  const choice = (
    column: keyof Defaults,
    label: string,
    labels: Record<string, string>,
  ): ReactNode => (
    <Field label={label}>
      <ChipGroup label={label}>
        {Object.entries(labels).map(([value, name]) => chip(column, value, name))}
      </ChipGroup>
    </Field>
  );

  return (
    <Section title="For the whole sheet">
      <Text variant="small" tone="muted">
        Used wherever a row does not say.
      </Text>
      <SellerPicker {...props} />
      {kind === 'places' ? (
        choice('type', 'Type', PLACE_TYPE_LABELS)
      ) : (
        <>
          {choice('category', 'Category', CATEGORY_LABELS)}
          {choice('source', 'Source', SOURCE_LABELS)}
          <Field label="Date">
            <Row>
              {chip('refreshed', today, 'Today')}
              <Stack fill>
                <DatePicker
                  label="Date"
                  value={defaults.refreshed ?? ''}
                  latest={today}
                  onChange={(day) => set('refreshed', day)}
                />
              </Stack>
            </Row>
          </Field>
        </>
      )}
    </Section>
  );
}
