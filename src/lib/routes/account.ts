export type AccountRoutes = {
  Cpd: undefined;
  Notifications: undefined;
  Settings: undefined;
  DealerApplication: undefined;
};
