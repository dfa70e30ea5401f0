import type { ReactNode } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Template } from '@domain/assessments/template';
import { TEMPLATE_LIMITS } from '@domain/records/template';
import { keysOf } from '@domain/terms';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { SwitchField } from '@/components/form/ToggleField';
import type { Form } from '@/components/form/use-zod-form';
import { OrderButtons } from '@/components/OrderButtons';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { blankItem } from '../builder.vm';
import { OptionsField } from './OptionsField';

const KIND_ICONS = { choice: 'radiobox-marked', number: 'numeric', text: 'text' } as const;

function NumberRules({ control, item }: { control: Control<Template>; item: number }): ReactNode {
  const { t } = useTranslation('templates');
  return (
    <>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <NumberField control={control} name={`items.${item}.min`} label={t('items.min')} placeholder="0" />
        </Column>
        <Column fill>
          <NumberField control={control} name={`items.${item}.max`} label={t('items.max')} />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name={`items.${item}.unit`}
            label={t('items.unit')}
            autoCapitalize="none"
          />
        </Column>
      </Row>
      <SwitchField
        control={control}
        name={`items.${item}.scored`}
        label={t('items.scored')}
        hint={t('items.scoredHint')}
      />
    </>
  );
}

export function ItemsField({ form }: { form: Form<Template> }): ReactNode {
  const { t } = useTranslation('templates');
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const error = useFormState({ control, name: 'items' }).errors.items;
  return (
    <Section title={t('items.title')}>
      {fields.map(({ id, kind }, place) => {
        const name = t('items.name', { number: place + 1 });
        const order = (
          <OrderButtons
            name={name}
            place={place}
            count={fields.length}
            onMove={(to) => move(place, to)}
            onRemove={() => remove(place)}
          />
        );
        return (
          <Column key={id} role="group" aria-label={name}>
            <Card title={`${place + 1}. ${t(`items.kind.${kind}`)}`} action={order}>
              <TextField
                control={control}
                name={`items.${place}.label`}
                label={t('items.question')}
                hint={kind === 'text' ? t('items.textHint') : undefined}
              />
              {kind === 'choice' && <OptionsField key={place} form={form} item={place} />}
              {kind === 'number' && <NumberRules control={control} item={place} />}
            </Card>
          </Column>
        );
      })}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < TEMPLATE_LIMITS.items && (
        <Row wrap gap="sm">
          {keysOf(KIND_ICONS).map((kind) => (
            <Button
              key={kind}
              fill
              compact
              variant="outline"
              icon={KIND_ICONS[kind]}
              label={t(`items.add.${kind}`)}
              onPress={() => append(blankItem(kind))}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}
