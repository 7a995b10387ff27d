import { toggled } from '@pizza/core/collections';
import { HANDOFFS, MAX_PEOPLE, STYLES, type PlanRequest } from '@pizza/core/plan/plan-request';
import { APPETITES } from '@pizza/core/value/portions';
import { useState, type ReactNode } from 'react';
import { describeRadius, LocationSheet, RADII } from '../location/location-sheet';
import { KindMenu } from '../prices/kind-menu';
import { usePreference } from '../runtime/runtime';
import { Chip, ChipGroup } from '../ui/chip';
import { MenuChip, Segmented } from '../ui/choice';
import { Columns, RuledPanel, Stack } from '../ui/layout';
import { ToggleRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';
import { textRoom } from '../ui/theme';

const USUAL_PARTIES = [2, 4, 6, 12, 30];

const LABELS = {
  light: 'Light appetite',
  regular: 'Regular appetite',
  big: 'Big appetite',
  either: 'Either',
  hot: 'Hot',
  bake: 'Bake at home',
  pickup: 'Pickup',
  delivery: 'Delivery',
};
const labelOf = (option: keyof typeof LABELS): string => LABELS[option];

function MembershipsChip({ names }: { names: string[] }): ReactNode {
  const [held, setHeld] = usePreference('memberships');
  const [isOpen, setOpen] = useState(false);
  const isHeld = (name: string): boolean => held.includes(name.toLowerCase());
  return (
    <>
      <Chip
        role="button"
        icon="down"
        label="Memberships"
        isOn={names.some(isHeld)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Cards and memberships" onClose={() => setOpen(false)}>
          <Text tone="muted">Members’ prices count only for those that you have.</Text>
          <RuledPanel>
            {names.map((name) => (
              <ToggleRow
                key={name}
                title={name}
                isOn={isHeld(name)}
                onChange={() => setHeld(toggled(held, name.toLowerCase()))}
              />
            ))}
          </RuledPanel>
        </Sheet>
      )}
    </>
  );
}

interface Props {
  request: PlanRequest;
  memberships: string[];
  hasOrigin: boolean;
  onChange: (change: Partial<PlanRequest>) => void;
}

export function PlanControls({ request, memberships, hasOrigin, onChange }: Props): ReactNode {
  const [isLocating, setLocating] = useState(false);
  return (
    <Stack gap="sm">
      <ChipGroup label="How many are eating?" isSingle>
        {USUAL_PARTIES.map((adults) => (
          <Chip
            key={adults}
            role="radio"
            label={adults === USUAL_PARTIES[0] ? `${adults} people` : String(adults)}
            aria-label={`${adults} people`}
            isOn={request.adults === adults && request.children === 0}
            onPress={() => onChange({ adults, children: 0 })}
          />
        ))}
      </ChipGroup>
      <Columns least={textRoom(140)} gap="sm">
        <Stepper
          label="Adults"
          value={request.adults}
          least={0}
          most={MAX_PEOPLE}
          onChange={(adults) => onChange({ adults })}
        />
        <Stepper
          label="Children"
          value={request.children}
          least={0}
          most={MAX_PEOPLE}
          onChange={(children) => onChange({ children })}
        />
      </Columns>
      <Segmented
        label="Hot or bake at home"
        options={STYLES}
        nameOf={labelOf}
        value={request.style}
        onChange={(style) => onChange({ style })}
      />
      <ChipGroup label="More choices">
        <MenuChip
          label="Pickup or delivery"
          options={HANDOFFS}
          nameOf={labelOf}
          value={request.handoff}
          onChange={(handoff) => onChange({ handoff })}
        />
        <MenuChip
          label="Appetite"
          options={APPETITES}
          nameOf={labelOf}
          value={request.appetite}
          onChange={(appetite) => onChange({ appetite })}
        />
        <KindMenu value={request.kind} onChange={(kind) => onChange({ kind })} />
        {hasOrigin ? (
          <MenuChip
            label="How far"
            options={RADII}
            nameOf={describeRadius}
            value={request.radiusMiles}
            onChange={(radiusMiles) => onChange({ radiusMiles })}
          />
        ) : (
          <Chip role="button" icon="down" label="Whole county" onPress={() => setLocating(true)} />
        )}
        {memberships.length > 0 && <MembershipsChip names={memberships} />}
      </ChipGroup>
      {isLocating && <LocationSheet onClose={() => setLocating(false)} />}
    </Stack>
  );
}
