import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { Logo } from '@/ui-kit/Logo';

const POINTS = [
  ['assess', 'clipboard-pulse-outline'],
  ['equip', 'wheelchair-accessibility'],
  ['report', 'file-document-outline'],
  ['learn', 'school-outline'],
] as const;

/** On a shorter screen the list would push the sign-in buttons out of view. */
const MIN_HEIGHT_FOR_POINTS = 780;

function HangingBob({ compact }: { compact?: boolean }): ReactNode {
  const scale = compact ? 0.5 : 1;
  return (
    <View aria-hidden style={[styles.hanging, compact && styles.compactHanging]}>
      <View style={styles.line} />
      <Svg width={180 * scale} height={190 * scale} viewBox="0 0 180 190">
        {[86, 58, 30].map((rx) => (
          <Ellipse
            key={rx}
            cx={90}
            cy={164}
            rx={rx}
            ry={rx / 4}
            fill="none"
            stroke={colors.white}
            opacity={0.22}
          />
        ))}
        <Path d="M81 0h18v12h8l23 38-40 100-40-100 23-38h8z" fill={colors.white} />
        <Path d="M90 12h17l23 38-40 100z" fill={colors.tealTint} />
        <Path d="M50 50h80" stroke={colors.tealBright} strokeWidth={3} />
      </Svg>
    </View>
  );
}

/** What Plumbline is for, beside the sign-in forms on desktop and on top of Welcome elsewhere. */
export function Pitch({ large }: { large?: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  const showPoints = large || height >= MIN_HEIGHT_FOR_POINTS;
  return (
    <Hero style={[styles.pitch, large && styles.large]}>
      {large && <HangingBob />}
      <Logo color={colors.white} />
      <Column style={large && styles.words}>
        <Text variant="page" color={colors.white} style={large && styles.headline}>
          {t('welcome.headline')}
        </Text>
        <Text color={colors.white}>{t('welcome.lead')}</Text>
      </Column>
      {showPoints && (
        <Column>
          {POINTS.map(([point, icon]) => (
            <Row key={point}>
              <View style={styles.disc}>
                <Icon name={icon} size={20} color={colors.white} />
              </View>
              <Text strong fill color={colors.white}>
                {t(`welcome.${point}`)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Hero>
  );
}

/** The short form of `Pitch`, shown above a form on phones and tablets. */
export function BrandBanner(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Hero style={styles.banner}>
      <HangingBob compact />
      <Logo color={colors.white} />
      <Text variant="caption" color={colors.white}>
        {t('welcome.headline')}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: 104 },
  pitch: { gap: space.xxl, padding: 24, justifyContent: 'space-between' },
  large: { flex: 1, padding: 48 },
  words: { maxWidth: 520, marginRight: 150 },
  headline: { fontSize: 40, lineHeight: 48 },
  disc: { padding: 9, borderRadius: radius.field, backgroundColor: 'rgba(255, 255, 255, 0.14)' },
  hanging: { position: 'absolute', top: 0, right: space.xl, height: '72%', alignItems: 'center' },
  compactHanging: { right: space.sm, height: '96%' },
  line: { flex: 1, width: 2, backgroundColor: colors.white },
});
