import type { ReplyOf } from '@pizza/core/api/contract';
import { FRESHNESS_LABELS } from '@pizza/core/prices/freshness';
import { counted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../navigation/params';
import { RouteRow } from '../navigation/route-row';
import { FRESHNESS_TONES } from '../prices/freshness-line';
import { Loaded } from '../runtime/loaded';
import { useRead } from '../runtime/use-read';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { Button } from '../ui/button';
import { Figure, ShareBar } from '../ui/figure';
import { Columns, Panel, RuledPanel, Section } from '../ui/layout';
import { Screen } from '../ui/screen';
import { Heading } from '../ui/text';
import { textRoom } from '../ui/theme';

function CountyFreshness({
  counts,
}: {
  counts: ReplyOf<'GET /curator/overview'>['freshness'];
}): ReactNode {
  const total = counts.fresh + counts.aging + counts.stale;
  const parts = (['fresh', 'aging', 'stale'] as const).map((freshness) => ({
    label: FRESHNESS_LABELS[freshness],
    tone: FRESHNESS_TONES[freshness],
    share: counts[freshness] / Math.max(total, 1),
  }));
  return (
    <>
      <Heading>{`${counted(total, 'price')} in the county`}</Heading>
      <ShareBar parts={parts} />
      <Columns least={textRoom(70)}>
        {parts.map(({ label, tone, share }) => (
          <Figure key={label} label={label} tone={tone} value={`${Math.round(share * 100)}%`} />
        ))}
      </Columns>
    </>
  );
}

const waiting = (count: number | undefined): string | undefined =>
  count === undefined ? undefined : `${count || 'None'} waiting`;

export function ConsoleScreen({ navigation }: ScreenProps<'Console'>): ReactNode {
  const overview = useRead('GET /curator/overview');
  return (
    <Screen refreshControl={useRefreshControl()}>
      <Panel>
        <Loaded query={overview}>
          {({ freshness }) => <CountyFreshness counts={freshness} />}
        </Loaded>
        <Button
          variant="primary"
          label="Start rechecking"
          onPress={() => navigation.navigate('Recheck')}
        />
      </Panel>
      <Columns least={320} gap="lg">
        <Section title="From scouts">
          <RuledPanel>
            <RouteRow to="Checks" icon="checklist" detail={waiting(overview.data?.openChecks)} />
            <RouteRow to="Reports" icon="report" detail={waiting(overview.data?.reportedRatings)} />
            <RouteRow to="ModerationLog" icon="log" detail="Undo a hiding or lift a suspension" />
          </RuledPanel>
        </Section>
        <Section title="The catalog">
          <RuledPanel>
            <RouteRow to="Places" icon="store" detail="Add and edit places and their prices" />
            <RouteRow to="Imports" icon="sheet" detail="Import, export, and find places" />
            <RouteRow to="TaxRates" icon="percent" detail="For prepared food and for groceries" />
          </RuledPanel>
        </Section>
      </Columns>
    </Screen>
  );
}
