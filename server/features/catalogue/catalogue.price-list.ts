import { CATEGORIES } from '@domain/catalogue/categories';
import { ON_APPLICATION, priceIn, type Currency } from '@domain/catalogue/money';
import type { Product } from '@domain/catalogue/product';
import { compareNames } from '@domain/text';
import { formatCsv } from '@server/lib/csv';

export function priceListCsv(products: Product[], currency: Currency): string {
  const rows = [...products]
    .sort((a, b) => compareNames(a.category, b.category) || compareNames(a.name, b.name))
    .map((product) => [
      product.sku,
      product.name,
      CATEGORIES[product.category],
      priceIn(product, currency)?.toFixed(2) ?? ON_APPLICATION,
    ]);
  return formatCsv([['SKU', 'Product', 'Category', `Price (${currency} ex GST)`], ...rows]);
}
