import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles';

/** A place that the form moves to. It takes focus only so that Tab and a screen reader carry on from there. */
export function Anchor({
  ref,
  label,
  children,
}: {
  ref?: Ref<View>;
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View ref={ref} collapsable={false} role="group" aria-label={label} tabIndex={-1} style={styles.anchor}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ anchor: { gap: space.md, outlineWidth: 0, outlineStyle: 'solid' } });
