import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type MapStyleElement, type Region } from 'react-native-maps';
import type { Point } from '@domain/dealers/geography';
import { colors, tones } from '@/styles';
import { boundsOf, MAP_COLORS, ORIGIN_DOT, type Bounds, type MapProps } from './map-props';

const MARGIN = 1.5;
const LEAST_DEGREES = 0.04;

/** For Google's map. Apple's takes no style, and is muted by its type instead. */
const STYLE: MapStyleElement[] = [
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: MAP_COLORS.sea }] },
  { featureType: 'landscape.natural', elementType: 'geometry', stylers: [{ color: MAP_COLORS.land }] },
  { featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{ color: MAP_COLORS.urban }] },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.white }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];

const coordinateOf = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng > 180 ? lng - 360 : lng,
});

const regionOf = ({ north, south, west, east }: Bounds): Region => ({
  ...coordinateOf({ lat: (north + south) / 2, lng: (west + east) / 2 }),
  latitudeDelta: Math.min(90, Math.max(LEAST_DEGREES, (north - south) * MARGIN)),
  longitudeDelta: Math.min(180, Math.max(LEAST_DEGREES, (east - west) * MARGIN)),
});

/** The phone's own map, with pins only: no search, geocoding or directions. */
export function PlatformMap({ pins, frame, origin, selectedId, onSelect, still }: MapProps): ReactNode {
  const { t } = useTranslation('dealers');
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const { north, south, west, east } = boundsOf(frame);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf({ north, south, west, east }));
  }, [ready, north, south, west, east]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={t('map.label')}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf({ north, south, west, east })}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={STYLE}
      scrollEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
    >
      {origin && (
        <Marker
          coordinate={coordinateOf(origin)}
          title={t('map.origin')}
          pinColor={ORIGIN_DOT.backgroundColor}
        />
      )}
      {pins.map((pin) => (
        <Marker
          // Android repaints a marker only when it is mounted afresh.
          key={`${pin.id} ${pin.id === selectedId}`}
          coordinate={coordinateOf(pin)}
          title={pin.name}
          accessibilityLabel={pin.name}
          pinColor={pin.id === selectedId ? tones.high.solid : colors.teal}
          onPress={() => onSelect?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
