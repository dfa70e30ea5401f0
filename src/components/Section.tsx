import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/styles';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; children: ReactNode };

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Row style={styles.heading}>
        <Text variant="section" heading={2} fill>
          {title}
        </Text>
        {action}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH_TARGET } });
