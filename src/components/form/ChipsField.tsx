import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import type { Option } from '../options';
import { Row } from '../Stack';
import { Field } from './Field';
import type { FieldProps } from './use-zod-form';

type Props<V extends FieldValues> = FieldProps<V> & {
  options: Option[];
  /** The value is then a list. */ several?: boolean;
};

/** A few options, all in view. */
export function ChipsField<V extends FieldValues>({
  control,
  name,
  options,
  several,
  ...frame
}: Props<V>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const chosen: string[] = several ? (field.value ?? []) : [field.value];

  function choose(value: string): void {
    const wasChosen = chosen.includes(value);
    if (several) field.onChange(wasChosen ? chosen.filter((other) => other !== value) : [...chosen, value]);
    else field.onChange(wasChosen && frame.optional ? null : value);
  }

  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Row wrap gap="sm" role={several ? 'group' : 'radiogroup'} aria-label={frame.label}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role={several ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            selected={chosen.includes(value)}
            onPress={() => choose(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
