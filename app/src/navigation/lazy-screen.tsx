import type { UseQueryResult } from '@tanstack/react-query';
import { createElement, type ComponentProps, type ReactNode } from 'react';
import { NotLoaded } from '../runtime/loaded';
import { useModule } from '../runtime/use-module';

type Module = typeof import('./member-screens');
type Props = { [Name in keyof Module]: ComponentProps<Module[Name]> & object };
type MemberScreens = { [Name in keyof Props]: (props: Props[Name]) => ReactNode };

export function useMemberScreens(options?: { enabled: boolean }): UseQueryResult<MemberScreens> {
  return useModule('member-screens', () => import('./member-screens'), options);
}

export function lazyScreen<Name extends keyof Props>(
  name: Name,
  offlineAdvice?: string,
): (props: Props[Name]) => ReactNode {
  return function LazyScreen(props) {
    const screens = useMemberScreens();
    return screens.data ? (
      createElement(screens.data[name], props)
    ) : (
      <NotLoaded query={screens} advice={offlineAdvice} />
    );
  };
}
