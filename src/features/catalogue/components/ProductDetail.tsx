import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '@domain/catalogue/categories';
import type { Product } from '@domain/catalogue/product';
import { specificationsOf } from '@domain/catalogue/specifications';
import { NEEDS_TAGS } from '@domain/terms';
import { Card } from '@/components/Card';
import { Facts, type Fact } from '@/components/Facts';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import type { Match } from '../match.vm';
import { Documents } from './Documents';
import { FitCard } from './FitCard';
import { Gallery } from './Gallery';
import { PriceCard } from './PriceCard';

type Props = {
  product: Product;
  match?: Match;
  onChooseClient: (clientId: string) => void;
  /** Given where they are not docked. */ actions?: ReactNode;
};

export function ProductDetail({ product, match, onChooseClient, actions }: Props): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'product' });
  const isPhone = useSize() === 'phone';
  const { summary, needsTags, active } = product;
  const facts: Fact[] = [
    ...specificationsOf(product),
    [t('category'), CATEGORIES[product.category]],
    [t('sku'), product.sku],
  ];

  const gallery = <Gallery key={product.id} product={product} />;
  const fit = <FitCard key="fit" product={product} match={match} onChoose={onChooseClient} />;
  const price = active && <PriceCard key="price" product={product} />;
  const overview = (
    <>
      {!active && <Notice tone="caution" title={t('discontinued')} text={t('discontinuedBody')} />}
      {Boolean(summary || needsTags.length > 0 || actions) && (
        <Card gap="lg">
          {summary !== '' && <Text selectable>{summary}</Text>}
          {needsTags.length > 0 && (
            <Row wrap gap="sm">
              {[...new Set(needsTags)].map((tag) => (
                <Pill key={tag} tone="brand" label={NEEDS_TAGS[tag]} />
              ))}
            </Row>
          )}
          {actions}
        </Card>
      )}
      {match ? [fit, price] : [price, fit]}
    </>
  );
  const specifications = (
    <Card title={t('specifications')}>
      <Facts
        facts={facts.filter(([label], place) => facts.findIndex(([other]) => other === label) === place)}
      />
    </Card>
  );
  const documents = <Documents urls={product.docUrls} />;

  if (isPhone) {
    return (
      <>
        {gallery}
        {overview}
        {specifications}
        {documents}
      </>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <Column fill gap="lg" style={styles.main}>
        {gallery}
        {specifications}
      </Column>
      <Column fill gap="lg">
        {overview}
        {documents}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1.2 } });
