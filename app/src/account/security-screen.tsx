import { passwordChangeSchema } from '@pizza/core/accounts/account-schema';
import { timeAgo } from '@pizza/core/prices/freshness';
import { useState, type ReactNode } from 'react';
import { FormText } from '../forms/fields';
import { Submit } from '../forms/form-screen';
import { useSavedForm } from '../forms/use-saved-form';
import { useStack } from '../navigation/use-stack';
import { useNow } from '../runtime/clock';
import { Loaded } from '../runtime/loaded';
import { useRuntime } from '../runtime/runtime';
import { useRead } from '../runtime/use-read';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { RuledPanel, Section } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Failure } from '../ui/notice';
import { Screen } from '../ui/screen';
import { useToast } from '../ui/toast';
import { ProveIdentity } from './prove-identity';
import { AS_PASSWORD, PASSWORD_HINT } from './use-sign-in';

function ChangePassword(): ReactNode {
  const toast = useToast();
  const [isByCode, setByCode] = useState(false);

  function finish(): void {
    setByCode(false);
    toast('Password changed. Other devices are signed out.');
  }

  const form = useSavedForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', password: '' },
    send: (api, body) => api('PUT /me/password', { body }),
    onDone: finish,
    isReused: true,
  });

  if (isByCode) return <ProveIdentity only="reset" onSignedIn={finish} />;
  return (
    <Section title="Change password">
      <FormText
        {...AS_PASSWORD}
        form={form}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <FormText
        {...AS_PASSWORD}
        form={form}
        name="password"
        label="New password"
        hint={PASSWORD_HINT}
        autoComplete="new-password"
      />
      <Submit form={form} action="Change password" />
      <Button
        variant="quiet"
        label="Forgot it, or never had one?"
        onPress={() => setByCode(true)}
      />
    </Section>
  );
}

function Devices(): ReactNode {
  const now = useNow();
  const stack = useStack();
  const { signedOut } = useRuntime();
  const signOutOther = useWrite({
    send: (api, id: string) => api('DELETE /me/sessions/:id', { params: { id } }),
  });
  const signOut = useWrite({
    send: (api) => api('DELETE /me/sessions'),
    onDone() {
      stack.popTo('Tabs', { screen: 'Profile' });
      return signedOut();
    },
  });
  return (
    <Section title="Where you’re signed in">
      <Loaded query={useRead('GET /me/sessions')}>
        {(sessions) => (
          <RuledPanel>
            {sessions.map(({ id, carrier, lastUsedAt, isCurrent }) => (
              <ListRow
                key={id}
                end={
                  !isCurrent && (
                    <Button variant="quiet" label="Sign out" onPress={() => signOutOther.run(id)} />
                  )
                }
                title={carrier === 'cookie' ? 'Web browser' : 'Phone app'}
                detail={
                  isCurrent ? 'This device' : `Last used ${timeAgo(Date.parse(lastUsedAt), now)}`
                }
              />
            ))}
          </RuledPanel>
        )}
      </Loaded>
      <Failure message={signOut.failure ?? signOutOther.failure} />
      <Button
        icon="signOut"
        label="Sign out everywhere"
        isBusy={signOut.isBusy}
        onPress={signOut.run}
      />
    </Section>
  );
}

export function SecurityScreen(): ReactNode {
  return (
    <Screen width="form">
      <ChangePassword />
      <Devices />
    </Screen>
  );
}
