import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hoursInWords } from '@domain/cpd/entries';
import type { MonthHours } from '@domain/cpd/standing';
import { roundTo } from '@domain/numbers';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { colors, radius } from '@/styles';

const SERIES = { interactive: colors.tealDeep, other: colors.tealBright };

export function MonthChart({ months }: { months: MonthHours[] }): ReactNode {
  const { t } = useTranslation('cpd', { keyPrefix: 'months' });
  const letters = useSize() === 'desktop' ? 3 : 1;
  const most = Math.max(1, ...months.map(({ hours }) => hours));
  const inWords = months
    .filter(({ hours }) => hours > 0)
    .map(({ name, hours }) => `${name} ${hoursInWords(hours)}`);
  const part = (hours: number, backgroundColor: string): ReactNode => (
    <View style={{ height: `${(100 * hours) / most}%`, backgroundColor }} />
  );
  return (
    <Card title={t('title')}>
      <Row
        accessible
        role="img"
        aria-label={inWords.join(', ') || t('none')}
        gap="none"
        align="stretch"
        style={styles.chart}
      >
        {months.map(({ name, hours, interactiveHours }) => (
          <Column key={name} fill gap="xs" align="center">
            <Text strong center allowFontScaling={false} style={styles.label}>
              {hours > 0 && roundTo(hours, 1)}
            </Text>
            <View style={styles.track}>
              <View style={styles.bar}>
                {part(hours - interactiveHours, SERIES.other)}
                {part(interactiveHours, SERIES.interactive)}
              </View>
            </View>
            <Text quiet center allowFontScaling={false} style={styles.label}>
              {name.slice(0, letters)}
            </Text>
          </Column>
        ))}
      </Row>
      <Row wrap gap="lg">
        {(['interactive', 'other'] as const).map((series) => (
          <Row key={series} gap="sm">
            <View style={[styles.dot, { backgroundColor: SERIES[series] }]} />
            <Text variant="caption" quiet>
              {t(series)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 132 },
  // Wider than its column on a phone, so that 12.25 stays on one line.
  label: { flexShrink: 0, width: 40, height: 16, fontSize: 11.5, lineHeight: 16 },
  track: {
    flexGrow: 1,
    width: '62%',
    maxWidth: 26,
    borderRadius: 7,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
