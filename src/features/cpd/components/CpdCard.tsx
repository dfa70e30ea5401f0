import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { totalHours } from '@domain/cpd/entries';
import { cpdRules, within, yearOf } from '@domain/cpd/year';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { useRecords } from '@/lib/sync';
import { YearRing } from './YearRing';

export function CpdCard(): ReactNode {
  const { t } = useTranslation('cpd');
  const navigation = useAppNavigation();
  const { startMonth, targetHours: target } = cpdRules(useMe());
  const entries = useRecords('cpd').data;
  const hours = totalHours(within(entries ?? [], yearOf(useToday(), startMonth)));
  return (
    <Card gap="sm" style={styles.card} onPress={() => navigation.navigate('Cpd')}>
      <Text strong quiet>
        {t('thisYear')}
      </Text>
      <Row wrap gap="sm" style={styles.figure}>
        <YearRing size={52} hours={hours} target={target} />
        <Column gap="none">
          <Text variant="page">{entries ? hours : '–'}</Text>
          <Text variant="caption" quiet>
            {target ? t('ofTarget', { target }) : t('unit', { count: hours })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, figure: { columnGap: 10 } });
