import { zodResolver } from '@hookform/resolvers/zod';
import { isRefusal } from '@pizza/core/api/api-error';
import equal from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useWrite, type WriteOptions } from '../runtime/use-write';

interface Options<Typed, Checked, Result> extends Omit<WriteOptions<Checked, Result>, 'onFailure'> {
  schema: z.ZodType<Checked, Typed>;
  /** When this changes, the fields that the user has not touched follow it. */
  initial: DefaultValues<NoInfer<Typed>>;
  /** The form stays on screen after it is saved, and starts over. */
  isReused?: boolean;
}

export interface Saving {
  submit: () => void;
  isBusy: boolean;
  /** What went wrong, unless it is shown beside a field. */
  failure: string | null;
  /** Whether another curator's edit got there first. */
  isConflict: boolean;
  forgetFailure: () => void;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** Once a form is finished, as by saving it, there is nothing to lose by leaving. */
  finish: () => void;
  isFinished: () => boolean;
}

export type SavedForm<Typed extends FieldValues, Checked> = UseFormReturn<Typed, unknown, Checked> &
  Saving;

/** The dotted name of each field, such as "deal.code". */
function leavesOf(values: object): string[] {
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) =>
    value instanceof Object && !Array.isArray(value)
      ? leavesOf(value).map((leaf) => `${name}.${leaf}`)
      : name,
  );
}

/** A form that is checked by a schema and sent to the server. It keeps what was typed, come what may. */
export function useSavedForm<Typed extends FieldValues, Checked, Result>({
  schema,
  initial,
  isReused = false,
  onDone,
  ...options
}: Options<Typed, Checked, Result>): SavedForm<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const finishedRef = useRef(false);

  const isField = (name: string): name is Path<Typed> => get(form.getValues(), name) !== undefined;

  const followInitial = useEffectEvent(() => {
    const [old, mine] = [form.formState.defaultValues, form.getValues()];
    if (equal(old, initial)) return;
    form.reset(initial, { keepDirtyValues: true });
    for (const name of leavesOf(initial).filter(isField)) {
      const [was, typed, theirs] = [old, mine, initial].map((values) => String(get(values, name)));
      if (new Set([was, typed, theirs]).size === 3) {
        form.setError(name, {
          message: `“${theirs}” was saved here meanwhile. Save again to replace it.`,
        });
      }
    }
  });
  const initialJson = JSON.stringify(initial);
  useEffect(() => followInitial(), [initialJson]);

  function fieldErrors(error: Error | null): [Path<Typed>, string][] {
    const faults = Object.entries(isRefusal(error) ? (error.fields ?? {}) : {});
    return faults.flatMap(([name, message]) => (isField(name) ? [[name, message]] : []));
  }

  const write = useWrite<Checked, Result>({
    ...options,
    onDone(result, values) {
      if (isReused) form.reset();
      else finishedRef.current = true;
      return onDone?.(result, values);
    },
    onFailure(error) {
      for (const [name, message] of fieldErrors(error))
        form.setError(name, { message }, { shouldFocus: true });
    },
  });

  const isAtField = Object.keys(form.formState.errors).length > 0;
  const isGeneral = fieldErrors(write.error).length === 0;
  return {
    ...form,
    submit: () => void form.handleSubmit((values) => write.run(values))(),
    isBusy: write.isBusy,
    failure: isGeneral && !isAtField ? write.failure : null,
    isConflict: isGeneral && isRefusal(write.error) && write.error.status === 409,
    forgetFailure: write.reset,
    isDirty: Object.keys(form.formState.dirtyFields).length > 0,
    hasFieldErrors: isAtField,
    finish: () => void (finishedRef.current = true),
    isFinished: () => finishedRef.current,
  };
}

/** For `setValue`, where a control fills in a field for the user. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };
