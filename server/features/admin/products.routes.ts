import { and, eq, ne, not, sql } from 'drizzle-orm';
import * as z from 'zod';
import { PRODUCT_COLUMNS } from '@domain/admin/product-columns';
import { PRODUCT_FILTERS, productRowSchema } from '@domain/admin/products';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import { productEditSchema, productSchema, type Product, type ProductEdit } from '@domain/catalogue/product';
import { inTransaction, type Transaction } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import { found, invalid } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { products } from '../catalogue/catalogue.tables';
import { logEdit } from './admin.changes';
import { queryTable } from './admin.table';
import { lockForWriting, replacing } from './admin.writes';

const config = { access: 'admin' } as const;
const one = { params: idParams, response: { 200: productSchema } };

const FIELDS = [
  ...PRODUCT_COLUMNS,
  { field: 'imageUrls', heading: 'Pictures' },
  { field: 'docUrls', heading: 'Documents' },
];

export const PRODUCTS_SHOWN = {
  all: undefined,
  active: eq(products.active, true),
  inactive: not(products.active),
  unpictured: sql`${products.active} AND cardinality(${products.imageUrls}) = 0`,
};

async function checkSkuIsFree(tx: Transaction, id: string, sku: string): Promise<void> {
  const [holder] = await tx
    .select({ name: products.name })
    .from(products)
    .where(and(sql`upper(${products.sku}) = upper(${sku})`, ne(products.id, id)));
  if (holder) throw invalid({ sku: `${holder.name} already has this SKU.` });
}

export function productRoutes(api: Api, { db, now }: Services): void {
  const save = (adminId: string, id: string, edit: (before?: Product) => ProductEdit): Promise<Product> =>
    inTransaction(db, async (tx) => {
      await lockForWriting(tx, products);
      const [before] = await tx.select().from(products).where(eq(products.id, id));
      const { sku, ...details } = edit(before);
      if (sku) await checkSkuIsFree(tx, id, sku);
      const [saved] = await tx
        .insert(products)
        .values({ ...details, id, sku: sku || null, updatedAt: now() })
        .onConflictDoUpdate(replacing(products))
        .returning();
      const after = found(saved, 'product');
      await logEdit(tx, { adminId, noun: 'product', fields: FIELDS, before, after });
      return after;
    });

  api.get(
    '/admin/products',
    {
      config,
      schema: {
        querystring: tableQuerySchema.extend({ show: z.enum(PRODUCT_FILTERS).default('all') }),
        response: { 200: tableOf(productRowSchema) },
      },
    },
    ({ query }) => {
      const { id, sku, name, category, imageUrls, priceAud, priceNzd, active } = products;
      const rows = db
        .select({ id, sku, name, category, imageUrls, priceAud, priceNzd, active })
        .from(products);
      return queryTable(db, rows.$dynamic(), query, {
        where: PRODUCTS_SHOWN[query.show],
        search: [name, sku, category],
        sorts: { name: sql`lower(${name})`, sku, category, priceAud, priceNzd, active },
        id,
      });
    },
  );

  api.get('/admin/products/:id', { config, schema: one }, async ({ params }) => {
    const [product] = await db.select().from(products).where(eq(products.id, params.id));
    return found(product, 'product');
  });

  api.put(
    '/admin/products/:id',
    { config, schema: { ...one, body: productEditSchema } },
    ({ user, params, body }) => save(user.id, params.id, () => body),
  );

  api.patch(
    '/admin/products/:id',
    { config, schema: { ...one, body: z.object({ active: z.boolean() }) } },
    ({ user, params, body }) =>
      save(user.id, params.id, (before) => ({ ...found(before, 'product'), ...body })),
  );
}
