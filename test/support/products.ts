import { randomUUID } from 'node:crypto';
import { productSchema } from '@domain/catalogue/product';

/** A valid product: a 46 × 43 cm wheelchair rated to 120 kg, unless `fields` says otherwise. */
export const aProduct = (fields = {}) =>
  productSchema.parse({
    id: randomUUID(),
    category: 'mobility',
    name: 'Test wheelchair',
    maxUserKg: 120,
    seatWidthCm: 46,
    seatDepthCm: 43,
    needsTags: ['self_propel'],
    ...fields,
  });
