import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordEditor } from '@/features/admin/editor.vm';
import { COURSE_BADGES } from '@domain/cpd/badges';
import { courseEditSchema, type CourseEdit } from '@domain/learning/course';
import { COURSE_KINDS, SUBJECTS } from '@domain/learning/terms';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Grid';
import { optionsOf } from '@/components/options';
import { EditorPage } from '@/features/admin/components/EditorOf';
import { useRemoval } from '../removal.vm';
import { blankLesson, LessonsField } from './LessonsField';
import { PublishingFields } from './PublishingFields';

const blankCourse = (): CourseEdit => ({
  title: '',
  kind: 'module',
  subject: 'seating',
  summary: '',
  cpdHours: 1,
  coverUrl: null,
  badgeId: null,
  active: false,
  lessons: [blankLesson()],
});

export function CourseEditor({ saved }: { saved?: CourseEdit & { id: string } }): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const { form, leave } = useRecordEditor({
    collection: 'courses',
    savedId: saved?.id,
    schema: courseEditSchema,
    getDefaults: () => saved ?? blankCourse(),
    savedMessage: t('admin.courses.saved'),
  });
  const remove = useRemoval('courses');
  const { control } = form;
  return (
    <EditorPage
      form={form}
      back={leave}
      side={<PublishingFields control={control} publishedHint={t('admin.coursePublishedHint')} />}
      title={t(saved ? 'admin.editCourse' : 'admin.addCourse')}
      subtitle={saved?.title}
      beside={
        saved && <Button variant="dangerOutline" label={t('common:delete')} onPress={() => remove(saved)} />
      }
    >
      <Card title={t('admin.details')} gap="lg">
        <TextField control={control} name="title" label={t('admin.title')} />
        <TextField optional multiline control={control} name="summary" label={t('admin.summary')} />
        <ChipsField
          control={control}
          name="subject"
          label={t('shelf.subject')}
          options={optionsOf(SUBJECTS)}
        />
        <Grid min={195} most={3} gap="lg">
          <ChipsField
            control={control}
            name="kind"
            label={t('admin.kind')}
            options={optionsOf(COURSE_KINDS)}
          />
          <NumberField control={control} name="cpdHours" label={t('admin.hours')} unit="h" />
          <SelectField
            optional
            control={control}
            name="badgeId"
            label={t('admin.badge')}
            options={optionsOf(COURSE_BADGES)}
          />
        </Grid>
      </Card>
      <LessonsField form={form} />
    </EditorPage>
  );
}
