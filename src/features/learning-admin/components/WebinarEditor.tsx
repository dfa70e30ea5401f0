import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordEditor } from '@/features/admin/editor.vm';
import { formatTime } from '@domain/dates';
import { parseTypedTime } from '@domain/learning/schedule';
import { SCHEDULE_ZONES } from '@domain/learning/terms';
import { webinarEditSchema, type WebinarEdit } from '@domain/learning/webinar';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Grid';
import { optionsOf } from '@/components/options';
import { EditorPage } from '@/features/admin/components/EditorOf';
import { newId } from '@/lib/ids';
import { PublishingFields } from './PublishingFields';
import { VideoField } from './VideoField';

const blankWebinar = (): WebinarEdit => ({
  title: '',
  presenter: '',
  summary: '',
  day: '',
  time: '',
  timeZone: 'Australia/Sydney',
  durationMin: 60,
  cpdHours: 1,
  roomName: `plumbline-${newId().slice(0, 8)}`,
  recordingUrl: null,
  coverUrl: null,
  active: true,
});

const showTime = (held: string): string =>
  parseTypedTime(held) === held ? formatTime(`2000-01-01T${held}`) : held;

export function WebinarEditor({ saved }: { saved?: WebinarEdit & { id: string } }): ReactNode {
  const { t } = useTranslation('learning');
  const { form, leave } = useRecordEditor({
    collection: 'webinars',
    savedId: saved?.id,
    schema: webinarEditSchema,
    getDefaults: () => saved ?? blankWebinar(),
    savedMessage: t('admin.webinars.saved'),
  });
  const { control } = form;
  return (
    <EditorPage
      form={form}
      back={leave}
      side={<PublishingFields control={control} publishedHint={t('admin.webinarPublishedHint')} />}
      title={t(saved ? 'admin.editWebinar' : 'admin.addWebinar')}
      subtitle={saved?.title}
    >
      <Card title={t('admin.details')} gap="lg">
        <TextField control={control} name="title" label={t('admin.title')} />
        <TextField control={control} name="presenter" label={t('webinar.presenter')} />
        <TextField optional multiline control={control} name="summary" label={t('admin.summary')} />
      </Card>
      <Card title={t('admin.schedule')} gap="lg">
        <Grid min={220} most={2} gap="lg">
          <DateField control={control} name="day" label={t('admin.day')} />
          <TextField
            control={control}
            name="time"
            label={t('admin.time')}
            placeholder={t('admin.timePlaceholder')}
            read={(text) => parseTypedTime(text) ?? text}
            show={showTime}
          />
        </Grid>
        <SelectField
          control={control}
          name="timeZone"
          label={t('admin.timeZone')}
          hint={t('admin.zoneHint')}
          options={optionsOf(SCHEDULE_ZONES)}
        />
        <Grid min={110} most={2} gap="lg">
          <NumberField control={control} name="durationMin" label={t('admin.length')} unit="min" />
          <NumberField control={control} name="cpdHours" label={t('admin.hours')} unit="h" />
        </Grid>
      </Card>
      <Card title={t('admin.video')} gap="lg">
        <TextField
          control={control}
          name="roomName"
          label={t('admin.roomName')}
          hint={t('admin.roomHint')}
          autoCapitalize="none"
        />
        <VideoField optional control={control} name="recordingUrl" label={t('webinar.recorded')} />
      </Card>
    </EditorPage>
  );
}
