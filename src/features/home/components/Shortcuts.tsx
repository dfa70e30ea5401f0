import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { DESTINATIONS } from '@/components/destinations';
import { Grid } from '@/components/Grid';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { radius } from '@/styles';

const SHORTCUTS = ['Tools', 'Clients', 'Catalogue', 'Learning', 'Dealers'] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const isNarrow = useWindowDimensions().width < 360;
  if (useSize() === 'phone') {
    return (
      <Row wrap gap="none" justify="space-between">
        {SHORTCUTS.map((to) => (
          <Touchable key={to} onPress={() => navigation.navigate(to)} style={styles.tile}>
            <IconTile icon={DESTINATIONS[to]} size={isNarrow ? 44 : 50} />
            <Text variant="caption" strong style={isNarrow && styles.narrowLabel}>
              {t(`shortcuts.${to}.label`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }
  return (
    <Grid min={110} most={SHORTCUTS.length}>
      {SHORTCUTS.map((to) => (
        <Card key={to} onPress={() => navigation.navigate(to)}>
          <IconTile icon={DESTINATIONS[to]} size={44} />
          <Column gap="none">
            <Text strong>{t(`shortcuts.${to}.label`)}</Text>
            <Text variant="caption" quiet>
              {t(`shortcuts.${to}.detail`)}
            </Text>
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, borderRadius: radius.field },
  narrowLabel: { fontSize: 12 },
});
