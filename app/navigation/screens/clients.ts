import type { ScreenTable } from './screen-table';

export const clientScreens: ScreenTable = {
  Home: { path: '', under: 'Home', load: () => import('@app/home') },
  Agenda: { path: 'needs-attention', under: 'Home', load: () => import('@app/agenda') },
  Clients: { path: 'clients/:clientId?', under: 'Clients', load: () => import('@app/clients') },
  NewClient: { path: 'clients/new', under: 'Clients', load: () => import('@app/client-editor') },
  EditClient: { path: 'clients/:clientId/edit', under: 'Clients', load: () => import('@app/client-editor') },
  Measurement: {
    path: 'clients/:clientId/measure/:measurementId?',
    under: 'Clients',
    load: () => import('@app/measurement'),
  },
  NotFound: { path: '*', under: 'Home', load: () => import('@app/not-found') },
};
