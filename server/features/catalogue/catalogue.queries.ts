import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import { isVerifiedDealer } from '@domain/accounts/user';
import type { Product, UnpricedProduct } from '@domain/catalogue/product';
import type { Queryable } from '@server/db/database';
import type { UserRow } from '../me/me.tables';
import { products } from './catalogue.tables';

const { priceAud, priceNzd, updatedAt: _updatedAt, ...unpriced } = getTableColumns(products);
const priced = { ...unpriced, priceAud, priceNzd };

/** The one place that decides who gets prices. For anyone else they are not even read from the database. */
const columnsFor = (viewer: UserRow): typeof unpriced => (isVerifiedDealer(viewer) ? priced : unpriced);

/** In order of id, which says nothing about price. Without a limit it gives them all. */
export function activeProducts(
  db: Queryable,
  viewer: UserRow,
  { after, limit }: { after?: string; limit?: number } = {},
): Promise<Product[]> {
  const query = db
    .select(columnsFor(viewer))
    .from(products)
    .where(and(eq(products.active, true), after ? gt(products.id, after) : undefined))
    .orderBy(products.id);
  return limit ? query.limit(limit) : query;
}

export async function productFor(db: Queryable, viewer: UserRow, id: string): Promise<Product | undefined> {
  const [product] = await db.select(columnsFor(viewer)).from(products).where(eq(products.id, id));
  return product;
}

/** For reports and trial requests, which never carry a price. In the order asked, deactivated ones included. */
export async function unpricedProducts(db: Queryable, ids: string[]): Promise<UnpricedProduct[]> {
  const rows = await db.select(unpriced).from(products).where(inArray(products.id, ids));
  return ids.flatMap((id) => rows.find((row) => row.id === id) ?? []);
}
