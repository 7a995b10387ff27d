import { KIND_LABELS, KINDS, type Kind } from '@pizza/core/value/kinds';
import type { ReactNode } from 'react';
import { MenuChip } from '../ui/choice';

export function KindMenu(props: {
  value: Kind | null;
  onChange: (kind: Kind | null) => void;
}): ReactNode {
  return (
    <MenuChip
      label="Kind"
      options={[null, ...KINDS]}
      nameOf={(kind) => (kind ? KIND_LABELS[kind] : 'Any kind')}
      isOn={props.value !== null}
      {...props}
    />
  );
}
