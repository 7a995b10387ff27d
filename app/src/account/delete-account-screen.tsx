import type { ReactNode } from 'react';
import type { ScreenProps } from '../navigation/params';
import { ConfirmButton } from '../runtime/confirm-button';
import { useRuntime } from '../runtime/runtime';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useToast } from '../ui/toast';
import { WHAT_DELETION_DOES } from './gate';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const toast = useToast();
  const { signedOut } = useRuntime();

  function onDeleted(): Promise<void> {
    navigation.popTo('Tabs', { screen: 'Profile' });
    toast('Your account has been deleted.');
    return signedOut();
  }

  return (
    <Screen width="form">
      <Text>{WHAT_DELETION_DOES}</Text>
      <Text>
        Your favorites and settings stay on this device, and you can go on browsing as a guest.
      </Text>
      <ConfirmButton
        variant="primary"
        icon="remove"
        label="Delete my account"
        question="Delete your account?"
        consequence="This cannot be undone."
        action="Delete permanently"
        send={(api) => api('DELETE /me')}
        describeOutage={() => 'Deletion failed, try again'}
        onDone={onDeleted}
      />
    </Screen>
  );
}
