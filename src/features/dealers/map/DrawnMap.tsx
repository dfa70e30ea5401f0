import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Point } from '@domain/dealers/geography';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, fonts, radius, TOUCH_TARGET } from '@/styles';
import { ATLAS, BORDERS_UNTIL_ZOOM } from './atlas';
import { cameraOn, panned, pathOf, viewOf, zoomed, type Camera, type Size } from './camera';
import { clusterPins, type Spot } from './clusters';
import { placeLabels } from './labels';
import { boundsOf, MAP_COLORS, ORIGIN_DOT, PIN_PATH, type MapProps } from './map-props';
import { MapControls } from './MapControls';

const DRAG_FROM = 6;

function SpotMark({ spot, selected }: { spot: Spot; selected: boolean }): ReactNode {
  if (!('pin' in spot)) {
    return (
      <Text center allowFontScaling={false} style={styles.cluster}>
        {spot.count}
      </Text>
    );
  }
  return (
    <Svg width={TOUCH_TARGET} height={TOUCH_TARGET}>
      <Path d={PIN_PATH} fill={selected ? colors.ink : colors.teal} stroke={colors.white} strokeWidth={2} />
      <Circle cx={22} cy={20} r={4.5} fill={colors.white} />
    </Svg>
  );
}

/** The bundled map in SVG, for Android builds that have no Google Maps key. */
export default function DrawnMap({ pins, frame, origin, selectedId, onSelect, still }: MapProps): ReactNode {
  const { t } = useTranslation('dealers');
  const [size, setSize] = useState<Size>({ width: 320, height: 240 });
  const [drag] = useState(() => new Animated.ValueXY());
  // The user's own moves hold until the frame changes.
  const [moved, setMoved] = useState<{ within: string; camera: Camera }>();
  const bounds = boundsOf(frame);
  const within = JSON.stringify(bounds);
  const camera = moved?.within === within ? moved.camera : cameraOn(bounds, size);
  const moveTo = (next: Camera): void => setMoved({ within, camera: next });

  const view = viewOf(camera, size);
  const spots = clusterPins(pins, selectedId)(view, view.zoom);
  function at(point: Point, down = 0): { left: number; top: number } {
    const { x, y } = view.toScreen(point);
    return { left: x, top: y + down };
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) => !still && Math.hypot(dx, dy) > DRAG_FROM,
    onPanResponderMove: (_, { dx, dy }) => drag.setValue({ x: dx, y: dy }),
    onPanResponderTerminate: () => drag.setValue({ x: 0, y: 0 }),
    onPanResponderRelease(_, { dx, dy }) {
      moveTo(panned(camera, -dx, -dy));
      drag.setValue({ x: 0, y: 0 });
    },
  });

  return (
    <View
      aria-label={t('map.label')}
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Animated.View
        {...panHandlers}
        style={[StyleSheet.absoluteFill, { transform: drag.getTranslateTransform() }]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={size.width} height={size.height}>
            <Path
              d={pathOf(ATLAS.land, view)}
              fill={MAP_COLORS.land}
              fillRule="evenodd"
              stroke={MAP_COLORS.coast}
            />
            <Path d={pathOf(ATLAS.urban, view)} fill={MAP_COLORS.urban} fillRule="evenodd" />
            {view.zoom < BORDERS_UNTIL_ZOOM && (
              <Path
                d={pathOf(ATLAS.borders, view)}
                fill="none"
                stroke={MAP_COLORS.border}
                strokeDasharray="4 4"
              />
            )}
          </Svg>
          {placeLabels(view, spots, origin).map(({ name, look, drop, ...point }) => (
            <Text
              key={name + point.lat}
              center
              allowFontScaling={false}
              style={[styles.label, look, at(point, drop)]}
            >
              {name}
            </Text>
          ))}
          {origin && <View style={[styles.origin, at(origin)]} />}
        </View>
        {spots.map((spot) => (
          <Touchable
            key={spot.key}
            aria-label={'pin' in spot ? spot.pin.name : t('map.cluster', { count: spot.count })}
            aria-selected={spot.key === selectedId}
            disabled={!onSelect}
            onPress={() =>
              'pin' in spot
                ? onSelect?.(spot.pin.id)
                : moveTo(zoomed({ lat: spot.lat, lng: spot.lng, zoom: spot.opensAt }, 1))
            }
            style={[styles.spot, at(spot, 'pin' in spot ? -TOUCH_TARGET / 2 : 0)]}
          >
            <SpotMark spot={spot} selected={spot.key === selectedId} />
          </Touchable>
        ))}
      </Animated.View>
      <MapControls onZoom={(step) => moveTo(zoomed(camera, step))} />
    </View>
  );
}

const centred = (width: number, height: number) =>
  ({ position: 'absolute', width, height, marginLeft: -width / 2, marginTop: -height / 2 }) as const;

const styles = StyleSheet.create({
  label: { ...centred(200, 20), lineHeight: 20, textShadowColor: colors.white, textShadowRadius: 3 },
  origin: { ...centred(12, 12), ...ORIGIN_DOT, borderRadius: radius.round },
  spot: { ...centred(TOUCH_TARGET, TOUCH_TARGET), alignItems: 'center', justifyContent: 'center' },
  cluster: {
    minWidth: 32,
    borderRadius: radius.round,
    backgroundColor: colors.teal,
    color: colors.white,
    fontFamily: fonts.heavy,
    fontSize: 13,
    lineHeight: 32,
  },
});
