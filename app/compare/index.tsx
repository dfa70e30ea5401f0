import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageBody } from '@/components/Page';
import { EmptyView } from '@/components/state/EmptyView';
import { Loaded } from '@/components/state/Loaded';
import { listedProducts, MOST_COMPARED, toggled, writeList } from '@/features/catalogue/address';
import { useProducts } from '@/features/catalogue/catalogue.api';
import { Comparison } from '@/features/catalogue/components/Comparison';
import { HeaderAction } from '@/features/catalogue/components/HeaderAction';
import { ProductPicker } from '@/features/catalogue/components/ProductPicker';
import { useMatch } from '@/features/catalogue/match.vm';
import type { ScreenProps } from '@/lib/routes';

export default function Compare({ route, navigation }: ScreenProps<'Compare'>): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'compare' });
  const catalogue = useProducts();
  const { match } = useMatch(route.params?.clientId);
  const [adding, setAdding] = useState(false);
  const products = listedProducts(route.params?.ids, catalogue.data);
  const ids = products.map(({ id }) => id);
  const toggle = (id: string): void => navigation.setParams({ ids: writeList(toggled(ids, id)) });
  const add = { icon: 'plus', label: t('add'), onPress: () => setAdding(true) } as const;

  return (
    <Page
      back
      scroll={false}
      title={t('title')}
      actions={ids.length > 0 && ids.length < MOST_COMPARED && <HeaderAction {...add} />}
    >
      <PageBody>
        <Loaded query={catalogue}>
          {() =>
            products.length === 0 ? (
              <EmptyView
                icon="compare-horizontal"
                title={t('emptyTitle')}
                body={t('emptyBody')}
                action={add}
              />
            ) : (
              <Comparison
                products={products}
                match={match}
                onOpen={(productId) =>
                  navigation.navigate('Product', { productId, clientId: match?.clientId })
                }
                onRemove={toggle}
              />
            )
          }
        </Loaded>
      </PageBody>
      {adding && (
        <ProductPicker exclude={ids} onChoose={({ id }) => toggle(id)} onClose={() => setAdding(false)} />
      )}
    </Page>
  );
}
