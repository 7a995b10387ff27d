import { Children, useDeferredValue, type ReactNode } from 'react';

/** Opens with its first few children, and adds the rest once those have been painted. */
export function Gradually({ first, children }: { first: number; children: ReactNode }): ReactNode {
  return Children.toArray(children).slice(0, useDeferredValue(Infinity, first));
}
