import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill, type PillProps } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

export type Metric = {
  icon: IconName;
  title: string;
  value?: string;
  unit?: string;
  pill?: PillProps;
  onPress?: () => void;
};

export function MetricCard({ icon, title, value, unit, pill, onPress }: Metric): ReactNode {
  return (
    <Card gap="sm" onPress={onPress}>
      <Row gap="sm">
        <IconTile icon={icon} size={32} />
        <Text strong quiet fill numberOfLines={2}>
          {title}
        </Text>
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
