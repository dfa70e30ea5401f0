import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRODUCT_FILTERS, type ProductRow } from '@domain/admin/products';
import { CATEGORIES } from '@domain/catalogue/categories';
import { Summary } from '@/components/ListRow';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import { Price, ProductMenu, ProductStatus } from '@/features/admin/components/ProductCells';
import { SheetActions } from '@/features/admin/components/SheetActions';
import { ProductImage } from '@/features/catalogue/components/ProductImage';
import type { ScreenProps } from '@/lib/routes';
import { TOUCH_TARGET } from '@/styles';

export default function AdminProducts({ navigation }: ScreenProps<'AdminProducts'>): ReactNode {
  const { t } = useTranslation('admin');
  const edit = (productId: string): void => navigation.push('AdminProduct', { productId });
  return (
    <ConsolePage
      section="AdminProducts"
      title={t('sections.AdminProducts')}
      actions={<SheetActions subject="products" onAdd={() => edit('new')} />}
    >
      <DataTable<ProductRow>
        url="/admin/products"
        label={t('sections.AdminProducts')}
        searchLabel={t('products.search')}
        sort="name"
        filters={PRODUCT_FILTERS.map((value) => ({ value, label: t(`products.show.${value}`) }))}
        empty={{
          icon: 'wheelchair-accessibility',
          title: t('products.emptyTitle'),
          body: t('products.emptyBody'),
          action: {
            label: t('products.import'),
            icon: 'tray-arrow-up',
            onPress: () => navigation.push('AdminImport', { subject: 'products' }),
          },
        }}
        columns={[
          {
            title: t('products.product'),
            sort: 'name',
            flex: 3.6,
            cell: (product) => (
              <Summary title={product.name} leading={<ProductImage product={product} size={44} />} />
            ),
          },
          { title: t('products.sku'), sort: 'sku', flex: 1.25, cell: ({ sku }) => sku },
          {
            title: t('products.category'),
            sort: 'category',
            flex: 1.1,
            desktopOnly: true,
            cell: ({ category }) => CATEGORIES[category],
          },
          { title: t('status'), sort: 'active', cell: ({ active }) => <ProductStatus active={active} /> },
          {
            title: 'AUD',
            sort: 'priceAud',
            flex: 1.2,
            numeric: true,
            cell: ({ priceAud }) => <Price amount={priceAud} />,
          },
          {
            title: 'NZD',
            sort: 'priceNzd',
            flex: 1.2,
            numeric: true,
            cell: ({ priceNzd }) => <Price amount={priceNzd} />,
          },
        ]}
        onOpen={({ id }) => edit(id)}
        actions={(product) => <ProductMenu product={product} />}
        actionsWidth={TOUCH_TARGET}
      />
    </ConsolePage>
  );
}
