import { lazy, type LazyExoticComponent } from 'react';

type MemberScreens = typeof import('./member-screens');

export function lazyScreen<Name extends keyof MemberScreens>(
  name: Name,
): LazyExoticComponent<MemberScreens[Name]> {
  return lazy(async () => ({ default: (await import('./member-screens'))[name] }));
}
