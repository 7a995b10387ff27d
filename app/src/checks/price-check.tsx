import { CHECK_OUTCOME_LABELS, type CheckOutcome } from '@pizza/core/checks/check';
import type { PriceEntry } from '@pizza/core/prices/price-entry';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMember, useOpenAsScout, usePostingObstacle } from '../account/use-member';
import { useStack } from '../navigation/use-stack';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { Row, Section } from '../ui/layout';
import { Failure, Notice, Obstacle } from '../ui/notice';

type OneTap = 'still_right' | 'no_longer_sold';

export function PriceCheck({ entry }: { entry: PriceEntry }): ReactNode {
  const stack = useStack();
  const openAsScout = useOpenAsScout();
  const isGuest = useMember().data === null;
  const obstacle = usePostingObstacle();
  const [outcome, setOutcome] = useState<CheckOutcome | null>(null);
  const check = useWrite({
    send: (api, kind: OneTap) =>
      api('POST /price-checks', { body: { kind, priceId: entry.id, seenCents: entry.priceCents } }),
    onDone: (filed) => setOutcome(filed.outcome),
  });

  // A guest's answer waits while they sign in, and is dropped if they come back without.
  const waiting = useRef<OneTap | null>(null);
  const onReturn = useEffectEvent(() => {
    if (waiting.current && !isGuest) check.run(waiting.current);
    waiting.current = null;
  });
  useEffect(() => stack.addListener('focus', () => onReturn()), [stack]);

  function say(kind: OneTap): void {
    if (!isGuest) return check.run(kind);
    waiting.current = kind;
    stack.navigate('SignIn');
  }

  const button = { disabled: obstacle !== null || check.isBusy, style: styles.answer };
  return (
    <Section title="Is this price right?">
      <Row wrap>
        <Button {...button} label="Still right" onPress={() => say('still_right')} />
        <Button
          {...button}
          label="Price changed"
          onPress={() => openAsScout('PriceChanged', String(entry.id))}
        />
        <Button {...button} label="No longer sold" onPress={() => say('no_longer_sold')} />
      </Row>
      <Obstacle message={obstacle} />
      <Failure message={check.failure} />
      {outcome && !check.failure && (
        <Notice kind="good">{`Thanks! ${CHECK_OUTCOME_LABELS[outcome]}.`}</Notice>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
