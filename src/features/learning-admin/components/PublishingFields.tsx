import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SwitchField } from '@/components/form/ToggleField';
import { UploadField } from '@/features/admin/components/UploadField';
import { Cover } from '@/features/learning/components/Cover';
import { useSize } from '@/lib/layout';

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
  const isDesktop = useSize() === 'desktop';
  const coverUrl = useWatch({ control, name: 'coverUrl' as FieldPath<V> }) as Publishable['coverUrl'];
  return (
    <>
      <Card gap="xs">
        {isDesktop && <Cover url={coverUrl ?? null} icon="image-outline" />}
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
