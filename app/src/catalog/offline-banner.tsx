import { formatMoment } from '@pizza/core/county/time';
import type { ReactNode } from 'react';
import { useNow } from '../runtime/clock';
import { Notice } from '../ui/notice';
import { useCatalogQuery } from './catalog-provider';

export function OfflineBanner(): ReactNode {
  const { isError, data, dataUpdatedAt } = useCatalogQuery();
  const now = useNow();
  if (!isError || !data) return null;
  return (
    <Notice kind="warning" icon="offline" isBanner>
      {`Offline – showing prices saved at ${formatMoment(dataUpdatedAt, now)}`}
    </Notice>
  );
}
