import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '../navigation/params';
import { isRouteName } from '../navigation/routes';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Welcome } from './nickname-form';
import { ProveIdentity } from './prove-identity';
import { useMember } from './use-member';

/** All the steps from guest to scout. */
export function SignInFlow({ reason }: { reason?: string }): ReactNode {
  const member = useMember().data;
  return (
    <Screen width="form">
      {reason && !member && <Notice>{reason}</Notice>}
      {member ? <Welcome /> : <ProveIdentity />}
    </Screen>
  );
}

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactNode {
  const isDone = Boolean(useMember().data?.nickname);
  const { next, id } = route.params ?? {};
  useEffect(() => {
    if (!isDone) return;
    if (next && isRouteName(next))
      navigation.dispatch(StackActions.replace(next, id ? { id } : undefined));
    else navigation.goBack();
  }, [isDone, navigation, next, id]);
  return isDone ? null : <SignInFlow />;
}
