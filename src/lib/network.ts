import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells react-query, and through it the rest of the app, when the device is online and in front. */
export function watchDevice(): void {
  // NetInfo would otherwise poll a third party's address.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
