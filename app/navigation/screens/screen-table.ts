import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '@/lib/routes';
import type { Destination } from '@/components/destinations';

export type ScreenEntry<Props = never> = {
  /** The web address, and the path of a `plumbline://` link. */
  path: string;
  /** Screens under `Admin` exist only for admins on the web. */
  under: Destination;
  load: () => Promise<{ default: ComponentType<Props> }>;
};

export type ScreenTable = { [Name in RouteName]?: ScreenEntry<ScreenProps<Name>> };
