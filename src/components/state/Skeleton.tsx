import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/styles';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={{ opacity: 1 - row / (rows + 1) }}>
          <Row>
            <View style={[styles.bone, styles.disc]} />
            <Column fill gap="sm">
              <View style={[styles.bone, styles.long]} />
              <View style={[styles.bone, styles.short]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radius.round, backgroundColor: colors.wash },
  disc: { width: 44, height: 44 },
  long: { width: '62%', height: 14 },
  short: { width: '38%', height: 10 },
});
