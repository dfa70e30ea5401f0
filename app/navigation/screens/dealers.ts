import type { ScreenTable } from './screen-table';

export const dealerScreens: ScreenTable = {
  Dealers: { path: 'dealers', under: 'Dealers', load: () => import('@app/dealers') },
  Dealer: { path: 'dealers/:dealerId', under: 'Dealers', load: () => import('@app/dealer') },
};
