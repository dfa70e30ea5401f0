import type { TableParams } from './admin';

/** `needs` and `compare` are lists joined by commas. A client's measures are never put here. */
export type CatalogueParams = Partial<
  Record<'clientId' | 'q' | 'category' | 'weight' | 'width' | 'needs' | 'sort' | 'show' | 'compare', string>
>;

export type CatalogueRoutes = {
  /** With a client it becomes Find equipment. */
  Catalogue: CatalogueParams | undefined;
  Product: { productId: string; clientId?: string };
  Compare: { ids?: string; clientId?: string } | undefined;
  AdminVerification: TableParams;
};
