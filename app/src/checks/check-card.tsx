import type { OpenCheck } from '@pizza/core/api/checks';
import { describeClaim } from '@pizza/core/checks/check';
import { timeAgo } from '@pizza/core/prices/freshness';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useNow } from '../runtime/clock';
import { PanelItem, Stack } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  check: Omit<OpenCheck, 'memberId' | 'nickname'> & Partial<OpenCheck>;
  children: ReactNode;
}

export function CheckCard({ check, children }: Props): ReactNode {
  const age = timeAgo(Date.parse(check.createdAt), useNow());
  return (
    <PanelItem testID="price-check">
      <Stack gap="none">
        <Text variant="strong">{describeClaim(check.claim)}</Text>
        <Text variant="small" tone="muted">
          {dotted(
            check.itemName,
            check.sizeLabel,
            check.placeName,
            check.nickname && `from ${check.nickname}`,
            age,
          )}
        </Text>
      </Stack>
      {children}
    </PanelItem>
  );
}
