export type SyncRoutes = {
  Sync: undefined;
  Versions: { collection: string; recordId: string };
};
