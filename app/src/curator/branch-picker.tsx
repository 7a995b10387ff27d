import type { Workspace } from '@pizza/core/api/curation';
import { toggled } from '@pizza/core/collections';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { Field } from '../ui/field';
import { RuledPanel } from '../ui/layout';
import { ToggleRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

interface Props extends Pick<Workspace, 'branches'> {
  hint: string;
  chosen: string[];
  onChange: (ids: string[]) => void;
}

/** Which of a chain's other branches a change goes to as well. */
export function BranchPicker({ branches, hint, chosen, onChange }: Props): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  if (branches.length === 0) return null;
  const isAll = chosen.length === branches.length;
  const isSome = chosen.length > 0 && !isAll;
  return (
    <Field label="Apply to" hint={chosen.length > 0 ? hint : undefined}>
      <ChipGroup label="Apply to" isSingle>
        <Chip
          role="radio"
          label="This branch"
          isOn={chosen.length === 0}
          onPress={() => onChange([])}
        />
        <Chip
          role="radio"
          label={`All ${branches.length + 1} branches`}
          isOn={isAll}
          onPress={() => onChange(branches.map(({ id }) => id))}
        />
        <Chip
          role="radio"
          icon="down"
          label={isSome ? `${chosen.length + 1} branches` : 'Choose branches'}
          isOn={isSome}
          onPress={() => setChoosing(true)}
        />
      </ChipGroup>
      {isChoosing && (
        <Sheet title="Also apply to" onClose={() => setChoosing(false)}>
          <RuledPanel>
            {branches.map(({ id, address }) => (
              <ToggleRow
                key={id}
                title={address}
                isOn={chosen.includes(id)}
                onChange={() => onChange(toggled(chosen, id))}
              />
            ))}
          </RuledPanel>
          <Button variant="primary" label="Done" onPress={() => setChoosing(false)} />
        </Sheet>
      )}
    </Field>
  );
}
