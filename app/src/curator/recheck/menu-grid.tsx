import type { Recheck, Workspace } from '@pizza/core/api/curation';
import { countyDay } from '@pizza/core/county/time';
import { hasEnded } from '@pizza/core/prices/deal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { LeaveGuard } from '../../forms/form-screen';
import { useStack } from '../../navigation/use-stack';
import { useNow } from '../../runtime/clock';
import { useRuntime } from '../../runtime/runtime';
import { useWrite } from '../../runtime/use-write';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { BranchPicker } from '../branch-picker';
import { OpenCheckCard } from '../checks-screen';
import { GridFooter } from './grid-footer';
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
  queue?: { note: string; chooser: ReactNode; onNext: () => void };
}

/** A place's prices as an editable grid. Saving it vouches for every line as of now. */
export function MenuGrid({ workspace, queue }: Props): ReactNode {
  const { place, checks, branches } = workspace;
  const stack = useStack();
  const toast = useToast();
  const today = countyDay(useNow());
  const onSale = workspace.prices.filter(
    ({ isRetired, deal }) => !isRetired && !hasEnded(deal, today),
  );
  const past = workspace.prices.filter((price) => !onSale.includes(price));
  const { edits, edit, clear, findings, changeCount } = useMenuEdits(onSale);
  const [branchIds, setBranchIds] = useState<string[]>([]);
  // It stands still once the curator starts to edit, so that a later edit at a branch is not overwritten.
  const [chainRevision, setChainRevision] = useState(workspace.chainRevision);
  if (changeCount === 0 && chainRevision !== workspace.chainRevision)
    setChainRevision(workspace.chainRevision);

  const recheck = useWrite({
    send: (api, prices: Recheck['prices']) =>
      api('PUT /curator/places/:id/recheck', {
        params: { id: place.id },
        body: { branchIds, chainRevision, prices },
      }),
    onDone() {
      clear();
      toast(`${place.name} is up to date.`);
      queue?.onNext();
    },
  });
  const save = useLatestCallback((what: 'all' | 'changes' = 'all') => {
    if (findings) recheck.run(what === 'all' ? findings : findings.filter(({ id }) => edits[id]));
  });
  useShortcut('u', () => changeCount === 0 && save());
  useShortcut('s', () => changeCount === 0 && queue?.onNext());

  const footer = (
    <GridFooter
      lineCount={onSale.length}
      changeCount={changeCount}
      isBusy={recheck.isBusy}
      failure={recheck.failure}
      onSave={findings && save}
      onSkip={queue?.onNext}
      onStartOver={() => {
        clear();
        recheck.reset();
      }}
    />
  );

  return (
    <Screen footer={footer}>
      {queue && (
        <Notice icon="checklist" action={changeCount === 0 && queue.chooser}>
          {queue.note}
        </Notice>
      )}
      <MenuHeading place={place} />
      {checks.length > 0 && (
        <Section title="Scouts say">
          <ShowMore items={checks} first={5}>
            {(check) => <OpenCheckCard key={check.id} check={check} />}
          </ShowMore>
          <Text variant="caption" tone="muted">
            Confirming a price below declines any dispute of it.
          </Text>
        </Section>
      )}
      <BranchPicker
        branches={branches}
        hint="Changes go to each branch that sells the item. An unchanged price refreshes the branches that charge the same."
        chosen={branchIds}
        onChange={setBranchIds}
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
