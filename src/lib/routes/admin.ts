/** A table's search, order, page and filter. */
export type TableParams = { q?: string; sort?: string; page?: string; show?: string } | undefined;

export type AdminRoutes = {
  Admin: undefined;
  AdminProducts: TableParams;
  /** `new` in place of an id opens an empty editor. */
  AdminProduct: { productId: string };
  AdminDealers: TableParams;
  AdminDealer: { dealerId: string };
  AdminImport: { subject: string };
  AdminAnnouncements: TableParams;
  AdminAnnounce: undefined;
  AdminDeletions: TableParams;
  AdminLog: TableParams;
};
