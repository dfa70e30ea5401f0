import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '@domain/assessments/template';
import { TEMPLATE_LIMITS } from '@domain/records/template';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/use-zod-form';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { colors } from '@/styles';

const FEWEST_OPTIONS = 2;

export function OptionsField({ form, item }: { form: Form<Template>; item: number }): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const { control } = form;
  const name = `items.${item}.options` as const;
  const { fields, append, remove } = useFieldArray({ control, name });

  function add(): void {
    const taken = (form.getValues(name) ?? []).map(({ points }) => points).filter(Number.isInteger);
    append({ label: '', points: Math.max(-1, ...taken) + 1 });
  }

  return (
    <>
      {fields.map(({ id }, place) => {
        const label = t('items.option', { number: place + 1 });
        return (
          <Row key={id} gap="sm" align="flex-start">
            <Column fill>
              <TextField control={control} name={`${name}.${place}.label`} label={label} />
            </Column>
            <View style={styles.points}>
              <NumberField
                control={control}
                name={`${name}.${place}.points`}
                label={t('items.points')}
                aria-label={t('items.pointsFor', { number: place + 1 })}
              />
            </View>
            <View style={styles.remove}>
              <IconButton
                icon="close"
                color={colors.quiet}
                label={t('common:form.remove', { name: label })}
                disabled={fields.length <= FEWEST_OPTIONS}
                onPress={() => remove(place)}
              />
            </View>
          </Row>
        );
      })}
      {fields.length < TEMPLATE_LIMITS.options && (
        <Row>
          <Button variant="text" icon="plus" label={t('items.addOption')} onPress={add} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  points: { width: '24%', minWidth: 64, maxWidth: 140 },
  remove: { paddingTop: 30, marginHorizontal: -8 },
});
