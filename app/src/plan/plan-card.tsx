import { formatMiles } from '@pizza/core/county/distance';
import { formatCents } from '@pizza/core/money';
import type { Plan } from '@pizza/core/plan/plans';
import { describeDeal } from '@pizza/core/prices/deal';
import { CONFIRM_TOTAL, nameWithoutSize } from '@pizza/core/prices/price-entry';
import { isHot } from '@pizza/core/value/tax';
import { counted, dotted } from '@pizza/core/words';
import { memo, type ReactNode } from 'react';
import { useStack } from '../navigation/use-stack';
import { OrderButton } from '../places/link-buttons';
import { shortAddress } from '../places/place-row';
import { FreshnessLine } from '../prices/freshness-line';
import { Panel, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { PLACE_TONES, space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';

function Sum({ label, amount }: { label: string; amount: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.spread}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="small" tone="muted" style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

function OrderLine({ entry, quantity }: Plan['lines'][number]): ReactNode {
  const styles = useStyles();
  const deal = describeDeal(entry.deal);
  return (
    <Row style={styles.spread}>
      <Stack gap="none" fill>
        <Text variant="label">{`${quantity} × ${nameWithoutSize(entry)}`}</Text>
        <Text variant="caption" tone="muted">
          {dotted(
            entry.size.label,
            isHot(entry) ? 'Hot' : 'Bake at home',
            `${formatCents(entry.priceCents)} each`,
          )}
        </Text>
        {deal !== '' && (
          <Text variant="caption" tone="tomato">
            {deal}
          </Text>
        )}
      </Stack>
      <Text variant="label" style={styles.amount}>
        {formatCents(entry.priceCents * quantity)}
      </Text>
    </Row>
  );
}

export const PlanCard = memo(function PlanCard({
  plan,
  isBest,
}: {
  plan: Plan;
  isBest: boolean;
}): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  const { place, miles, feeCents, otherBranches } = plan;
  const plusFee = feeCents === null ? ' + fee' : '';
  return (
    <Panel testID="plan" gap="sm" style={isBest && styles.best}>
      <Touchable
        style={[styles.heading, styles.spread]}
        onPress={() => stack.navigate('Place', { id: place.id })}
      >
        <Stack gap="none" fill>
          <Text variant="heading" tone={PLACE_TONES[place.type]}>
            {place.name}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(
              miles !== null && formatMiles(miles),
              shortAddress(place.address),
              otherBranches > 0 &&
                `same at ${counted(otherBranches, 'other branch', 'other branches')}`,
            )}
          </Text>
        </Stack>
        <Stack gap="none" style={styles.total}>
          <Text variant="title">{formatCents(plan.totalCents)}</Text>
          <Text
            variant="caption"
            tone="muted"
          >{`${formatCents(plan.perPersonCents)} a person${plusFee}`}</Text>
        </Stack>
      </Touchable>

      <Stack gap="xs" style={styles.receipt}>
        {plan.lines.map((line) => (
          <OrderLine key={line.entry.id} {...line} />
        ))}
        <Stack gap="none">
          <Sum
            label={`Subtotal, about ${counted(plan.slices, 'slice')}`}
            amount={formatCents(plan.subtotalCents)}
          />
          <Sum label="Tax" amount={formatCents(plan.taxCents)} />
          <Sum label="Fees" amount={feeCents === null ? 'Unknown' : formatCents(feeCents)} />
          <Sum label="Estimated total" amount={formatCents(plan.totalCents) + plusFee} />
        </Stack>
      </Stack>

      <Stack gap="none">
        <FreshnessLine entry={plan.oldest} />
        {plan.isDoubtful && (
          <Text variant="caption" tone="amber">
            Plans on old prices rank after all others.
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {feeCents === null
            ? `We don’t know if this place delivers. ${CONFIRM_TOTAL}`
            : CONFIRM_TOTAL}
        </Text>
      </Stack>
      <OrderButton place={place} variant={isBest ? 'primary' : 'secondary'} />
    </Panel>
  );
});

const useStyles = themed((colors) => ({
  best: { borderColor: colors.tomato, borderWidth: 2 },
  heading: { flexDirection: 'row', gap: space.md },
  spread: { justifyContent: 'space-between', alignItems: 'flex-start' },
  total: { alignItems: 'flex-end', maxWidth: '50%' },
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  receipt: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
