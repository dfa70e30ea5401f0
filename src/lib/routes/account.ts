export type AccountRoutes = {
  /** `year` is the calendar year in which the registration year starts. */
  Cpd: { year?: string } | undefined;
  /** A new manual entry without an id. */
  CpdEntry: { entryId?: string } | undefined;
  Notifications: { show?: 'all' | 'unread' } | undefined;
  Settings: undefined;
  Profile: undefined;
  DealerApplication: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  About: undefined;
};
