import { boolean, doublePrecision, json, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Category } from '@domain/catalogue/categories';
import type { Product } from '@domain/catalogue/product';
import type { NeedsTag } from '@domain/terms';
import { moment } from '@server/db/columns';

/** A product is deactivated, never deleted, since reports and trial requests point at it. */
export const products = pgTable('products', {
  id: uuid().primaryKey().defaultRandom(),
  sku: text().unique(),
  category: text().$type<Category>().notNull(),
  name: text().notNull(),
  summary: text().notNull().default(''),
  // Not jsonb, which would sort the rows of the table.
  specs: json().$type<Product['specs']>().notNull().default({}),
  maxUserKg: doublePrecision(),
  minUserKg: doublePrecision(),
  seatWidthCm: doublePrecision(),
  seatDepthCm: doublePrecision(),
  seatSizes: json().$type<Product['seatSizes']>().notNull().default([]),
  needsTags: text().array().$type<NeedsTag[]>().notNull().default([]),
  imageUrls: text().array().notNull().default([]),
  docUrls: text().array().notNull().default([]),
  priceAud: numeric({ precision: 8, scale: 2, mode: 'number' }),
  priceNzd: numeric({ precision: 8, scale: 2, mode: 'number' }),
  active: boolean().notNull().default(true),
  updatedAt: moment().notNull().defaultNow(),
});

export type ProductRow = typeof products.$inferSelect;
