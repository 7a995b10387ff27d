import type { PlaceSummary } from '@pizza/core/api/curation';
import { DAY_MS } from '@pizza/core/county/time';
import { counted, dotted } from '@pizza/core/words';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/params';
import { useNow } from '../../runtime/clock';
import { LoadedFresh, NotLoaded } from '../../runtime/loaded';
import { useRead } from '../../runtime/use-read';
import { Button } from '../../ui/button';
import { MenuChip } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { describeStanding } from '../places/places-screen';
import { MenuGrid } from './menu-grid';

function PlaceMenu({
  id,
  queue,
}: { id: string } & Pick<ComponentProps<typeof MenuGrid>, 'queue'>): ReactNode {
  return (
    <LoadedFresh query={useRead('GET /curator/places/:id', { params: { id } })}>
      {(workspace) => <MenuGrid workspace={workspace} queue={queue} />}
    </LoadedFresh>
  );
}

export function MenuScreen({ route }: ScreenProps<'Menu'>): ReactNode {
  return <PlaceMenu id={route.params.id} />;
}

function isDue({ active, disputes, checkedAt }: PlaceSummary, now: number): boolean {
  return active && (disputes > 0 || !checkedAt || Date.parse(checkedAt) < now - DAY_MS);
}

const SCOPES = ['All places', 'With prices', 'Without prices'] as const;
type Scope = (typeof SCOPES)[number];

const isIn = (scope: Scope, { prices }: PlaceSummary): boolean =>
  scope === 'All places' || (scope === 'With prices') === prices > 0;

/** One place after another. The queue is read again for each, since one recheck can cover a chain. */
export function RecheckScreen({ navigation }: ScreenProps<'Recheck'>): ReactNode {
  const now = useNow();
  const places = useRead('GET /curator/places');
  const [scope, setScope] = useState<Scope>('All places');
  const [passed, setPassed] = useState<string[]>([]);
  // Held, so that a change in the queue never swaps the place under the curator's hands.
  const [current, setCurrent] = useState<PlaceSummary | null>(null);

  const isSettled = places.isFetchedAfterMount && places.isSuccess && !places.isFetching;
  const due =
    places.data?.filter(
      (place) => isDue(place, now) && isIn(scope, place) && !passed.includes(place.id),
    ) ?? [];
  if (!current && isSettled && due.length > 0) setCurrent(due[0]);

  async function moveOn({ id }: PlaceSummary): Promise<void> {
    setPassed([...passed, id]);
    await places.refetch();
    setCurrent(null);
  }

  const chooser = (
    <MenuChip
      label="Recheck"
      options={SCOPES}
      nameOf={String}
      value={scope}
      onChange={(chosen) => {
        setScope(chosen);
        setCurrent(null);
      }}
    />
  );

  if (current && !passed.includes(current.id)) {
    const note = dotted(`${counted(due.length, 'place')} to go`, describeStanding(current, now));
    return (
      <PlaceMenu
        key={current.id}
        id={current.id}
        queue={{ note, chooser, onNext: () => void moveOn(current) }}
      />
    );
  }
  if (current || !isSettled) return <NotLoaded query={places} />;
  return (
    <EmptyState
      icon="check"
      title="All caught up"
      advice="Each of these was checked in the last day, or skipped just now."
    >
      {chooser}
      <Button
        variant="primary"
        label="Back to the console"
        onPress={() => navigation.popTo('Console')}
      />
    </EmptyState>
  );
}
