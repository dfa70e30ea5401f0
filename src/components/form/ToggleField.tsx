import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceRow } from '../ChoiceRow';
import { Column } from '../Stack';
import { SwitchRow } from '../SwitchRow';
import { FieldError } from './Field';
import type { FieldProps } from './use-zod-form';

export function CheckField<V extends FieldValues>({ control, name, label, hint }: FieldProps<V>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column gap="xs">
      <ChoiceRow
        ref={ref}
        role="checkbox"
        label={label}
        detail={hint}
        checked={Boolean(value)}
        onPress={() => onChange(!value)}
      />
      <FieldError message={error?.message} />
    </Column>
  );
}

export function SwitchField<V extends FieldValues>({ control, name, label, hint }: FieldProps<V>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} detail={hint} value={Boolean(value)} onChange={onChange} />;
}
