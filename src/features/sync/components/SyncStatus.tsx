import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space, tones } from '@/styles';
import { useSyncSummary } from '../status.vm';

/** The foot of the sidebar, or of the rail. `onPress` should open the Sync screen. */
export function SyncStatus({ rail, onPress }: { rail?: boolean; onPress: () => void }): ReactNode {
  const { headlines } = useSyncSummary();
  const { icon, tone, condition } = headlines[0];
  const { text, fill } = tones[tone];
  const isCalm = tone === 'brand';
  // The strip above the page already says that the device is offline.
  const said = (condition === 'offline' && headlines[1]) || headlines[0];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.status, rail && styles.rail, !isCalm && { backgroundColor: fill }]}
      hoverStyle={isCalm && styles.hovered}
    >
      <Icon name={icon} size={20} color={text} />
      <Column fill={!rail}>
        <Text variant="caption" strong={!isCalm} center={rail} color={isCalm ? colors.quiet : text}>
          {rail || said.condition === 'offline' ? said.short : said.label}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 44,
    margin: 14,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  rail: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    marginHorizontal: space.xs,
    paddingHorizontal: 0,
  },
  hovered: { backgroundColor: colors.tealMist },
});
