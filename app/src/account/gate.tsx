import { mayAccess, type Access } from '@pizza/core/accounts/access';
import type { Member } from '@pizza/core/accounts/account-schema';
import { NOT_ALLOWED } from '@pizza/core/api/api-error';
import { APP_NAME } from '@pizza/core/words';
import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lazyScreen } from '../navigation/lazy-screen';
import { NotLoaded } from '../runtime/loaded';
import { EmptyState } from '../ui/empty-state';
import { useMember } from './use-member';

export const SIGN_IN_UNAVAILABLE = 'Sign-in unavailable, browse as guest';

const SignInFlow = lazyScreen('SignInFlow', SIGN_IN_UNAVAILABLE);

export const SUSPENDED = 'A curator has suspended this account. You can browse, but not post.';

export const WHAT_DELETION_DOES = `Deleting your ${APP_NAME} account removes your sign-in, your nickname, and all your ratings, reports, blocks and price checks, at once and for good.`;

function Barrier({
  member,
  wasAdmitted,
}: {
  member: Member | null;
  wasAdmitted: boolean;
}): ReactNode {
  const purpose = useRoute().name === 'DeleteAccount' ? `${WHAT_DELETION_DOES} ` : '';
  if (member?.nickname) {
    return (
      <EmptyState
        icon="block"
        title={NOT_ALLOWED}
        advice={member.isSuspended ? SUSPENDED : 'Only curators can open this.'}
      />
    );
  }
  return (
    <SignInFlow
      reason={
        wasAdmitted
          ? 'Your session has ended. Sign in again, and carry on where you were.'
          : `${purpose}Sign in to continue.`
      }
    />
  );
}

/**
 * Shows a screen to those who may see it. If their session ends, the screen waits out of sight
 * while they sign in again, so that nothing half-written is lost. Another member starts afresh.
 */
export function Gate({ access, children }: { access: Access; children: ReactNode }): ReactNode {
  const query = useMember();
  const member = query.data;
  const [admittedId, setAdmittedId] = useState<string | null>(null);
  if (member === undefined) return <NotLoaded query={query} />;

  const isAdmitted = mayAccess(member, access);
  if (member && isAdmitted && member.id !== admittedId) setAdmittedId(member.id);
  return (
    <>
      {admittedId && (
        <View key={admittedId} style={isAdmitted ? styles.shown : styles.waiting}>
          {children}
        </View>
      )}
      {!isAdmitted && <Barrier member={member} wasAdmitted={admittedId !== null} />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, waiting: { display: 'none' } });
