import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { useWrite, type WriteOptions } from './use-write';

interface Props<Result>
  extends Omit<ButtonProps, 'onPress'>, Omit<WriteOptions<void, Result>, 'onFailure'> {
  question: string;
  consequence: string;
  action: string;
}

/** A button whose write is made only after a second, explained step. */
export function ConfirmButton<Result>({
  question,
  consequence,
  action,
  send,
  onDone,
  describeOutage,
  ...button
}: Props<Result>): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const write = useWrite({
    send,
    describeOutage,
    onDone(result) {
      setAsking(false);
      return onDone?.(result);
    },
  });
  return (
    <>
      <Button variant="quiet" {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={question}
          message={consequence}
          action={action}
          isBusy={write.isBusy}
          failure={write.failure}
          onConfirm={write.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
