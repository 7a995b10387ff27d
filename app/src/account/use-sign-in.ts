import type { Carrier } from '@pizza/core/api/accounts';
import type { ReplyOf } from '@pizza/core/api/contract';
import { useRuntime } from '../runtime/runtime';
import type { InputProps } from '../ui/field';
import { SIGN_IN_UNAVAILABLE } from './gate';

export const describeOutage = (): string => SIGN_IN_UNAVAILABLE;

export const AS_PASSWORD = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const PASSWORD_HINT = 'At least 8 characters. A few unrelated words work well.';

/** What both ways of signing in share: how the session travels, and what is done with it. */
export function useSignIn(): {
  carrier: Carrier;
  onDone: (reply: ReplyOf<'POST /auth/code-sign-in'>) => Promise<void>;
} {
  const { platform, signedIn } = useRuntime();
  return {
    carrier: platform.tokenStore ? 'token' : 'cookie',
    onDone: ({ member, token }) => signedIn(member, token),
  };
}
