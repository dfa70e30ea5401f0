import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { CATEGORIES } from '@domain/catalogue/categories';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { useProduct } from '@/features/catalogue/catalogue.api';
import { HeaderAction } from '@/features/catalogue/components/HeaderAction';
import { ProductDetail } from '@/features/catalogue/components/ProductDetail';
import { useMatch } from '@/features/catalogue/match.vm';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';
import { joinDetails } from '@domain/text';

export default function Product({ route, navigation }: ScreenProps<'Product'>): ReactNode {
  const { t } = useTranslation('catalogue');
  const isPhone = useSize() === 'phone';
  const query = useProduct(route.params.productId);
  const { match, isLoading } = useMatch(route.params.clientId);
  const product = query.data;

  if (!product || isLoading) {
    return <LoadingPage title={t('product.title')} query={query} />;
  }

  const subject = { productId: product.id, clientId: match?.clientId };
  const actions = product.active && (
    <Row wrap>
      <Button
        fill
        variant="outline"
        label={t('product.addToReport')}
        onPress={() => navigation.navigate('NewReport', subject)}
      />
      <Button
        fill
        label={t('product.requestTrial')}
        onPress={() => navigation.navigate('RequestTrial', subject)}
      />
    </Row>
  );
  return (
    <Page
      back
      title={product.name}
      subtitle={joinDetails(CATEGORIES[product.category], product.sku)}
      actions={
        product.active && (
          <HeaderAction
            icon="compare-horizontal"
            label={t('compare.title')}
            name={t('compare.withOthers')}
            onPress={() => navigation.navigate('Compare', { ids: product.id, clientId: match?.clientId })}
          />
        )
      }
      footer={isPhone && actions}
    >
      <ProductDetail
        product={product}
        actions={!isPhone && actions}
        match={match}
        onChooseClient={(clientId) => navigation.setParams({ clientId })}
      />
    </Page>
  );
}
