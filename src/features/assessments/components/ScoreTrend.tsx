import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { historyOf, inOrder } from '@domain/assessments/history';
import { instrumentOf } from '@domain/assessments/instruments';
import type { Assessment } from '@domain/assessments/record';
import { trendOf } from '@domain/assessments/scale';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TrendChart } from '@/ui-kit/TrendChart';

type Props = {
  assessments: Assessment[];
  height?: number;
  /** Follows the line on how to read it. */ note?: string;
};

/** A card that charts the newest completed assessment's series. Nothing for an instrument without a score. */
export function ScoreTrend({ assessments, height, note }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const latest = inOrder(assessments).at(-1);
  const trend = latest && trendOf(historyOf(latest, assessments));
  if (!trend) return null;
  const { name, reading } = instrumentOf(latest);
  const title = t('result.overTime', { name });
  const caption = [reading, note].filter(Boolean).join(' ');
  return (
    <Card title={title}>
      <TrendChart {...trend} label={title} height={height} />
      {caption !== '' && (
        <Text variant="caption" quiet>
          {caption}
        </Text>
      )}
    </Card>
  );
}
