import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AUDIENCE_COUNTRIES,
  AUDIENCE_GROUPS,
  LONGEST_ANNOUNCEMENT,
  regionsIn,
} from '@domain/admin/announcements';
import { REGIONS } from '@domain/regions';
import { PROFESSIONS } from '@domain/terms';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { TextField } from '@/components/form/TextField';
import { optionsOf } from '@/components/options';
import { useComposer } from '@/features/admin/announcement.vm';
import { AnnouncementPreview } from '@/features/admin/components/AnnouncementPreview';
import { EditorPage } from '@/features/admin/components/EditorOf';

export default function AdminAnnounce(): ReactNode {
  const { t } = useTranslation('admin');
  const { form, audience, reach, leave } = useComposer();
  const { control } = form;
  const regions = regionsIn(audience.country).map((value) => ({ value, label: REGIONS[value] }));
  return (
    <EditorPage
      form={form}
      back={leave}
      title={t('announcements.new')}
      submitLabel={reach ? t('announcements.sendTo', { count: reach.recipients }) : t('announcements.send')}
      side={<AnnouncementPreview control={control} audience={audience} reach={reach} />}
    >
      <Card title={t('announcements.words')} gap="lg">
        <TextField control={control} name="title" label={t('announcements.title')} />
        <TextField
          control={control}
          name="body"
          label={t('announcements.message')}
          hint={t('announcements.messageHint', { most: LONGEST_ANNOUNCEMENT })}
          multiline
          numberOfLines={5}
        />
      </Card>
      <Card title={t('announcements.audience')} gap="lg">
        <ChipsField
          control={control}
          name="audience.group"
          label={t('announcements.who')}
          options={optionsOf(AUDIENCE_GROUPS)}
        />
        <ChipsField
          control={control}
          name="audience.country"
          label={t('announcements.where')}
          options={optionsOf(AUDIENCE_COUNTRIES)}
        />
        {regions.length > 0 && (
          <ChipsField
            control={control}
            name="audience.regions"
            label={t('announcements.regions')}
            options={regions}
            several
            optional
          />
        )}
        <ChipsField
          control={control}
          name="audience.professions"
          label={t('announcements.professions')}
          options={optionsOf(PROFESSIONS)}
          several
          optional
        />
      </Card>
    </EditorPage>
  );
}
