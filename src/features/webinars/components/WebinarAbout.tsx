import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Webinar } from '@domain/learning/webinar';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function WebinarAbout({ webinar: { summary } }: { webinar: Webinar }): ReactNode {
  const { t } = useTranslation('learning');
  if (!summary) return null;
  return (
    <Card title={t('webinar.about')} gap="sm">
      <Text selectable>{summary}</Text>
    </Card>
  );
}
