import { formatDay } from '@pizza/core/county/time';
import { formatCents } from '@pizza/core/money';
import { movesOf, type Observation } from '@pizza/core/prices/history';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';

const HEIGHT = 140;
const INSET = 8;

/** A stepped line, since a price holds until it is seen to change. Needs two observations or more. */
export function HistoryChart({ history }: { history: Observation[] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [first, last] = [history[0], history[history.length - 1]];
  const amounts = history.map(({ priceCents }) => priceCents);
  const [low, high] = [Math.min(...amounts), Math.max(...amounts)];

  const share = (value: number, from: number, to: number): number =>
    to === from ? 0.5 : (value - from) / (to - from);
  const x = (day: string): number =>
    INSET +
    share(Date.parse(day), Date.parse(first.day), Date.parse(last.day)) * (width - 2 * INSET);
  const y = (cents: number): number => INSET + share(cents, high, low) * (HEIGHT - 2 * INSET);
  const steps = movesOf(history).map(({ day, priceCents }) => `H${x(day)}V${y(priceCents)}`);
  const line = `M${x(first.day)},${y(first.priceCents)}${steps.join('')}H${x(last.day)}`;
  const levels = low === high ? [high] : [high, low];

  return (
    <Row
      accessible
      role="img"
      aria-label={`Chart of the price from ${formatDay(first.day)} to ${formatDay(last.day)}, between ${formatCents(low)} and ${formatCents(high)}`}
      style={styles.chart}
    >
      <View style={[styles.levels, low === high && styles.oneLevel]}>
        {levels.map((cents) => (
          <Text key={cents} variant="caption" tone="muted">
            {formatCents(cents)}
          </Text>
        ))}
      </View>
      <Stack fill gap="xs" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          <Path d={`${line}V${HEIGHT}H${x(first.day)}Z`} fill={colors.tomatoWash} />
          {levels.map((cents) => (
            <Line
              key={cents}
              x1={0}
              x2={width}
              y1={y(cents)}
              y2={y(cents)}
              stroke={colors.outline}
              strokeDasharray="2 5"
            />
          ))}
          <Path
            d={line}
            fill="none"
            stroke={colors.tomato}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={x(last.day)} cy={y(last.priceCents)} r={5} fill={colors.tomato} />
        </Svg>
        <Row style={styles.days}>
          {[first, last].map(({ day }) => (
            <Text key={day} variant="caption" tone="muted">
              {formatDay(day)}
            </Text>
          ))}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  levels: { height: HEIGHT, justifyContent: 'space-between' },
  oneLevel: { justifyContent: 'center' },
  days: { justifyContent: 'space-between' },
});
