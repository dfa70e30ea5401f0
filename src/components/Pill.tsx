import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export type PillProps = { label: string; tone?: Tone; icon?: IconName; large?: boolean };

/** A band or a status: always words as well as colour. */
export function Pill({ label, tone = 'neutral', icon, large }: PillProps): ReactNode {
  const { text, fill } = tones[tone];
  return (
    // The outer row keeps the pill at its own width inside a column.
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.pill, large && styles.large, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={large ? 18 : 15} color={text} />}
        <Text variant={large ? 'body' : 'caption'} strong color={text}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { flexShrink: 1 },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.field },
  large: { paddingHorizontal: 14, paddingVertical: space.sm, borderRadius: radius.card },
});
