import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { instrumentOf, INSTRUMENTS } from '@domain/assessments/instruments';
import { keysOf } from '@domain/terms';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { ListRow, Rows } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { useWording } from '@/features/wording/wording.api';
import { colors } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';
import { Logo } from '@/ui-kit/Logo';

export default function About(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const wording = useWording();
  const instruments = keysOf(INSTRUMENTS).map((type) => instrumentOf({ type }, wording));
  return (
    <SettingsSplit open="About">
      <Page back title={t('title')}>
        <Hero>
          <Logo color={colors.white} />
          <Text color={colors.white}>{t('tagline')}</Text>
          <HeroChips labels={[t('version', { version: Constants.expoConfig?.version })]} />
        </Hero>
        <Grid min={320} most={2} gap="lg">
          {(['purpose', 'privacy'] as const).map((subject) => (
            <Card key={subject} title={t(`${subject}Title`)}>
              {t(subject, { returnObjects: true }).map((paragraph) => (
                <Text key={paragraph} quiet>
                  {paragraph}
                </Text>
              ))}
            </Card>
          ))}
          <Card title={t('instrumentsTitle')}>
            <Rows>
              {instruments.map(({ title, source }) => (
                <ListRow key={title} title={title} subtitle={source} />
              ))}
            </Rows>
            <Text variant="caption" quiet>
              {t('instrumentsNote')}
            </Text>
          </Card>
          <Card title={t('creditsTitle')}>
            <Rows>
              {t('credits', { returnObjects: true }).map(({ name, source }) => (
                <ListRow key={name} title={name} subtitle={source} />
              ))}
            </Rows>
          </Card>
        </Grid>
      </Page>
    </SettingsSplit>
  );
}
