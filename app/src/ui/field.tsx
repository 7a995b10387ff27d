import { memo, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { RADIUS, space, themed, TOUCH, TYPE, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its hint or its error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text variant="small" tone="tomato" role="alert" aria-live="polite">
      {message}
    </Text>
  ) : null;
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

export function Input({ isInvalid = false, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      style={[styles.input, props.multiline && styles.tall, isInvalid && styles.invalid, style]}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, ...props }: FieldProps & InputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export const SearchField = memo(function SearchField({ label, ...props }: SearchProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[styles.searchInput, props.value !== '' && styles.besideClear]}
        {...props}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} tone="muted" />
      </View>
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          size={18}
          tone="muted"
          style={styles.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
});

const useStyles = themed((colors) => ({
  input: {
    minHeight: TOUCH,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: TYPE.body.fontSize,
    color: colors.ink,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: colors.tomato, borderWidth: 2 },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 38 },
  besideClear: { paddingRight: TOUCH },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
