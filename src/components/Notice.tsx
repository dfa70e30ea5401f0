import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/styles';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { text: string; title?: string; tone?: Tone; icon?: IconName; action?: ReactNode };

export function Notice({ text, title, tone = 'brand', icon, action }: Props): ReactNode {
  const { text: color, fill } = tones[tone];
  const isError = tone === 'severe';
  return (
    <Row role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')} color={color} />
      <Column fill gap="none">
        {title !== undefined && (
          <Text strong color={color}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'body'} color={color}>
          {text}
        </Text>
      </Column>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.button },
  action: { marginVertical: -space.sm },
});
