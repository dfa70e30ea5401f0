import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill, type PillProps } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

export type Metric = {
  icon: IconName;
  title: string;
  value?: string;
  unit?: string;
  pill?: PillProps;
  /** A quiet line under the title, such as the date. */
  note?: string;
  onPress?: () => void;
};

export function MetricCard({ icon, title, value, unit, pill, note, onPress }: Metric): ReactNode {
  return (
    <Card gap="sm" onPress={onPress}>
      <Row wrap gap="sm" align="flex-start" style={styles.heading}>
        <IconTile icon={icon} size={36} />
        <Column fill gap="none" justify="center" style={styles.words}>
          <Text strong numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {note !== undefined && (
            <Text variant="caption" quiet>
              {note}
            </Text>
          )}
        </Column>
      </Row>
      {value !== undefined && (
        <Row gap="xs" align="baseline" wrap>
          <Text variant="page">{value}</Text>
          <Text variant="caption" quiet>
            {unit}
          </Text>
        </Row>
      )}
      {pill && <Pill {...pill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The heading takes up the slack, so that the figures in a row of cards line up.
  heading: { flexGrow: 1, alignContent: 'flex-start' },
  words: { minWidth: 72, minHeight: 36 },
  title: { lineHeight: 19 },
});
