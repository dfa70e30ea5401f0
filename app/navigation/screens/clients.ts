import type { ScreenTable } from './screen-table';

export const clientScreens: ScreenTable = {
  Home: { path: '', under: 'Home', load: () => import('@app/home') },
  NotFound: { path: '*', under: 'Home', load: () => import('@app/not-found') },
};
