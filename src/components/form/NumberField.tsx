import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { parseTypedNumber } from '@domain/numbers';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

/** Gives the form a number, or null when blank. */
export function NumberField<V extends FieldValues>({
  unit,
  ...field
}: TextFieldProps<V> & { unit?: string }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      read={(text) => (text.trim() === '' ? null : (parseTypedNumber(text, unit) ?? text))}
      trailing={
        unit !== undefined && (
          <Text quiet style={styles.unit}>
            {unit}
          </Text>
        )
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ unit: { flexShrink: 0, paddingRight: 14 } });
