import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Page } from '@/components/Page';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { useAgenda } from '../agenda.vm';
import { AgendaTotals } from './AgendaTotals';
import { BandDistribution } from './BandDistribution';

const BANDED_TOOLS = ['braden', 'waterlow', 'purpose_t', 'bmi'] as const;

/** Shown beside the client list until one is selected. Preselecting a client would risk assessing the wrong one. */
export function CaseloadSummary(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <Page>
      <Loaded query={useAgenda()}>
        {(agenda) => (
          <>
            <Hero>
              <Row align="flex-start">
                <Column fill gap="none">
                  <Text variant="page" heading={2} color={colors.white}>
                    {t('caseload.title')}
                  </Text>
                  <Text color={colors.white}>{t('caseload.hint')}</Text>
                </Column>
                <Button
                  variant="onHero"
                  icon="calendar-alert-outline"
                  label={t('attention')}
                  onPress={() => navigation.navigate('Agenda')}
                />
              </Row>
              <AgendaTotals agenda={agenda} />
            </Hero>
            <Section title={t('caseload.latest')}>
              <Grid min={260} most={2}>
                {BANDED_TOOLS.map((tool) => (
                  <BandDistribution key={tool} tool={tool} results={agenda.latestResults} />
                ))}
              </Grid>
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
