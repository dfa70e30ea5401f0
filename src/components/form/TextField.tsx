import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors } from '@/styles';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';
import type { FieldProps } from './use-zod-form';

export type TextFieldProps<V extends FieldValues> = FieldProps<V> & InputProps;

type Conversion = {
  /** From the typed text to the form's value. Text that cannot be read is passed on for the schema to refuse. */
  read?: (text: string) => unknown;
  show?: (value: never) => string;
};

export function TextField<V extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  read,
  show = String,
  ...input
}: TextFieldProps<V> & Conversion): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  // What was typed stays as typed for as long as it means the form's value.
  const shown = value == null ? '' : show(value as never);
  const text = read && read(typed) === value ? typed : shown;
  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        autoComplete="off"
        invalid={Boolean(error)}
        value={text}
        onBlur={onBlur}
        onChangeText={(next) => {
          setTyped(next);
          onChange(read ? read(next) : next);
        }}
        {...input}
      />
    </Field>
  );
}

export function PasswordField<V extends FieldValues>(props: TextFieldProps<V>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={t(shown ? 'form.hidePassword' : 'form.showPassword')}
      color={colors.quiet}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={eye}
      {...props}
    />
  );
}
