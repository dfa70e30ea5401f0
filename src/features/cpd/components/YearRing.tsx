import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HOURS_BADGES } from '@domain/cpd/badges';
import { Ring } from '@/ui-kit/Progress';

type Props = { hours: number; target?: number; size: number; children?: ReactNode };

/** Without a target it fills toward the year's highest badge. */
export function YearRing({ hours, target = HOURS_BADGES.hours_20, ...ring }: Props): ReactNode {
  const { t } = useTranslation('cpd');
  return <Ring {...ring} fraction={hours / target} label={t('progress', { hours, target })} />;
}
