import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/styles';
import { Chip } from './Chip';
import type { Option } from './options';
import { Row } from './Stack';

type Props<T extends string> = {
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

/** A row of pills that scrolls out to the page's edges when it does not fit. */
export function Tabs<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="tablist" aria-label={label} gap="sm" style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  row: { paddingHorizontal: space.xl },
});
