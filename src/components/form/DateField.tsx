import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDay, parseTypedDay, type Day } from '@domain/dates';
import { joinDetails } from '@domain/text';
import { CalendarButton } from './CalendarButton';
import { TextField, type TextFieldProps } from './TextField';

// Given no earliest date, Android's picker stops at 1970.
const EARLIEST = '1900-01-01';

/** Gives the form a day, typed day first or picked, or null when blank. The hint repeats it in words. */
export function DateField<V extends FieldValues>({
  min = EARLIEST,
  max,
  hint,
  ...field
}: TextFieldProps<V> & { min?: Day; max?: Day }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: field.control, name: field.name }).field;
  const day = parseTypedDay(value ?? '');
  return (
    <TextField
      placeholder={t('form.datePlaceholder')}
      keyboardType="numbers-and-punctuation"
      read={(text) => (text.trim() === '' ? null : (parseTypedDay(text) ?? text))}
      show={(held: string) => day?.split('-').reverse().join('/') ?? held}
      hint={joinDetails(day && formatDay(day), hint)}
      trailing={<CalendarButton label={field.label} value={day} min={min} max={max} onPick={onChange} />}
      {...field}
    />
  );
}
