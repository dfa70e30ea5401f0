import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { space } from '@/styles';
import { Chip } from './Chip';
import type { Option } from './options';
import { Row } from './Stack';

// Keeps part of the previous tab in view, to show that the row scrolls.
const LEADING_SPACE = 96;

type Props<T extends string> = {
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

/** A row of pills that scrolls out to the page's edges when it does not fit. */
export function Tabs<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<T, number>());

  function scrollToTab(tab: T, animated: boolean): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, (offsets.current.get(tab) ?? 0) - LEADING_SPACE),
      animated,
    });
  }

  function handleTabLayout(tab: T, { nativeEvent }: LayoutChangeEvent): void {
    offsets.current.set(tab, nativeEvent.layout.x);
    if (tab === value) scrollToTab(tab, false);
  }

  function selectTab(tab: T): void {
    scrollToTab(tab, true);
    onChange(tab);
  }

  return (
    <ScrollView
      ref={scrollView}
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
            onLayout={(event) => handleTabLayout(option.value, event)}
            onPress={() => selectTab(option.value)}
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
