import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors } from '@/styles';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Row } from '../Stack';
import { Field } from './Field';
import type { FieldProps } from './use-zod-form';

/** A list of short free-text entries. The one being typed is already in the value, so Save never drops it. */
export function ListField<V extends FieldValues>({
  control,
  name,
  placeholder,
  ...frame
}: FieldProps<V> & { placeholder?: string }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const all: string[] = field.value ?? [];
  const typing = typed.trim() !== '' && all.at(-1) === typed.trim();
  const entries = typing ? all.slice(0, -1) : all;

  function update(kept: string[], text: string): void {
    setTyped(text);
    field.onChange(text.trim() ? [...kept, text.trim()] : kept);
  }
  const commit = (): void => update([...new Set(all)], '');

  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Input
        aria-label={frame.label}
        placeholder={placeholder}
        value={typing ? typed : ''}
        maxLength={120}
        autoComplete="off"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => update(entries, text)}
        onSubmitEditing={commit}
        trailing={
          <IconButton
            icon="plus"
            label={t('form.addEntry')}
            color={colors.teal}
            disabled={!typing}
            onPress={commit}
          />
        }
      />
      {entries.length > 0 && (
        <Row wrap gap="sm">
          {[...new Set(entries)].map((entry) => (
            <Chip
              key={entry}
              icon="close"
              label={entry}
              name={t('form.remove', { name: entry })}
              onPress={() =>
                update(
                  entries.filter((other) => other !== entry),
                  typing ? typed : '',
                )
              }
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
