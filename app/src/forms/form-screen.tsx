import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useStack } from '../navigation/use-stack';
import { useRuntime } from '../runtime/runtime';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Failure, Obstacle } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import type { Saving } from './use-saved-form';

interface SubmitProps {
  form: Saving;
  action: string;
  /** Why the form cannot be sent just now. */
  obstacle?: string | null;
}

export function Submit({ form, action, obstacle }: SubmitProps): ReactNode {
  return (
    <>
      <Failure message={form.failure} />
      <Obstacle message={obstacle} />
      {/* After a failure the user is told to try again, so they must be able to. */}
      <Button
        label={action}
        variant="primary"
        isBusy={form.isBusy}
        disabled={Boolean(obstacle) && !form.failure && !form.isBusy}
        onPress={form.submit}
      />
    </>
  );
}

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({
  isDirty,
  isFinished,
}: Pick<Saving, 'isDirty'> & Partial<Saving>): ReactNode {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const { askBeforeClosing } = useRuntime().platform;
  useEffect(() => (isDirty ? askBeforeClosing?.() : undefined), [isDirty, askBeforeClosing]);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isFinished?.() ? stack.dispatch(action) : setLeaving(action),
  );
  return (
    leaving && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you have entered here is not saved."
        action="Discard"
        onConfirm={() => stack.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

interface Props
  extends SubmitProps, Pick<ComponentProps<typeof Screen>, 'width' | 'children' | 'footer'> {
  /** Brings in another curator's edit, keeping the fields that were changed here. */
  onCatchUp?: () => void;
}

/** A form whose button stays in view, and which asks before typed text is thrown away. */
export function FormScreen({
  width = 'form',
  onCatchUp,
  footer,
  children,
  ...submit
}: Props): ReactNode {
  const { form } = submit;
  const actions = (
    <>
      {form.hasFieldErrors && (
        <Text variant="label" tone="tomato">
          Check the marked fields.
        </Text>
      )}
      <Submit {...submit} />
      {form.isConflict && onCatchUp && (
        <Button
          label="Show their changes with mine"
          onPress={() => {
            form.forgetFailure();
            onCatchUp();
          }}
        />
      )}
      {footer}
    </>
  );
  return (
    <Screen width={width} footer={actions}>
      {children}
      <LeaveGuard {...form} />
    </Screen>
  );
}
