import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from './chip';
import { Icon, type IconName } from './icon';
import { RuledPanel } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';
import { RADIUS, space, themed } from './theme';
import { Touchable } from './touchable';

/** Three ways to choose one of a few values. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={nameOf(option)}
          role="radio"
          aria-label={nameOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="label" tone={option === value ? 'tomato' : 'muted'}>
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function ChoiceChips<Value>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChipGroup label={label} isSingle>
      {options.map((option) => (
        <Chip
          key={nameOf(option)}
          role="radio"
          label={nameOf(option)}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

export function MenuChip<Value>({
  label,
  options,
  nameOf,
  value,
  onChange,
  icon = 'down',
  isOn,
}: ChoiceProps<Value> & { value: Value; icon?: IconName; isOn?: boolean }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={nameOf(value)}
        aria-label={`${label}: ${nameOf(value)}`}
        icon={icon}
        isOn={isOn}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <RuledPanel>
            {options.map((option) => (
              <ListRow
                key={nameOf(option)}
                role="radio"
                aria-checked={option === value}
                title={nameOf(option)}
                end={option === value && <Icon name="check" tone="tomato" />}
                onPress={() => {
                  setOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </RuledPanel>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.sunken,
    borderRadius: RADIUS,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.surface, borderColor: colors.outline },
}));
