import { dotted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../runtime/use-write';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useToast } from '../../ui/toast';
import { PATIENTLY } from './use-import';

export function UndoImportButton({ id }: { id: number }): ReactNode {
  const toast = useToast();
  const [isConfirming, setConfirming] = useState(false);
  const undo = useWrite({
    send: (api) => api('POST /curator/imports/:id/undo', { ...PATIENTLY, params: { id } }),
    onDone({ undone, kept }) {
      setConfirming(false);
      toast(dotted(`${undone} undone`, kept > 0 && `${kept} kept because of later edits`));
    },
  });
  return (
    <>
      <Button variant="quiet" icon="undo" label="Undo" onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Undo this import?"
          message="What it added is removed, and what it changed goes back. Anything edited since stays as it is."
          action="Undo the import"
          isBusy={undo.isBusy}
          failure={undo.failure}
          onConfirm={undo.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
