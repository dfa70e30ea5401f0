import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/catalogue/product';
import { EditorOf } from '@/features/admin/components/EditorOf';
import { ProductEditor } from '@/features/admin/components/ProductEditor';
import type { ScreenProps } from '@/lib/routes';

export default function AdminProduct({ route }: ScreenProps<'AdminProduct'>): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <EditorOf<Product> url="/admin/products" id={route.params.productId} title={t('products.edit')}>
      {(product) => <ProductEditor key={product?.id} product={product} />}
    </EditorOf>
  );
}
