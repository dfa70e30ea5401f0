export type CatalogueRoutes = {
  /** With a client it becomes Find equipment. */
  Catalogue: { clientId?: string } | undefined;
  Product: { productId: string; clientId?: string };
  AdminVerification: undefined;
};
