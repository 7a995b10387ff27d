import type { PlaceSummary } from '@pizza/core/api/curation';
import { PLACE_TYPE_LABELS } from '@pizza/core/places/place';
import { timeAgo } from '@pizza/core/prices/freshness';
import { matchesSearch } from '@pizza/core/search';
import { counted, dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/params';
import { shortAddress } from '../../places/place-row';
import { useNow } from '../../runtime/clock';
import { Loaded } from '../../runtime/loaded';
import { useRead } from '../../runtime/use-read';
import { useRefreshControl } from '../../runtime/use-refresh-control';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Table, type TableColumn } from '../table';

export function describeStanding(
  { active, disputes, checkedAt }: PlaceSummary,
  now: number,
): string {
  if (!active) return 'Deactivated';
  return dotted(
    disputes > 0 && counted(disputes, 'dispute'),
    checkedAt ? `Checked ${timeAgo(Date.parse(checkedAt), now)}` : 'Never fully checked',
  );
}

export function PlacesScreen({ navigation }: ScreenProps<'Places'>): ReactNode {
  const now = useNow();
  const places = useRead('GET /curator/places');
  const [search, setSearch] = useState('');
  const matches = (places.data ?? []).filter(({ name, chainName, address }) =>
    matchesSearch(dotted(name, chainName, address), search),
  );
  const open = ({ id }: PlaceSummary): void => navigation.navigate('Menu', { id });

  const columns: TableColumn<PlaceSummary>[] = [
    { title: 'Name', flex: 3, textOf: ({ name }) => name },
    { title: 'Address', flex: 4, textOf: ({ address }) => shortAddress(address) },
    { title: 'Type', flex: 1, textOf: ({ type }) => PLACE_TYPE_LABELS[type] },
    { title: 'Prices', flex: 1, textOf: ({ prices }) => counted(prices, 'price') },
    {
      title: 'Standing, most in need first',
      flex: 3,
      textOf: (place) => describeStanding(place, now),
    },
  ];

  return (
    <Screen width="desk" refreshControl={useRefreshControl()}>
      <Row>
        <Stack fill>
          <SearchField
            label="Search places"
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={() => matches.length > 0 && open(matches[0])}
          />
        </Stack>
        <Button
          icon="add"
          label="Add"
          aria-label="Add a place"
          onPress={() => navigation.navigate('NewPlace')}
        />
      </Row>
      <Loaded query={places}>
        {() =>
          matches.length > 0 ? (
            <Table columns={columns} items={matches} keyOf={({ id }) => id} onPress={open} />
          ) : (
            <EmptyState
              icon="store"
              title="No places found"
              advice="Add one here, or bring in the whole county at once."
            >
              <Button
                label="Import or find places"
                onPress={() => navigation.navigate('Imports')}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
