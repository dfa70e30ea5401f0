import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subtotal } from '@domain/assessments/evaluate';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Bar } from '@/ui-kit/Progress';

export function Subtotals({
  subtotals,
  earlier,
}: {
  subtotals: Subtotal[];
  earlier?: Subtotal[];
}): ReactNode {
  const { t } = useTranslation('assessments');
  if (subtotals.length === 0) return null;
  return (
    <Row gap="lg" align="flex-start">
      {subtotals.map(({ label, score, max }, place) => (
        <Column key={label} fill gap="xs">
          <Text variant="caption" strong quiet>
            {label}
          </Text>
          <Text variant="section">
            {score}{' '}
            <Text variant="caption" quiet>
              {t('result.outOf', { max })}
            </Text>
          </Text>
          <Bar label={label} fraction={score / max} />
          {earlier && (
            <Text variant="caption" quiet>
              {t('form.lastTimeWas', { answer: earlier[place]?.score })}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}
