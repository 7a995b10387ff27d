import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../runtime/confirm-button';
import { useToast } from '../../ui/toast';
import { PATIENTLY } from './use-import';

export function UndoImportButton({ id }: { id: number }): ReactNode {
  const toast = useToast();
  return (
    <ConfirmButton
      icon="undo"
      label="Undo"
      question="Undo this import?"
      consequence="What it added is removed, and what it changed goes back. Anything edited since stays as it is."
      action="Undo the import"
      send={(api) => api('POST /curator/imports/:id/undo', { ...PATIENTLY, params: { id } })}
      onDone={({ undone, kept }) =>
        toast(
          dotted(
            undone > 0 ? `${undone} undone` : 'Undone',
            kept > 0 && `${kept} kept because of later edits`,
          ),
        )
      }
    />
  );
}
