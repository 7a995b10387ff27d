import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { PanelItem, RuledPanel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

interface Props {
  title: string;
  summary: string;
  /** Keeps it open, as when a field inside it is at fault. */
  mustShow: boolean;
  children: ReactNode;
}

/** Fields that most prices do not need, folded away behind a summary of them. */
export function Disclosure({ title, summary, mustShow, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <RuledPanel>
      <ListRow
        title={title}
        detail={summary}
        aria-expanded={isOpen}
        end={<Icon name={isOpen ? 'up' : 'down'} tone="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <PanelItem gap="md">{children}</PanelItem>}
    </RuledPanel>
  );
}
