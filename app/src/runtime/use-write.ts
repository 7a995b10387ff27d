import { isRefusal } from '@pizza/core/api/api-error';
import type { Api } from '@pizza/core/api/client';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../ui/toast';
import { useRuntime } from './runtime';

export interface WriteOptions<Input, Result> {
  send: (api: Api, input: Input) => Promise<Result>;
  onDone?: (result: Result, input: Input) => unknown;
  onFailure?: (error: Error) => void;
  /** What to say when the server gave no reason of the user's making. */
  describeOutage?: (error: Error) => string;
}

export interface Write<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
  error: Error | null;
  /** The error, as a sentence for the user. */
  failure: string | null;
  reset: () => void;
}

/** A change on the server. Once it is made, whatever is on screen is read again. */
export function useWrite<Input = void, Result = unknown>({
  send,
  onDone,
  onFailure,
  describeOutage = () => "Couldn't save, try again",
}: WriteOptions<Input, Result>): Write<Input> {
  const { api, queries } = useRuntime();
  const toast = useToast();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => send(api, input),
    // An earlier success must not stand over this write's failure.
    onMutate: () => toast(''),
    async onSuccess(result, input) {
      await onDone?.(result, input);
    },
    onError: (failed) => onFailure?.(failed),
    // After a failure too: the write may have happened, or have lost to someone else's.
    onSettled: () => void queries.invalidateQueries(),
  });
  return {
    run: (input) => isPending || mutate(input),
    isBusy: isPending,
    error,
    failure: error && (isRefusal(error) ? error.message : describeOutage(error)),
    reset,
  };
}
