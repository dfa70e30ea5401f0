import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NOT_BANDED } from '@domain/assessments/bands';
import type { Evaluation } from '@domain/assessments/evaluate';
import type { Instrument } from '@domain/assessments/instrument';
import { bandScale } from '@domain/assessments/scale';
import { formatScore, shortBand } from '@domain/assessments/summary';
import { Pill, type PillProps } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { BandScale } from '@/ui-kit/BandScale';
import { joinDetails } from '@domain/text';
import { useWorksheetState } from '../../worksheet.store';
import { Subtotals } from '../Subtotals';

type Props = {
  instrument: Instrument;
  /** With the scale and subtotals, where there is room. */ roomy?: boolean;
};

/** Where an unfinished or unsaved form stands. Its band is only ever shown as provisional. */
export function ScoreSoFar({ instrument, evaluation, roomy }: Props & { evaluation: Evaluation }): ReactNode {
  const { t } = useTranslation('assessments');
  const { outcome, total, progress, possible, subtotals } = evaluation;
  const score = outcome?.score ?? total;

  function verdict(): PillProps | undefined {
    const band = outcome?.band;
    if (band && band !== NOT_BANDED)
      return { label: roomy ? (band.long ?? band.label) : shortBand(instrument, band), tone: band.tone };
    if (subtotals.length > 0 && !roomy)
      return { label: joinDetails(...subtotals.map((part) => `${part.label} ${part.score}`)), tone: 'brand' };
    const [from, to] = possible.map((end) => shortBand(instrument, end).toLowerCase());
    if (!from || progress.answered === 0) return undefined;
    return { label: t('running.provisional', { band: to ? t('running.between', { from, to }) : from }) };
  }

  const pill = verdict();
  const scale = roomy && bandScale(instrument, outcome ? { score, band: outcome.band.key } : undefined);
  return (
    <Column role="status" aria-label={t('running.title')}>
      <Row wrap={roomy} gap="sm" justify="space-between">
        <Row gap="sm" style={styles.count}>
          {score !== null && <Text variant={roomy ? 'score' : 'page'}>{formatScore(instrument, score)}</Text>}
          <Column gap="none">
            {score !== null && (
              <Text strong style={styles.unit}>
                {outcome ? instrument.unit : t('running.soFar')}
              </Text>
            )}
            <Text variant={score === null ? 'item' : 'caption'} quiet={score !== null}>
              {t('running.answered', progress)}
            </Text>
          </Column>
        </Row>
        {pill && <Pill {...pill} />}
      </Row>
      {scale && <BandScale {...scale} />}
      {roomy && <Subtotals subtotals={subtotals} />}
    </Column>
  );
}

export function RunningScore(props: Props): ReactNode {
  return <ScoreSoFar {...props} evaluation={useWorksheetState(({ evaluation }) => evaluation)} />;
}

const styles = StyleSheet.create({ count: { minHeight: 38 }, unit: { lineHeight: 19 } });
