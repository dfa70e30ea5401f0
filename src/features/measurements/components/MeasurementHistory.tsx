import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { latestMeasures, MEASURES } from '@domain/clients/measures';
import { dayOf } from '@domain/dates';
import { keysOf } from '@domain/terms';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Column } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { useAppNavigation } from '@/lib/routes';
import type { Local } from '@/lib/sync';
import { TrendChart } from '@/ui-kit/TrendChart';
import { TimelineCard } from '../../clients/components/TimelineCard';
import { useTimeline } from '../../clients/timeline.vm';
import { MeasureCard } from './MeasureCard';

type Props = { clientId: string; measurements: Local<'measurements'>[] };

export function MeasurementHistory({ clientId, measurements }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const entries = useTimeline({ measurements });
  const add = {
    label: t('measure.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('Measurement', { clientId }),
  } as const;
  if (measurements.length === 0)
    return (
      <EmptyView icon="ruler" title={t('measure.emptyTitle')} body={t('measure.emptyBody')} action={add} />
    );

  const latest = latestMeasures(measurements);
  const weights = [...measurements]
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
    .flatMap(({ takenAt, weightKg }) => (weightKg == null ? [] : { day: dayOf(takenAt), value: weightKg }));
  const charted = weights.length > 1;
  return (
    <Column>
      <Grid min={132} most={4}>
        {keysOf(MEASURES).map((measure) => (
          <MeasureCard key={measure} measure={measure} latest={latest} />
        ))}
      </Grid>
      <Grid ragged min={330} most={charted ? 2 : 1}>
        <TimelineCard
          title={t('measure.history')}
          entries={entries}
          action={<Button variant="text" {...add} />}
        />
        {charted && (
          <Card title={t('measure.weightOverTime')}>
            <TrendChart
              label={t('measure.weightOverTime')}
              points={weights}
              unit={MEASURES.weightKg.unit}
              height={240}
            />
          </Card>
        )}
      </Grid>
    </Column>
  );
}
