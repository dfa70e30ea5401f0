import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SwitchField } from '@/components/form/ToggleField';
import { UploadField } from '@/features/admin/components/UploadField';

type Publishable = { active: boolean; coverUrl?: string | null };

/** The Published switch and the cover image, shared by the course and webinar editors. */
export function PublishingFields<V extends Publishable>({
  control,
  publishedHint,
}: {
  control: Control<V>;
  publishedHint: string;
}): ReactNode {
  const { t } = useTranslation('learning');
  return (
    <>
      <Card title={t('admin.status')} gap="xs">
        <SwitchField
          control={control}
          name={'active' as FieldPath<V>}
          label={t('admin.published')}
          hint={publishedHint}
        />
      </Card>
      <Card>
        <UploadField
          optional
          kind="picture"
          control={control}
          name={'coverUrl' as FieldPath<V>}
          label={t('admin.cover')}
          hint={t('admin.coverHint')}
        />
      </Card>
    </>
  );
}
