import { counted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useStack } from '../navigation/use-stack';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { usePriceDrops } from './use-favorites';

export function DropsBanner(): ReactNode {
  const stack = useStack();
  const drops = usePriceDrops();
  if (drops.length === 0) return null;
  const see = (
    <Button
      variant="quiet"
      label="See which"
      onPress={() => stack.navigate('Tabs', { screen: 'Favorites' })}
    />
  );
  return (
    <Notice kind="good" icon="fell" isBanner action={see}>
      {`${counted(drops.length, 'favorite')} dropped in price`}
    </Notice>
  );
}
