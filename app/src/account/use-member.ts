import type { Member } from '@pizza/core/accounts/account-schema';
import { CommonActions } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOffline } from '../catalog/catalog-provider';
import type { RouteName } from '../navigation/routes';
import { useStack } from '../navigation/use-stack';
import { GUEST } from '../runtime/preferences';
import { usePreference, useRuntime } from '../runtime/runtime';
import { MEMBER_KEY } from '../runtime/session';
import { useWrite, type Write } from '../runtime/use-write';

/** Who is signed in. The data is null for a guest, and undefined until a member's server answers. */
export function useMember(): UseQueryResult<Member | null> {
  const { fetchMember } = useRuntime();
  const [viewerKey] = usePreference('viewerKey');
  return useQuery({
    queryKey: MEMBER_KEY,
    queryFn: fetchMember,
    initialData: viewerKey === GUEST ? null : undefined,
    initialDataUpdatedAt: 0,
    staleTime: 60_000,
    retryOnMount: false,
  });
}

/** Opens a scout's screen, by way of signing in if need be. */
export function useOpenAsScout(): (screen: RouteName, id?: string) => void {
  const stack = useStack();
  const isGuest = useMember().data === null;
  return (screen, id) => {
    const params = id === undefined ? {} : { id };
    if (isGuest) stack.navigate('SignIn', { next: screen, ...params });
    else stack.dispatch(CommonActions.navigate(screen, params));
  };
}

/** Why nothing can be posted just now, if that is so. */
export function usePostingObstacle(): string | null {
  return useIsOffline() ? 'Connect to post' : null;
}

export function useSignOut(): Write<void> {
  const { signedOut } = useRuntime();
  return useWrite({
    send: (api) => api('POST /auth/sign-out'),
    onDone: signedOut,
    describeOutage: () => 'Couldn’t sign out, try again',
  });
}
