import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Category } from '@domain/catalogue/categories';
import { productEditSchema, type ProductEdit } from '@domain/catalogue/product';
import { specificationsOf } from '@domain/catalogue/specifications';
import type { Queryable } from '@server/db/database';
import { products } from '@server/features/catalogue/catalogue.tables';
import { storeFile } from '@server/features/files/files.queries';
import type { SampleSet } from '../sample-set';
import { picturePath, VIEWS } from './gallery';
import { leafletPdf, MEASURING_GUIDE, type Leaflet } from './leaflets';
import { SAMPLE_PRODUCTS } from './products';
import { productOf, type SampleProduct } from './products/sample-product';

const storeLeaflet = async (db: Queryable, name: string, leaflet: Leaflet): Promise<string> =>
  storeFile(db, { name: `${name}.pdf`, contentType: 'application/pdf', content: await leafletPdf(leaflet) });

async function withFiles(
  db: Queryable,
  sample: SampleProduct,
  category: Category,
  guideUrl: string,
): Promise<ProductEdit> {
  const product = productOf(sample, category);
  const pictures = await Promise.all(
    VIEWS.map(async (view) => {
      const file = picturePath(sample.sku, view);
      const content = await readFile(file);
      return {
        view,
        content,
        url: await storeFile(db, { name: path.basename(file), contentType: 'image/webp', content }),
      };
    }),
  );
  const sheetUrl = await storeLeaflet(db, `${sample.sku} specification sheet`, {
    title: sample.name,
    subtitle: `Specification sheet · ${sample.sku}`,
    intro: sample.summary,
    pictures: pictures.filter(({ view }) => view !== 'side').map(({ content }) => content),
    rows: specificationsOf(product),
  });
  return productEditSchema.parse({
    ...product,
    imageUrls: pictures.map(({ url }) => url),
    docUrls: sample.seats ? [sheetUrl, guideUrl] : [sheetUrl],
  });
}

export const catalogue: SampleSet = {
  async add({ services: { db } }) {
    const guideUrl = await storeLeaflet(db, MEASURING_GUIDE.title, MEASURING_GUIDE);
    const rows = await Promise.all(
      SAMPLE_PRODUCTS.map(({ sample, category }) => withFiles(db, sample, category, guideUrl)),
    );
    await db.insert(products).values(rows).onConflictDoNothing();
  },
};
