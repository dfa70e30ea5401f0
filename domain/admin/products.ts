import type * as z from 'zod';
import { productSchema } from '../catalogue/product';

export const PRODUCT_FILTERS = ['all', 'active', 'inactive', 'unpictured'] as const;

export const productRowSchema = productSchema.pick({
  id: true,
  sku: true,
  name: true,
  category: true,
  imageUrls: true,
  priceAud: true,
  priceNzd: true,
  active: true,
});
export type ProductRow = z.infer<typeof productRowSchema>;
