export type AdminRoutes = {
  Admin: undefined;
};
