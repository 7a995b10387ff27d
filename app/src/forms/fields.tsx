import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { DatePickerProps } from '../platform/platform';
import { useRuntime } from '../runtime/runtime';
import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/choice';
import { Field, FieldError, TextField, type FieldProps, type InputProps } from '../ui/field';
import { Row, RuledPanel, Stack } from '../ui/layout';
import { ToggleRow } from '../ui/list-row';

export interface Bound<Typed extends FieldValues, Name = Path<Typed>> extends Omit<
  FieldProps,
  'error'
> {
  form: { control: Control<Typed, unknown, unknown>; submit: () => void };
  name: Name;
}

export function FormText<Typed extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Typed> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      {...props}
    />
  );
}

interface ChoicesProps<Value> {
  options: readonly Value[];
  nameOf: (option: Value) => string;
}

export function FormChoice<Typed extends FieldValues, Name extends Path<Typed>>({
  form,
  name,
  hint,
  ...choices
}: Bound<Typed, Name> & NoInfer<ChoicesProps<PathValue<Typed, Name>>>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={choices.label} hint={hint} error={fieldState.error?.message}>
      <ChoiceChips {...choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function FormDate<Typed extends FieldValues>({
  form,
  name,
  hint,
  isOptional,
  ...picker
}: Bound<Typed> &
  Pick<DatePickerProps, 'earliest' | 'latest'> & { isOptional?: boolean }): ReactNode {
  const { DatePicker } = useRuntime().platform;
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={picker.label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Stack fill>
          <DatePicker {...picker} value={field.value} onChange={field.onChange} />
        </Stack>
        {isOptional && field.value !== '' && (
          <Button
            variant="quiet"
            label="Clear"
            aria-label={`Clear ${picker.label}`}
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
    </Field>
  );
}

export function FormToggle<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
}: Bound<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Stack gap="xs">
      <RuledPanel>
        <ToggleRow title={label} detail={hint} isOn={field.value} onChange={field.onChange} />
      </RuledPanel>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
