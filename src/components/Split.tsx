import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSize } from '@/lib/layout';
import { colors } from '@/styles';
import { ShellContext } from './page-context';

type Props = {
  list: ReactNode;
  /** The chosen item's page, or nothing when none is chosen. */
  detail: ReactNode;
  /** Stands in for the detail on desktop until an item is chosen. */
  placeholder: ReactNode;
};

/** List beside detail on desktop; one or the other on smaller screens. */
export function Split({ list, detail, placeholder }: Props): ReactNode {
  const shell = use(ShellContext);
  if (useSize() !== 'desktop') return detail || list;
  return (
    <View style={styles.split}>
      <View style={styles.list}>
        {/* Both panes are pages, and the banner is rendered once, in the detail pane. */}
        <ShellContext value={{ ...shell, banner: undefined }}>{list}</ShellContext>
      </View>
      <View style={styles.detail}>{detail || placeholder}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: {
    width: '33%',
    minWidth: 350,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  detail: { flex: 1 },
});
