import { counted, dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Failure } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';

interface Props {
  lineCount: number;
  changeCount: number;
  isBusy: boolean;
  failure: string | null;
  /** Null while a line cannot be read. */
  onSave: ((what: 'all' | 'changes') => void) | null;
  onStartOver: () => void;
  onSkip: (() => void) | undefined;
}

function describeSave(lineCount: number, changeCount: number): string {
  if (changeCount === 0) return lineCount === 0 ? 'No prices to add' : 'All unchanged';
  const others = lineCount - changeCount;
  return `Save ${counted(changeCount, 'change')}${others > 0 ? `, confirm ${counted(others, 'other')}` : ''}`;
}

export function GridFooter({
  lineCount,
  changeCount,
  isBusy,
  failure,
  onSave,
  onStartOver,
  onSkip,
}: Props): ReactNode {
  const isWide = useIsWide();
  return (
    <>
      <Failure message={failure} />
      <Row wrap>
        <Button
          variant="primary"
          icon="check"
          label={describeSave(lineCount, changeCount)}
          disabled={!onSave}
          isBusy={isBusy}
          style={styles.save}
          onPress={() => onSave?.('all')}
        />
        {changeCount > 0 && changeCount < lineCount && (
          <Button
            label="Save changes only"
            disabled={!onSave}
            onPress={() => onSave?.('changes')}
          />
        )}
        {changeCount > 0 ? (
          <Button label="Start over" onPress={onStartOver} />
        ) : (
          onSkip && <Button label="Skip" onPress={onSkip} />
        )}
      </Row>
      {isWide && (
        <Text variant="caption" tone="muted">
          {dotted(
            'Keys: U for all unchanged',
            onSkip && 'S to skip',
            'Enter in a price to save and confirm the rest',
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
