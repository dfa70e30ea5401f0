import type { ScreenTable } from './screen-table';

export const dealerScreens: ScreenTable = {
  Dealers: { path: 'dealers', under: 'Dealers', load: () => import('@app/dealers') },
  Dealer: { path: 'dealers/:dealerId', under: 'Dealers', load: () => import('@app/dealer') },
  RequestTrial: { path: 'request-trial', under: 'Trials', load: () => import('@app/request-trial') },
  Trials: { path: 'trials/:trialId?', under: 'Trials', load: () => import('@app/trials') },
};
