import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { NOT_BANDED } from '@domain/assessments/bands';
import { changeSince } from '@domain/assessments/change';
import { subtotalsOf } from '@domain/assessments/evaluate';
import type { Explanation } from '@domain/assessments/explain';
import type { Assessment } from '@domain/assessments/record';
import { bandScale } from '@domain/assessments/scale';
import { summarise } from '@domain/assessments/summary';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { tones, type Tone } from '@/styles';
import { BandScale } from '@/ui-kit/BandScale';
import { Subtotals } from '../Subtotals';

const ARROWS = { up: 'trending-up', down: 'trending-down', level: 'trending-neutral' } as const;

const BAND_ICONS: Record<Tone, IconName> = {
  good: 'check-circle-outline',
  brand: 'check-circle-outline',
  mild: 'information-outline',
  neutral: 'information-outline',
  caution: 'alert-circle-outline',
  high: 'alert-outline',
  severe: 'alert-octagon-outline',
};

function SinceLastTime({
  assessment,
  previous,
}: {
  assessment: Assessment;
  previous: Assessment;
}): ReactNode {
  const { direction, headline, detail, tone, note } = changeSince(assessment, previous, useToday());
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={ARROWS[direction]} color={tones[tone].text} />
      <Column fill gap="none">
        <Row wrap gap="none">
          <Text strong>{headline}: </Text>
          <Text>{detail}</Text>
        </Row>
        {note !== undefined && (
          <Text variant="caption" quiet>
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

type Props = { assessment: Assessment; previous?: Assessment; explanation: Explanation };

export function ScoreCard({ assessment, previous, explanation }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const { instrument, subtotals } = explanation;
  const { score, unit, band, tone } = summarise(assessment);
  const scale = bandScale(instrument, assessment);
  return (
    <Card>
      <Row role="group" aria-label={t('result.score')} wrap justify="space-between">
        {score === undefined ? (
          <>
            <IconTile icon={BAND_ICONS[tone]} tone={tone} size={56} />
            <Text variant="section" fill color={tones[tone].text} style={styles.pathway}>
              {band}
            </Text>
          </>
        ) : (
          <>
            <Row gap="sm" align="baseline">
              <Text variant="score">{score}</Text>
              <Text quiet>{unit}</Text>
            </Row>
            {explanation.band !== NOT_BANDED && (
              <Pill large label={band} tone={tone} icon={BAND_ICONS[tone]} />
            )}
          </>
        )}
      </Row>
      {scale && <BandScale {...scale} />}
      <Subtotals subtotals={subtotals} earlier={previous && subtotalsOf(instrument, previous.answers)} />
      {instrument.caveat !== undefined && (
        <Text variant="caption" quiet>
          {instrument.caveat}
        </Text>
      )}
      {previous && (
        <>
          <Divider bold />
          <SinceLastTime assessment={assessment} previous={previous} />
        </>
      )}
    </Card>
  );
}

// Wide enough for "prevention/treatment", which would otherwise break mid-word.
const styles = StyleSheet.create({ pathway: { minWidth: 228 } });
