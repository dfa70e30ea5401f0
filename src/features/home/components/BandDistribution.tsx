import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOOLS, type StandardTool } from '@domain/assessments/instrument';
import type { Assessment } from '@domain/assessments/record';
import { countByBand } from '@domain/clients/band-counts';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, tones } from '@/styles';
import { toolIcon } from '../../assessments/tool-icon';

/** The number of clients in each band of one tool, by their latest result. */
export function BandDistribution({
  tool,
  results,
}: {
  tool: StandardTool;
  results: Assessment[];
}): ReactNode {
  const { t } = useTranslation('home');
  const bandCounts = countByBand(results, tool);
  const clientCount = bandCounts.reduce((total, { count }) => total + count, 0);
  return (
    <Card>
      <Summary
        leading={<IconTile icon={toolIcon(tool)} />}
        title={TOOLS[tool]}
        subtitle={t('caseload.assessed', { count: clientCount })}
      />
      <View style={[styles.bar, clientCount === 0 && styles.emptyBar]}>
        {bandCounts.map(({ band, count }) => (
          <View
            key={band.key}
            style={[styles.bar, { flex: count, backgroundColor: tones[band.tone].solid }]}
          />
        ))}
      </View>
      <Column gap="xs">
        {bandCounts.map(({ band, count }) => (
          <Row key={band.key} gap="sm">
            <View style={[styles.swatch, { backgroundColor: tones[band.tone].solid }]} />
            <Text quiet fill>
              {band.short ?? band.label}
            </Text>
            <Text strong>{count}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 12, borderRadius: radius.round },
  emptyBar: { backgroundColor: colors.hairline },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
});
