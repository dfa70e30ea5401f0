import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { Builder } from '@/features/templates/components/Builder';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

export default function EditTemplate({ route }: ScreenProps<'EditTemplate'>): ReactNode {
  const { t } = useTranslation('templates');
  const template = useRecord('templates', route.params.templateId);
  if (template.data) return <Builder key={template.data.id} editing={template.data} />;
  return <LoadingPage width="form" title={t('edit')} query={template} />;
}
