import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
import { Builder } from '@/features/templates/components/Builder';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

export default function EditTemplate({ route }: ScreenProps<'EditTemplate'>): ReactNode {
  const { t } = useTranslation('templates');
  const template = useRecord('templates', route.params.templateId);
  if (template.data) return <Builder key={template.data.id} editing={template.data} />;
  return (
    <Page back width="form" title={t('edit')}>
      <Awaiting query={template} />
    </Page>
  );
}
