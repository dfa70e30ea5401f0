import { stringify } from 'csv-stringify/sync';
import { CATEGORIES } from '@domain/catalogue/categories';
import { ON_APPLICATION, priceIn, type Currency } from '@domain/catalogue/money';
import type { Product } from '@domain/catalogue/product';
import { compareNames } from '@domain/text';

export function priceListCsv(products: Product[], currency: Currency): string {
  const rows = [...products]
    .sort((a, b) => compareNames(a.category, b.category) || compareNames(a.name, b.name))
    .map((product) => [
      product.sku,
      product.name,
      CATEGORIES[product.category],
      priceIn(product, currency)?.toFixed(2) ?? ON_APPLICATION,
    ]);
  // Excel needs the byte-order mark to read macrons, and would run a name that starts with "=".
  return stringify([['SKU', 'Product', 'Category', `Price (${currency} ex GST)`], ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}
