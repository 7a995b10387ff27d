import type { ReactNode } from 'react';
import { Button } from './button';
import { Failure } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmationProps {
  message: string;
  action: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  failure?: string | null;
}

export function Confirmation({
  message,
  action,
  onConfirm,
  onClose,
  isBusy,
  failure,
}: ConfirmationProps): ReactNode {
  return (
    <>
      <Text>{message}</Text>
      <Failure message={failure} />
      <Button label={action} variant="primary" isBusy={isBusy} onPress={onConfirm} />
      <Button label="Cancel" onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({
  title,
  ...confirmation
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
