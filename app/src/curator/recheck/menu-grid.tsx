import type { Recheck, Workspace } from '@pizza/core/api/curation';
import { countyDay } from '@pizza/core/county/time';
import { hasEnded } from '@pizza/core/prices/deal';
import { counted, dotted } from '@pizza/core/words';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { LeaveGuard } from '../../forms/form-screen';
import { useStack } from '../../navigation/use-stack';
import { useNow } from '../../runtime/clock';
import { useRuntime } from '../../runtime/runtime';
import { useWrite } from '../../runtime/use-write';
import { Button } from '../../ui/button';
import { Row, Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Failure, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { BranchPicker } from '../branch-picker';
import { OpenCheckCard } from '../checks-screen';
import { GridLine } from './grid-line';
import { MenuHeading } from './menu-heading';
import { useMenuEdits } from './use-menu-edits';

function useShortcut(key: string, action: () => void): void {
  const { onShortcut } = useRuntime().platform;
  const isFocused = useIsFocused();
  const act = useLatestCallback(action);
  useEffect(
    () => (isFocused ? onShortcut?.(key, act) : undefined),
    [isFocused, onShortcut, key, act],
  );
}

interface Props {
  workspace: Workspace;
  /** In the queue: where this place stands in it, and how to move on. */
  queue?: { note: string; onNext: () => void };
}

/** A place's prices as an editable grid. Saving it vouches for every line as of now. */
export function MenuGrid({ workspace, queue }: Props): ReactNode {
  const { place, checks, branches } = workspace;
  const stack = useStack();
  const toast = useToast();
  const isWide = useIsWide();
  const today = countyDay(useNow());
  const onSale = workspace.prices.filter(
    ({ isRetired, deal }) => !isRetired && !hasEnded(deal, today),
  );
  const past = workspace.prices.filter((price) => !onSale.includes(price));
  const { edits, edit, clear, findings, changeCount } = useMenuEdits(onSale);
  // The revision stays as it was on opening, so that a later edit at a branch is never overwritten.
  const [reach, setReach] = useState<Omit<Recheck, 'prices'>>({
    branchIds: [],
    chainRevision: workspace.chainRevision,
  });

  const recheck = useWrite({
    send: (api, prices: Recheck['prices']) =>
      api('PUT /curator/places/:id/recheck', {
        params: { id: place.id },
        body: { ...reach, prices },
      }),
    onDone() {
      clear();
      toast(`${place.name} is up to date.`);
      queue?.onNext();
    },
  });
  const save = useLatestCallback(() => findings && recheck.run(findings));
  useShortcut('u', () => changeCount === 0 && save());
  useShortcut('s', () => changeCount === 0 && queue?.onNext());

  function startOver(): void {
    clear();
    recheck.reset();
    setReach({ ...reach, chainRevision: workspace.chainRevision });
  }

  const footer = (
    <>
      <Failure message={recheck.failure} />
      <Row wrap>
        <Stack fill>
          <Button
            variant="primary"
            icon="check"
            label={changeCount === 0 ? 'All unchanged' : `Save ${counted(changeCount, 'change')}`}
            disabled={!findings}
            isBusy={recheck.isBusy}
            onPress={save}
          />
        </Stack>
        {changeCount > 0 ? (
          <Button label="Start over" onPress={startOver} />
        ) : (
          queue && <Button label="Skip" onPress={queue.onNext} />
        )}
      </Row>
      {isWide && (
        <Text variant="caption" tone="muted">
          {dotted('Keys: U for all unchanged', queue && 'S to skip', 'Enter in a price to save')}
        </Text>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {queue && <Notice icon="checklist">{queue.note}</Notice>}
      <MenuHeading place={place} />
      {checks.length > 0 && (
        <Section title="Scouts say">
          <ShowMore items={checks} first={5}>
            {(check) => <OpenCheckCard key={check.id} check={check} />}
          </ShowMore>
        </Section>
      )}
      <BranchPicker
        branches={branches}
        hint="Changes go to each branch that sells the item. An unchanged price refreshes the branches that charge the same."
        chosen={reach.branchIds}
        onChange={(branchIds) => setReach({ ...reach, branchIds })}
      />
      {onSale.length === 0 && (
        <Text tone="muted">No prices yet. Add one, or paste its menu under Spreadsheets.</Text>
      )}
      <ShowMore items={onSale} first={200}>
        {(price) => (
          <GridLine
            key={price.id}
            placeId={place.id}
            price={price}
            edit={edits[price.id]}
            onEdit={edit}
            onSubmit={save}
          />
        )}
      </ShowMore>
      {past.length > 0 && (
        <Section title="Retired or ended">
          <ShowMore items={past} first={3}>
            {({ id, itemName, sizeLabel }) => (
              <ListRow
                key={id}
                title={itemName}
                detail={sizeLabel}
                onPress={() => stack.navigate('EditPrice', { id: place.id, price: String(id) })}
              />
            )}
          </ShowMore>
        </Section>
      )}
      <LeaveGuard isDirty={changeCount > 0} />
    </Screen>
  );
}
