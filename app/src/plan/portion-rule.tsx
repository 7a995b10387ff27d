import { MAX_SLICES } from '@pizza/core/plan/plan-request';
import {
  slicesNeeded,
  THREE_SLICES,
  type Party,
  type PortionRule as Rule,
} from '@pizza/core/value/portions';
import { counted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';

export function PortionRule({
  party,
  onChange,
}: {
  party: Party;
  onChange: (change: Partial<Rule>) => void;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const forAdult = slicesNeeded({ ...party, adults: 1, children: 0 });
  const forChild = slicesNeeded({ ...party, adults: 0, children: 1 });
  return (
    <>
      <Notice
        icon="restaurant"
        action={
          <Button
            variant="quiet"
            label="Adjust"
            aria-label="Adjust portions"
            onPress={() => setOpen(true)}
          />
        }
      >
        {`${counted(slicesNeeded(party), 'slice')}: ${forAdult} per adult, ${forChild} per child`}
      </Notice>
      {isOpen && (
        <Sheet title="Portions" onClose={() => setOpen(false)}>
          <Stepper
            label="Slices per adult"
            value={party.adultSlices}
            least={1}
            most={MAX_SLICES}
            onChange={(adultSlices) => onChange({ adultSlices })}
          />
          <Stepper
            label="Slices per child"
            value={party.childSlices}
            least={1}
            most={MAX_SLICES}
            onChange={(childSlices) => onChange({ childSlices })}
          />
          <Text variant="small" tone="muted">
            A slice is an eighth of a 14-inch pizza. Three of them are {THREE_SLICES.areaSqIn}{' '}
            square inches, or about {THREE_SLICES.weightOz} ounces of a pizza sold by weight. A
            light appetite is one slice fewer, and a big one a slice more.
          </Text>
        </Sheet>
      )}
    </>
  );
}
