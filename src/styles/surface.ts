import { setBackgroundColorAsync } from 'expo-system-ui';
import { colors } from './tokens';

/** Colours what lies behind the app, which shows during rotation and overscroll. */
export function prepareSurface(): void {
  void setBackgroundColorAsync(colors.page);
}
