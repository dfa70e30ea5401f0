import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIM_ITEMS } from '@domain/assessments/instruments/fim';
import type { Assessment } from '@domain/assessments/record';
import { assessmentDay } from '@domain/assessments/summary';
import { formatDay } from '@domain/dates';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { RadarChart } from '@/ui-kit/RadarChart';

const TOP_LEVEL = 7;

const levelsOf = ({ answers }: Assessment): number[] => FIM_ITEMS.map(({ key }) => Number(answers[key]));

export function FimProfile({
  assessment,
  previous,
}: {
  assessment: Assessment;
  previous?: Assessment;
}): ReactNode {
  const { t } = useTranslation('assessments');
  const isDesktop = useSize() === 'desktop';
  const levels = levelsOf(assessment);
  const earlier = previous && levelsOf(previous);
  const words = FIM_ITEMS.map(({ label: name }, place) =>
    t(earlier ? 'result.profileItemWas' : 'result.profileItem', {
      name,
      level: levels[place],
      earlier: earlier?.[place],
    }),
  );
  return (
    <Card title={t('result.profile')}>
      <RadarChart
        label={words.join('; ')}
        names={FIM_ITEMS.map(({ short }) => short)}
        values={levels}
        earlier={earlier}
        max={TOP_LEVEL}
        height={isDesktop ? 340 : 240}
      />
      {previous && (
        <Row wrap gap="sm" justify="center">
          <Pill tone="brand" icon="minus-thick" label={formatDay(assessmentDay(assessment))} />
          <Pill icon="dots-horizontal" label={formatDay(assessmentDay(previous))} />
        </Row>
      )}
      <Text variant="caption" quiet>
        {t('result.profileReading')}
      </Text>
    </Card>
  );
}
