import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEASURES, type LatestMeasures, type Measure } from '@domain/clients/measures';
import { formatShortDay } from '@domain/dates';
import type { IconName } from '@/components/Icon';
import { useToday } from '@/lib/clock';
import { MetricCard } from '@/ui-kit/MetricCard';

const ICONS: Record<Measure, IconName> = {
  heightCm: 'human-male-height',
  weightKg: 'weight-kilogram',
  seatWidthCm: 'arrow-expand-horizontal',
  seatDepthCm: 'ruler',
};

export function MeasureCard({ measure, latest }: { measure: Measure; latest: LatestMeasures }): ReactNode {
  const { t } = useTranslation('clients');
  const today = useToday();
  const { label, unit } = MEASURES[measure];
  const taken = latest[measure];
  if (!taken)
    return <MetricCard icon={ICONS[measure]} title={label} pill={{ label: t('fields.notRecorded') }} />;
  return (
    <MetricCard
      icon={ICONS[measure]}
      title={label}
      pill={{ label: formatShortDay(taken.takenAt, today) }}
      value={String(taken.value)}
      unit={unit}
    />
  );
}
