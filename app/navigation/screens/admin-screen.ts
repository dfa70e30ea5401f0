import type * as screens from '@app/admin';
import type { RouteName, ScreenProps } from '@/lib/routes';
import type { ScreenEntry } from './screen-table';

/** The console is for the web. Naming none of its code here keeps it out of the phones' bundles. */
export const adminScreen = <Name extends RouteName & keyof typeof screens>(
  _name: Name,
  path: string,
): ScreenEntry<ScreenProps<Name>> => ({ path, under: 'Admin', load: () => import('@app/not-found') });
