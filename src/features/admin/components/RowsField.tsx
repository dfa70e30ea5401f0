import type { ReactNode } from 'react';
import {
  get,
  useFieldArray,
  useFormState,
  type Control,
  type FieldArray,
  type FieldArrayPath,
  type FieldError as FieldProblem,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/Field';
import { OrderButtons } from '@/components/OrderButtons';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { colors, radius, space } from '@/styles';

type Props<V extends FieldValues, Name extends FieldArrayPath<V>> = {
  control: Control<V>;
  name: Name;
  /** Such as "Lesson 2", from a number that starts at 1. */
  rowName: (number: number) => string;
  addLabel: string;
  blank: () => FieldArray<V, Name>;
  most: number;
  /** For rows of a field or two, which then share a line with their buttons where there is room. */
  inline?: boolean;
  /** A row's fields, named as in `lessons.${index}.title`. */
  children: (index: number) => ReactNode;
};

/** Repeating rows that can be added, moved and removed. */
export function RowsField<V extends FieldValues, Name extends FieldArrayPath<V>>({
  control,
  name,
  rowName,
  addLabel,
  blank,
  most,
  inline,
  children,
}: Props<V, Name>): ReactNode {
  const { fields, append, move, remove } = useFieldArray({ control, name, keyName: 'rowKey' });
  const error = get(useFormState({ control }).errors, name) as FieldProblem | undefined;
  const onOneLine = useSize() !== 'phone' && inline;
  return (
    <Column>
      {fields.map(({ rowKey }, index) => {
        const title = rowName(index + 1);
        const buttons = (
          <OrderButtons
            name={title}
            place={index}
            count={fields.length}
            onMove={(to) => move(index, to)}
            onRemove={() => remove(index)}
          />
        );
        return onOneLine ? (
          <Row key={rowKey} role="group" aria-label={title} align="flex-start" gap="xs">
            <Column fill>{children(index)}</Column>
            <Column style={styles.besideInputs}>{buttons}</Column>
          </Row>
        ) : (
          <Column key={rowKey} role="group" aria-label={title} gap="xs" style={styles.box}>
            <Row style={styles.heading}>
              <Text strong fill color={colors.teal}>
                {title}
              </Text>
              {buttons}
            </Row>
            <Column>{children(index)}</Column>
          </Column>
        );
      })}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < most && (
        <Row>
          <Button compact variant="tonal" icon="plus" label={addLabel} onPress={() => append(blank())} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    paddingTop: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tealMist,
  },
  heading: { marginRight: -space.sm },
  besideInputs: { paddingTop: 30 },
});
