export const CLIENT_TABS = ['overview', 'assessments', 'measurements', 'reports', 'profile'] as const;
export type ClientTab = (typeof CLIENT_TABS)[number];

export const CLIENT_VIEWS = ['assessed', 'name', 'archived'] as const;
export type ClientView = (typeof CLIENT_VIEWS)[number];

export type ClientRoutes = {
  Home: undefined;
  Agenda: undefined;
  Clients: { clientId?: string; tab?: ClientTab; view?: ClientView } | undefined;
  NewClient: undefined;
  EditClient: { clientId: string };
  Measurement: { clientId: string; measurementId?: string };
  NotFound: undefined;
};
