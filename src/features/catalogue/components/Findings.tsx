import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { needsWords, VERDICT_TONES, VERDICTS, type Fit, type Verdict } from '@domain/catalogue/fit';
import { Icon, type IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, tones } from '@/styles';

const ICONS: Record<Verdict, IconName> = {
  fits: 'check',
  unchecked: 'help-circle-outline',
  check: 'alert-outline',
  excluded: 'close-circle-outline',
};

export function VerdictPill({ verdict }: { verdict: Verdict }): ReactNode {
  return <Pill label={VERDICTS[verdict]} tone={VERDICT_TONES[verdict]} />;
}

/** Why a product fits, needs a check, was not checked or is ruled out. */
export function Findings({ fit, large }: { fit: Fit; large?: boolean }): ReactNode {
  const { t } = useTranslation('catalogue');
  const variant = large ? 'body' : 'caption';
  const size = large ? 21 : 17;
  return (
    <Column gap={large ? 'sm' : 'xs'}>
      {fit.findings.map(({ verdict, text }) => (
        <Row key={text} gap="sm" align="flex-start">
          <View accessible role="img" aria-label={t(`fit.spoken.${verdict}`)}>
            <Icon name={ICONS[verdict]} size={size} color={tones[VERDICT_TONES[verdict]].text} />
          </View>
          <Text variant={variant} strong={verdict === 'excluded'} fill>
            {text}
          </Text>
        </Row>
      ))}
      {fit.needsMet.length > 0 && (
        <Row gap="sm" align="flex-start">
          <Icon name="bullseye-arrow" size={size} color={colors.teal} />
          <Text variant={variant} fill>
            {t('fit.meets', { needs: needsWords(fit.needsMet) })}
          </Text>
        </Row>
      )}
    </Column>
  );
}
