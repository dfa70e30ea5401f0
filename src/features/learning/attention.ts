import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useCovered } from '@/lib/covered';

/** False while another screen or the lock lies over this one. A phone keeps it mounted underneath. */
export function useOnTop(): boolean {
  const isFocused = useIsFocused();
  return !useCovered() && isFocused;
}

/** On top, and with the app or browser tab in the foreground. */
export function useInForeground(): boolean {
  const isActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useOnTop() && isActive;
}
