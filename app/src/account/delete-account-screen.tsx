import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../navigation/routes';
import { useRuntime } from '../runtime/runtime';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useToast } from '../ui/toast';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const toast = useToast();
  const { signedOut } = useRuntime();
  const [isConfirming, setConfirming] = useState(false);
  const deletion = useWrite({
    send: (api) => api('DELETE /me'),
    onDone() {
      navigation.popTo('Tabs', { screen: 'Profile' });
      toast('Your account has been deleted.');
      return signedOut();
    },
  });

  return (
    <Screen width="form">
      <Text>
        Deleting your account removes your sign-in, your nickname, and all your ratings, reports,
        blocks and price checks, at once and for good.
      </Text>
      <Text>
        Your favorites and settings stay on this device, and you can go on browsing as a guest.
      </Text>
      <Button
        variant="primary"
        icon="remove"
        label="Delete my account"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message="This cannot be undone."
          action="Delete permanently"
          isBusy={deletion.isBusy}
          failure={deletion.error && 'Deletion failed, try again'}
          onConfirm={deletion.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
