import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Rows } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

export type Fact = [label: string, value: string | null | undefined];

/** A table of labels and values. A fact without a value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Rows>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} align="flex-start" style={styles.fact}>
            <Text quiet style={styles.label}>
              {label}
            </Text>
            <Text strong selectable fill>
              {value}
            </Text>
          </Row>
        ))}
    </Rows>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: 10 }, label: { width: '40%', maxWidth: 220 } });
