import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { yearDates, yearName } from '@domain/cpd/year';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { colors } from '@/styles';
import type { CpdLog } from '../log.vm';
import { FirstFew } from './FirstFew';
import { YearRing } from './YearRing';

type Props = Pick<CpdLog, 'years'> & { onChooseYear: (startYear: number) => void };

export function YearList({ years, onChooseYear }: Props): ReactNode {
  const { t } = useTranslation('cpd');
  return (
    <Card title={t('years.title')}>
      <FirstFew most={5}>
        {years.map(({ year, hours, rules }) => (
          <ListRow
            key={year.startYear}
            title={yearName(year)}
            subtitle={yearDates(year)}
            leading={
              <YearRing size={40} hours={hours} target={rules.targetHours}>
                {hours >= (rules.targetHours ?? Infinity) && (
                  <Icon name="check-bold" size={16} color={colors.teal} />
                )}
              </YearRing>
            }
            trailing={<Pill label={t('hoursShort', { hours })} />}
            onPress={() => onChooseYear(year.startYear)}
          />
        ))}
      </FirstFew>
    </Card>
  );
}
