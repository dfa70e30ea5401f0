import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function EmailField<V extends FieldValues>(props: Omit<TextFieldProps<V>, 'label'>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
