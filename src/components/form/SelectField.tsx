import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, space } from '@/styles';
import { Icon } from '../Icon';
import { fieldBox } from '../Input';
import type { Option } from '../options';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import type { FieldProps } from './use-zod-form';

/** One of many options, chosen in a sheet. An optional one can go back to null. */
export function SelectField<V extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: FieldProps<V> & { options: Option<string | number>[] }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field {...frame} error={error?.message}>
      <Touchable
        ref={ref}
        aria-label={`${frame.label}: ${chosen ?? t('form.choose')}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[fieldBox.frame, styles.select, error && fieldBox.invalid]}
      >
        <Text fill color={chosen ? colors.ink : colors.placeholder} style={styles.value}>
          {chosen ?? t('form.choose')}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <OptionSheet
          title={frame.label}
          options={frame.optional && chosen ? [{ value: '', label: t('form.none') }, ...options] : options}
          value={value}
          onChoose={(next) => onChange(next === '' ? null : next)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  select: { paddingHorizontal: 14, paddingVertical: space.xs },
  value: { fontSize: 16 },
});
