import { productEditSchema } from '@domain/catalogue/product';
import { products } from '../../catalogue/catalogue.tables';
import { RowProblem, type Fields, type Subject } from './subject';

const keyOf = ({ sku, plumblineId }: Fields): string => String(sku ?? plumblineId ?? '').toUpperCase();

export const productSubject: Subject = {
  name: 'products',
  table: products,
  schema: productEditSchema,
  keyOf,
  finder(kept) {
    const byKey = new Map(kept.map((product) => [keyOf(product), product]));
    const withoutZeros = new Map(
      [...byKey.keys()].flatMap((sku) => (/^0\d+$/.test(sku) ? [[sku.replace(/^0+/, ''), sku]] : [])),
    );
    const withSku = new Set<unknown>(kept.flatMap(({ sku, plumblineId }) => (sku ? plumblineId : [])));
    return (given) => {
      const key = keyOf(given);
      if (!key || (!given.sku && withSku.has(given.plumblineId)))
        throw new RowProblem('SKU: Fill this in. It says which product the line is about.');
      // The second finds a product that had no SKU until this row gave it one.
      const product = byKey.get(key) ?? byKey.get(keyOf({ plumblineId: given.plumblineId }));
      const meant = !product && withoutZeros.get(key);
      if (meant) {
        throw new RowProblem(
          `SKU “${key}”: This looks like ${meant} without its zeros. Format the column as text and type it again.`,
        );
      }
      return product;
    };
  },
};
