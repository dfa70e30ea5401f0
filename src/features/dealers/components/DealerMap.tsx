import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/styles';
import { MAP_COLORS, type MapProps } from '../map/map-props';
import { MapSurface } from '../map/MapSurface';

/** Without a height, the map takes the room that it is given. */
export function DealerMap(props: MapProps & { height?: number }): ReactNode {
  // Redrawing the map is slower than redrawing the list beside it, so the list is painted first.
  const { height, ...map } = useDeferredValue(props);
  return (
    <View style={[styles.frame, height === undefined ? styles.fill : { height }]}>
      <MapSurface {...map} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: MAP_COLORS.sea,
  },
  fill: { flex: 1 },
});
