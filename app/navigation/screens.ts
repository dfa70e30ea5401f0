import { useEffect, type ComponentType } from 'react';
import { keysOf } from '@domain/terms';
import type { Destination } from '@/components/destinations';
import { useOnline } from '@/lib/network';
import type { RouteName, ScreenProps } from '@/lib/routes';
import Home from '../home';
import { loadAdminScreens } from './admin-screens';
import { deferred, type Deferred } from './deferred';
import { ADMIN_PATHS, MEMBER_PATHS } from './screen-paths';

const PRELOAD_DELAY_MS = 500;

type Screen = { name: RouteName; path: string; under: Destination; component: Deferred<object> };
type ScreenModule<Name extends RouteName> = { [Key in Name]: ComponentType<ScreenProps<Key>> };

function deferScreen<Name extends RouteName>(
  name: Name,
  loadModule: () => Promise<ScreenModule<NoInfer<Name>>>,
): Deferred<object> {
  return deferred(async () => ({ default: (await loadModule())[name] as ComponentType<object> }));
}

const MEMBER_SCREENS: Screen[] = keysOf(MEMBER_PATHS).map((name) => ({
  name,
  ...MEMBER_PATHS[name],
  component: deferScreen(name, () => import('@app/screens')),
}));

const ADMIN_SCREENS: Screen[] = keysOf(ADMIN_PATHS).map((name) => ({
  name,
  path: ADMIN_PATHS[name],
  under: 'Admin',
  component: deferScreen(name, loadAdminScreens),
}));

export const SCREENS: Screen[] = [
  { name: 'Home', path: '', under: 'Home', component: deferScreen('Home', async () => ({ Home })) },
  ...MEMBER_SCREENS,
  ...ADMIN_SCREENS,
];

export const destinationOf = (name: string | undefined): Destination =>
  SCREENS.find((screen) => screen.name === name)?.under ?? 'Home';

/** Downloads the other screens after the first one renders, so that they open after the connection drops. */
export function useScreenPreload(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    // A failed preload is retried, and reported, when the screen is opened.
    const preloadAll = (): unknown =>
      Promise.allSettled(MEMBER_SCREENS.map(({ component }) => component.preload()));
    const timer = setTimeout(preloadAll, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [online]);
}
