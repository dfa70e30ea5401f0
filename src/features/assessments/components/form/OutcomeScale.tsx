import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { BandScale } from '@/ui-kit/BandScale';
import type { Instrument } from '@domain/assessments/instrument';
import { bandScale } from '@domain/assessments/scale';
import { useWorksheetState } from '../../worksheet.store';

/** The band scale of a fully answered form. On a desktop, `RunningScore` shows it instead. */
export function OutcomeScale({ instrument }: { instrument: Instrument }): ReactNode {
  const outcome = useWorksheetState(({ evaluation }) => evaluation.outcome);
  const scale = outcome && bandScale(instrument, { score: outcome.score, band: outcome.band.key });
  const { t } = useTranslation('assessments');
  return (
    scale && (
      <Card title={t('running.scale')} gap="sm">
        <BandScale {...scale} />
      </Card>
    )
  );
}
