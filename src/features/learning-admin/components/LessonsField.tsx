import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MOST, type Block, type CourseEdit, type Lesson } from '@domain/learning/course';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { FieldError } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/use-zod-form';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { OrderButtons } from '@/components/OrderButtons';
import { RowsField } from '@/features/admin/components/RowsField';
import { newId } from '@/lib/ids';
import { radius, TOUCH_TARGET } from '@/styles';
import { BlockFields } from './BlockFields';

export const blankLesson = (): Lesson => ({
  id: newId(),
  title: '',
  minutes: 10,
  blocks: [{ kind: 'text', text: '' }],
});

type CardProps = {
  form: Form<CourseEdit>;
  place: number;
  open: boolean;
  onToggle: () => void;
  buttons: ReactNode;
};

function LessonCard({ form, place, open, onToggle, buttons }: CardProps): ReactNode {
  const { t } = useTranslation('learning');
  const { control } = form;
  const name = `lessons.${place}` as const;
  const title = useWatch({ control, name: `${name}.title` });
  const hasErrors = Boolean(useFormState({ control }).errors.lessons?.[place]);
  return (
    <Card selected={open}>
      <Row wrap gap="xs" justify="flex-end">
        <Touchable aria-expanded={open} onPress={onToggle} style={styles.opener}>
          <Summary
            leading={
              <IconTile icon={open ? 'chevron-up' : 'chevron-down'} tone={hasErrors ? 'severe' : 'brand'} />
            }
            title={title || t('admin.untitled')}
            subtitle={t('admin.lessonNumber', { number: place + 1 })}
          />
        </Touchable>
        {buttons}
      </Row>
      {hasErrors && !open && <FieldError message={t('admin.needsCorrecting')} />}
      {open && (
        <>
          <TextField control={control} name={`${name}.title`} label={t('admin.lessonTitle')} />
          <NumberField
            control={control}
            name={`${name}.minutes`}
            label={t('admin.lessonMinutes')}
            unit="min"
          />
          <RowsField
            control={control}
            name={`${name}.blocks`}
            rowName={(number) => t('admin.partNumber', { number })}
            addLabel={t('admin.addPart')}
            // A part has no kind until one is chosen, and the schema refuses it until then.
            blank={() => ({}) as Block}
            most={MOST.blocks}
          >
            {(block) => <BlockFields form={form} name={`${name}.blocks.${block}`} />}
          </RowsField>
        </>
      )}
    </Card>
  );
}

/** Lessons are folded away until opened, which keeps a long course quick to type in and easy to reorder. */
export function LessonsField({ form }: { form: Form<CourseEdit> }): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'lessons', keyName: 'rowKey' });
  const error = useFormState({ control }).errors.lessons;
  const [opened, setOpened] = useState(fields.length === 1 ? fields.map(({ id }) => id) : []);

  const toggle = (id: string): void =>
    setOpened(opened.includes(id) ? opened.filter((other) => other !== id) : [...opened, id]);

  function add(): void {
    const lesson = blankLesson();
    append(lesson);
    toggle(lesson.id);
  }

  async function askToRemove(place: number, name: string): Promise<void> {
    const question = { title: t('admin.deleteTitle', { title: name }), body: t('admin.removeLesson') };
    if (await confirm({ ...question, action: t('common:delete'), destructive: true })) remove(place);
  }

  return (
    <Section title={t('course.lessons')}>
      <Text quiet>{t('admin.lessonsHint')}</Text>
      {fields.map(({ rowKey, id }, place) => {
        const name = t('admin.lessonNumber', { number: place + 1 });
        return (
          <LessonCard
            // The fields inside are named by their place, so they start afresh when it changes.
            key={`${rowKey} ${place}`}
            form={form}
            place={place}
            open={opened.includes(id)}
            onToggle={() => toggle(id)}
            buttons={
              <OrderButtons
                name={name}
                place={place}
                count={fields.length}
                onMove={(to) => move(place, to)}
                onRemove={() => askToRemove(place, name)}
              />
            }
          />
        );
      })}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < MOST.lessons && (
        <Button variant="outline" icon="plus" label={t('admin.addLesson')} onPress={add} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    minWidth: 200,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
