import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterProducts } from '@domain/catalogue/browse';
import { CATEGORIES } from '@domain/catalogue/categories';
import type { Product } from '@domain/catalogue/product';
import { ListRow, Rows } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { searchIndexOf, useProducts } from '../catalogue.api';
import { ProductImage } from './ProductImage';

const MOST_SHOWN = 40;

type Props = {
  onChoose: (product: Product) => void;
  onClose: () => void;
  /** Ids of products that are already chosen. */
  exclude?: string[];
};

export function ProductPicker({ onChoose, onClose, exclude = [] }: Props): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const [query, setQuery] = useState('');
  const products = useProducts();
  const index = searchIndexOf(products.data);
  const found = filterProducts(index, { query }).filter(({ id }) => !exclude.includes(id));
  return (
    <Sheet
      title={t('picker')}
      onClose={onClose}
      toolbar={<SearchField label={t('search')} value={query} onChange={setQuery} />}
    >
      {!products.data && <Awaiting query={products} rows={3} />}
      <Rows>
        {found.slice(0, MOST_SHOWN).map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={[CATEGORIES[product.category], product.sku].filter(Boolean).join(' · ')}
            leading={<ProductImage product={product} size={56} />}
            onPress={() => {
              onClose();
              onChoose(product);
            }}
          />
        ))}
      </Rows>
      {products.data && found.length === 0 && (
        <Text quiet center>
          {t('common:form.noOptions')}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text quiet center>
          {t('common:form.moreOptions', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
