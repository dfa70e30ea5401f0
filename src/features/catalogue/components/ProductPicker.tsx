import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '@/components/PickerSheet';
import { filterProducts } from '@domain/catalogue/browse';
import { CATEGORIES } from '@domain/catalogue/categories';
import type { Product } from '@domain/catalogue/product';
import { ListRow, Rows } from '@/components/ListRow';
import { joinDetails } from '@domain/text';
import { searchIndexOf, useProducts } from '../catalogue.api';
import { ProductImage } from './ProductImage';

type Props = {
  onChoose: (product: Product) => void;
  onClose: () => void;
  /** Ids of products that are already chosen. */
  exclude?: string[];
};

export function ProductPicker({ onChoose, onClose, exclude = [] }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const [query, setQuery] = useState('');
  const products = useProducts();
  const index = searchIndexOf(products.data);
  const found = filterProducts(index, { query }).filter(({ id }) => !exclude.includes(id));
  return (
    <PickerSheet
      title={t('picker')}
      search={{ label: t('search'), value: query, onChange: setQuery }}
      matches={products.data && found}
      query={products}
      onClose={onClose}
    >
      {(visibleProducts) => (
        <Rows>
          {visibleProducts.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={joinDetails(CATEGORIES[product.category], product.sku)}
              leading={<ProductImage product={product} size={56} />}
              onPress={() => {
                onClose();
                onChoose(product);
              }}
            />
          ))}
        </Rows>
      )}
    </PickerSheet>
  );
}
