import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '../ui/list-row';
import type { StackParams } from './params';
import { ROUTES, type RouteName } from './routes';
import { useStack } from './use-stack';

type WithoutParams = {
  [Name in RouteName]: undefined extends StackParams[Name] ? Name : never;
}[RouteName];

/** A row that opens a screen, under that screen's own title. */
export function RouteRow({
  to,
  ...props
}: { to: WithoutParams } & Partial<ComponentProps<typeof ListRow>>): ReactNode {
  const stack = useStack();
  return <ListRow title={ROUTES[to][1]} onPress={() => stack.navigate(to)} {...props} />;
}
