import * as z from 'zod';
import { currencyOf } from '@domain/catalogue/money';
import { productSchema } from '@domain/catalogue/product';
import { id, paged } from '@domain/schema';
import { asDownload } from '@server/lib/download';
import type { Api } from '@server/lib/feature';
import { idParams, pageOf } from '@server/lib/paging';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { priceListCsv } from './catalogue.price-list';
import { activeProducts, productFor } from './catalogue.queries';

const PAGE_SIZE = 250;

export function catalogueRoutes(api: Api, { db }: Services): void {
  // The app searches, filters and sorts its own copy, so no parameter here can be used to infer a price.
  api.get(
    '/products',
    {
      config: { access: 'user' },
      schema: { querystring: z.object({ after: id.optional() }), response: { 200: paged(productSchema) } },
      // Rows were validated when written and `columnsFor` selects the fields, so a page is not parsed again.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ user, query }) => {
      const rows = await activeProducts(db, user, { after: query.after, limit: PAGE_SIZE + 1 });
      return pageOf(rows, PAGE_SIZE, (last) => last.id);
    },
  );

  api.get('/products/price-list.csv', { config: { access: 'dealer' } }, async ({ user }, reply) => {
    const currency = currencyOf(found(user.region, 'region'));
    const csv = priceListCsv(await activeProducts(db, user), currency);
    return asDownload(reply, `Price list ${currency}.csv`, 'text/csv; charset=utf-8').send(csv);
  });

  api.get(
    '/products/:id',
    { config: { access: 'user' }, schema: { params: idParams, response: { 200: productSchema } } },
    async ({ user, params }) => found(await productFor(db, user, params.id), 'product'),
  );
}
