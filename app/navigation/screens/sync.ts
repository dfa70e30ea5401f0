import type { ScreenTable } from './screen-table';

export const syncScreens: ScreenTable = {
  Sync: { path: 'sync', under: 'Settings', load: () => import('@app/sync') },
  Versions: { path: 'versions/:collection/:recordId', under: 'Clients', load: () => import('@app/versions') },
};
