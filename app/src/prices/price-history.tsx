import { formatDay } from '@pizza/core/county/time';
import { formatCents } from '@pizza/core/money';
import { movesOf, RECENT_DAYS, recentLow, type Observation } from '@pizza/core/prices/history';
import { SOURCE_LABELS } from '@pizza/core/prices/price-entry';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { Figure } from '../ui/figure';
import { Columns, Panel } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { ShowMore } from '../ui/show-more';
import { Text } from '../ui/text';
import { textRoom, type Tone } from '../ui/theme';
import { HistoryChart } from './history-chart';

const formatChange = (cents: number): string => `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
const toneOfChange = (cents: number): Tone => (cents < 0 ? 'basil' : 'tomato');

export function PriceHistory({ history }: { history: Observation[] }): ReactNode {
  const low = recentLow(history);
  if (!low || history.length < 2) {
    return (
      <Text tone="muted">
        A chart appears once this price has been checked on two different days.
      </Text>
    );
  }
  const moves = movesOf(history).reverse();
  const [{ changeCents, day }] = moves;
  return (
    <>
      <Panel gap="lg">
        <Columns least={textRoom(130)}>
          <Figure
            value={formatCents(low.priceCents)}
            label={`Recent low (${RECENT_DAYS} days), ${formatDay(low.day)}`}
          />
          {changeCents === 0 ? (
            <Figure value="No change" label={`Since ${formatDay(day)}`} />
          ) : (
            <Figure
              value={formatChange(changeCents)}
              tone={toneOfChange(changeCents)}
              label={`Last move, ${formatDay(day)}`}
            />
          )}
        </Columns>
        <HistoryChart history={history} />
      </Panel>
      <ShowMore items={moves} first={5}>
        {(move) => (
          <ListRow
            key={move.day}
            title={formatCents(move.priceCents)}
            detail={dotted(formatDay(move.day), SOURCE_LABELS[move.sourceType], move.sourceNote)}
            end={
              move.changeCents !== 0 && (
                <Text variant="label" tone={toneOfChange(move.changeCents)}>
                  {formatChange(move.changeCents)}
                </Text>
              )
            }
          />
        )}
      </ShowMore>
    </>
  );
}
