import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Explanation } from '@domain/assessments/explain';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles';

export function FindingsCard({ findings }: Pick<Explanation, 'findings'>): ReactNode {
  const { t } = useTranslation('assessments');
  if (findings.length === 0) return null;
  return (
    <Card title={t('result.findings')}>
      {findings.map(({ label, text }, place) => (
        <Column key={place} gap="none">
          <Text strong>{label}</Text>
          <Text quiet>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}

export function ConsiderCard({ consider }: Pick<Explanation, 'consider'>): ReactNode {
  const { t } = useTranslation('assessments');
  if (consider.length === 0) return null;
  return (
    <Card title={t('result.consider')} gap="sm">
      {consider.map((prompt) => (
        <Row key={prompt} gap="xs" align="flex-start">
          <Icon name="circle-medium" color={colors.tealBright} />
          <Text fill>{prompt}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function NotesCard({ notes }: { notes?: string | null }): ReactNode {
  const { t } = useTranslation('assessments');
  if (!notes?.trim()) return null;
  return (
    <Card title={t('form.notes')} gap="sm">
      <Text selectable>{notes}</Text>
    </Card>
  );
}

export function SourceCard({ instrument, limits }: Pick<Explanation, 'instrument' | 'limits'>): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <Card title={t('result.source')} gap="sm">
      {[instrument.source, ...limits].map((line) => (
        <Text key={line} variant="caption" quiet>
          {line}
        </Text>
      ))}
    </Card>
  );
}
