import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/use-zod-form';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { fieldBox } from '@/components/Input';
import { Summary } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { colors, radius } from '@/styles';
import type { Draft } from '../request.vm';

type Props = FieldProps<Draft> & {
  chosen?: { title: string; subtitle?: string } | null;
  placeholder: string;
  leading: ReactNode;
  onClear?: () => void;
  picker: (close: () => void) => ReactNode;
};

/** A field that holds the id of something chosen in a picker. */
export function PickedField({
  control,
  name,
  chosen,
  placeholder,
  leading,
  onClear,
  picker,
  ...frame
}: Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const clearable = Boolean(value) && onClear;
  return (
    <Field {...frame} optional={Boolean(onClear)} error={error?.message}>
      <View style={[fieldBox.frame, error && fieldBox.invalid]}>
        <Touchable
          ref={ref}
          aria-label={`${frame.label}: ${chosen?.title ?? placeholder}`}
          aria-expanded={open}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={styles.choice}
        >
          <Summary
            title={placeholder}
            {...chosen}
            color={chosen ? undefined : colors.teal}
            leading={leading}
            trailing={!clearable && <Icon name="chevron-down" />}
          />
        </Touchable>
        {clearable && (
          <IconButton
            icon="close"
            color={colors.quiet}
            label={t('form.remove', { name: frame.label.toLowerCase() })}
            onPress={clearable}
          />
        )}
      </View>
      {open && picker(() => setOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, padding: 10, borderRadius: radius.field } });
