export type ClientTab = 'overview' | 'assessments' | 'measurements' | 'reports' | 'profile';

export type ClientRoutes = {
  Home: undefined;
  Agenda: undefined;
  Clients: { clientId?: string; tab?: ClientTab } | undefined;
  NewClient: undefined;
  EditClient: { clientId: string };
  Measurement: { clientId: string; measurementId?: string };
  NotFound: undefined;
};
