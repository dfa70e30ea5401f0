import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryTitle, hoursInWords } from '@domain/cpd/entries';
import { formatDay } from '@domain/dates';
import type { CpdBody } from '@domain/records/cpd';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';
import { useCertificatePdf } from '../certificate.vm';

/** The part of an automatic entry that its owner cannot change. */
export function CreditHero({ entry }: { entry: CpdBody }): ReactNode {
  const { t } = useTranslation('cpd', { keyPrefix: 'entry' });
  const openCertificate = useCertificatePdf();
  const { hours, date, provider, interactive, certificateId } = entry;
  const facts = [hoursInWords(hours), formatDay(date), provider ?? '', interactive ? t('interactive') : ''];
  return (
    <Hero>
      <Text variant="section" heading={2} color={colors.white}>
        {entryTitle(entry)}
      </Text>
      <HeroChips labels={facts.filter(Boolean)} />
      <Text color={colors.white}>{t('fixed')}</Text>
      {certificateId ? (
        <Button
          variant="onHero"
          icon="certificate-outline"
          label={t('certificate')}
          onPress={() => openCertificate(certificateId)}
        />
      ) : null}
    </Hero>
  );
}
