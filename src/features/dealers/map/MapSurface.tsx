import Constants from 'expo-constants';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { MapProps } from './map-props';
import { PlatformMap } from './PlatformMap';

// Unpacking the coast takes a moment that the platform's map should not pay.
const DrawnMap = lazy(() => import('./DrawnMap'));

/** On Android, react-native-maps crashes the app when it mounts in a build that has no Google Maps key. */
export function MapSurface(props: MapProps): ReactNode {
  if (Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey)
    return <PlatformMap {...props} />;
  return (
    <Suspense>
      <DrawnMap {...props} />
    </Suspense>
  );
}
