import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Keeps records out of the app switcher's picture. Android's way of doing so also stops screenshots. */
export async function hideFromSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(1);
  if (Platform.OS === 'android') await preventScreenCaptureAsync();
}
