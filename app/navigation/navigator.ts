import {
  CommonActions,
  createNavigationContainerRef,
  DrawerActions,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useMe } from '@/lib/me';
import type { Routes } from '@/lib/routes';
import type { Destination } from '@/components/destinations';
import { destinationOf, SCREENS } from './screens';

export type DrawerRoutes = { Main: NavigatorScreenParams<Routes> };

export const container = createNavigationContainerRef<DrawerRoutes>();

export const usePlace = create<{ destination: Destination }>(() => ({ destination: 'Home' }));

export const notePlace = (): void =>
  usePlace.setState({ destination: destinationOf(container.getCurrentRoute()?.name) });

/** The screens open to this user. The server enforces the same for their routes. */
export function useScreens(): typeof SCREENS {
  const isAdmin = useMe().role === 'admin' && Platform.OS === 'web';
  return SCREENS.filter((screen) => isAdmin || screen.under !== 'Admin');
}

/** A browser keeps every step in its history. On a phone, Back from a destination leads Home. */
export function goTo(destination: Destination): void {
  const current = container.getCurrentRoute();
  container.dispatch(DrawerActions.closeDrawer());
  if (current?.name === destination && !Object.values(current.params ?? {}).some(Boolean)) return;
  const routes = [...new Set(['Home', destination])].map((name) => ({ name }));
  container.dispatch(
    Platform.OS === 'web' ? StackActions.push(destination) : CommonActions.reset({ routes }),
  );
}

/** A screen that was opened by its address has nothing behind it, so Back goes to its destination. */
export function goBack(): void {
  if (container.canGoBack()) container.goBack();
  else container.dispatch(StackActions.replace(usePlace.getState().destination));
}

export const openDrawer = (): void => container.dispatch(DrawerActions.openDrawer());

export function openSyncScreen(): void {
  container.dispatch(DrawerActions.closeDrawer());
  if (container.getCurrentRoute()?.name !== 'Sync') container.dispatch(StackActions.push('Sync'));
}
