import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/styles';
import { listRowStyle, Summary } from './ListRow';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch. Paper's own would nest a second, unnamed control inside it on the web. */
export function SwitchRow({ label, detail, leading, value, onChange, disabled }: Props): ReactNode {
  const track = (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={listRowStyle}
    >
      <Summary title={label} subtitle={detail} leading={leading} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.teal },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.white },
});
