import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '@domain/dates';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { NewAssessmentSheet } from '../../assessments/components/NewAssessmentSheet';
import { Bell } from '../../notifications/components/Bell';
import { useAgenda } from '../agenda.vm';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function useWorkload(): string {
  const { t } = useTranslation('home');
  const { data, hasClients } = useAgenda();
  if (!hasClients) return t('welcome');
  if (!data) return ' ';
  const due = data.due.length > 0 && t('due', { count: data.due.length });
  const drafts = data.drafts.length > 0 && t('drafts', { count: data.drafts.length });
  return due && drafts ? t('both', { due, drafts }) : due || drafts || t('clear');
}

export function Greeting(): ReactNode {
  const { t } = useTranslation(['home', 'clients']);
  const now = useNow();
  const isPhone = useSize() === 'phone';
  const workload = <Text color={colors.white}>{useWorkload()}</Text>;
  const [assessing, setAssessing] = useState(false);
  const assess = (
    <Button
      variant="onHero"
      icon="plus"
      label={t('clients:newAssessment')}
      onPress={() => setAssessing(true)}
    />
  );
  return (
    <Hero>
      <Row>
        <Column fill gap="none">
          <Text color={colors.white}>{formatWeekday(now)}</Text>
          <Text variant="page" heading={1} color={colors.white}>
            {t(`greeting.${partOfDay(now.getHours())}`)}
          </Text>
        </Column>
        {!isPhone && assess}
        <Bell />
      </Row>
      {workload}
      {isPhone && assess}
      {assessing && <NewAssessmentSheet onClose={() => setAssessing(false)} />}
    </Hero>
  );
}
