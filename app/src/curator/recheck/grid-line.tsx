import type { CuratedPrice } from '@pizza/core/api/curation';
import { isSuspiciousMove } from '@pizza/core/imports/summary';
import { formatCents } from '@pizza/core/money';
import { describeDeal } from '@pizza/core/prices/deal';
import { FRESHNESS_LABELS, freshnessOf } from '@pizza/core/prices/freshness';
import { dotted } from '@pizza/core/words';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AS_DECIMAL } from '../../forms/field-kinds';
import { useStack } from '../../navigation/use-stack';
import { useNow } from '../../runtime/clock';
import { IconButton } from '../../ui/button';
import { FieldError, Input, type InputProps } from '../../ui/field';
import { PanelItem, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, textRoom } from '../../ui/theme';
import { typedCents, unedited, type Edit } from './use-menu-edits';

interface Props {
  placeId: string;
  price: CuratedPrice;
  edit: Edit | undefined;
  onEdit: (price: CuratedPrice, change: Partial<Edit>) => void;
  onSubmit: () => void;
}

// On the web, selectTextOnFocus acts late, and the next key would then erase a quick typist's first.
const SELECTS_ON_FOCUS = Platform.select<InputProps>({
  web: { onFocus: ({ target }) => target instanceof HTMLInputElement && target.select() },
  default: { selectTextOnFocus: true },
});

function Line({ placeId, price, edit, onEdit, onSubmit }: Props): ReactNode {
  const stack = useStack();
  const { text, seenCents, isRetired } = edit ?? unedited(price);
  const { data: cents = seenCents, error } = typedCents.safeParse(text);
  const name = dotted(price.itemName, price.sizeLabel);
  const freshness = freshnessOf(price.refreshedAt ? Date.parse(price.refreshedAt) : null, useNow());
  return (
    <PanelItem gap="none" style={styles.line}>
      <Row wrap gap="none">
        <Stack gap="none" style={styles.name}>
          <Text variant="label" style={isRetired && styles.retired}>
            {price.itemName}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(price.sizeLabel, describeDeal(price.deal), FRESHNESS_LABELS[freshness])}
          </Text>
        </Stack>
        <Row gap="none">
          <Input
            {...AS_DECIMAL}
            aria-label={`Price of ${name}`}
            value={text}
            readOnly={isRetired}
            isInvalid={Boolean(error)}
            {...SELECTS_ON_FOCUS}
            style={styles.price}
            onChangeText={(typedText) => onEdit(price, { text: typedText })}
            onSubmitEditing={() => onSubmit()}
          />
          <IconButton
            role="checkbox"
            aria-checked={isRetired}
            icon={isRetired ? 'undo' : 'remove'}
            size={18}
            tone="muted"
            label={`Retire ${name}`}
            onPress={() => onEdit(price, { isRetired: !isRetired })}
          />
          <IconButton
            icon="edit"
            size={18}
            tone="muted"
            label={`Edit ${name}`}
            onPress={() => stack.navigate('EditPrice', { id: placeId, price: String(price.id) })}
          />
        </Row>
      </Row>
      <FieldError message={error?.issues[0].message} />
      {cents !== seenCents && (
        <Text variant="caption" tone="amber">
          {dotted(
            `Was ${formatCents(seenCents)}`,
            isSuspiciousMove(seenCents, cents) && 'that is a big move, so check it',
          )}
        </Text>
      )}
    </PanelItem>
  );
}

/** A menu can have hundreds of lines, and a key must redraw only its own. */
export const GridLine = memo(Line);

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs, paddingRight: space.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(120), paddingRight: space.sm },
  retired: { textDecorationLine: 'line-through' },
  price: { width: textRoom(80), textAlign: 'right', fontVariant: ['tabular-nums'] },
});
