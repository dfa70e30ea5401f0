import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, shadows, space } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { Mark } from '@/ui-kit/Logo';
import { credentials } from '@domain/accounts/author';
import type { Profile } from '@domain/accounts/user';

/** The head of a report, as the profile in `control` would print it. */
export function LetterheadPreview({ control }: { control: Control<Profile> }): ReactNode {
  const { t } = useTranslation('settings');
  const [name, profession, registrationNo = null] = useWatch({
    control,
    name: ['name', 'profession', 'registrationNo'],
  });
  return (
    <Hero style={styles.hero}>
      <Text variant="item" heading={2} color={colors.white}>
        {t('profile.preview')}
      </Text>
      <Column style={styles.sheet}>
        <Row style={styles.letterhead}>
          <Mark />
          <Column fill gap="none">
            <Text variant="item">{name}</Text>
            <Text variant="caption" quiet>
              {credentials({ name, profession, registrationNo })}
            </Text>
          </Column>
        </Row>
        <Text variant="section">{t('profile.previewTitle')}</Text>
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 0 },
  sheet: {
    padding: space.lg,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  letterhead: { paddingBottom: space.md, borderBottomWidth: 2, borderBottomColor: colors.teal },
});
