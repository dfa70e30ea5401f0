import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/catalogue/product';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSize } from '@/lib/layout';
import { TOUCH_TARGET } from '@/styles';
import type { CatalogueModel } from '../catalogue.vm';
import { ProductImage } from './ProductImage';

export function CompareTray({ ticked, model }: { ticked: Product[]; model: CatalogueModel }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'compare' });
  const isPhone = useSize() === 'phone';
  const Frame = isPhone ? Column : Row;
  const count = ticked.length;
  return (
    <Frame>
      <Row gap="sm" fill={!isPhone}>
        {ticked.map((product) => (
          <Touchable
            key={product.id}
            aria-label={t('remove', { name: product.name })}
            onPress={() => model.press(product)}
          >
            <ProductImage product={product} size={TOUCH_TARGET} />
          </Touchable>
        ))}
        <Text quiet fill>
          {count < 2 ? t('prompt') : t('chosen', { count })}
        </Text>
      </Row>
      <Row>
        <Button fill={isPhone} variant="outline" label={t('cancel')} onPress={model.toggleComparing} />
        <Button fill={isPhone} label={t('title')} disabled={count < 2} onPress={model.compare} />
      </Row>
    </Frame>
  );
}
