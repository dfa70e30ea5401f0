import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDollars, ON_APPLICATION, priceIn } from '@domain/catalogue/money';
import type { Product } from '@domain/catalogue/product';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/styles';
import { usePricing } from '../pricing';

/** The server leaves the fields out for those who may not see them, and sends null for no price. */
export const isWithheld = (product: Product): boolean => product.priceAud === undefined;

export function Price({ product, large }: { product: Product; large?: boolean }): ReactNode {
  const { t } = useTranslation('catalogue');
  const { currency } = usePricing();
  if (isWithheld(product)) {
    return (
      <Row gap="xs" align="flex-start">
        <View style={styles.lock}>
          <Icon name="lock-outline" size={14} />
        </View>
        <Text variant="caption" quiet>
          {t('price.withheld')}
        </Text>
      </Row>
    );
  }
  const amount = priceIn(product, currency);
  if (amount === null) {
    return (
      <Text variant={large ? 'item' : 'body'} strong color={colors.teal}>
        {ON_APPLICATION}
      </Text>
    );
  }
  return (
    <Row wrap align="baseline" gap="none">
      <Text variant={large ? 'page' : 'body'} strong={!large} color={colors.teal}>
        {`${formatDollars(amount)} `}
      </Text>
      <Text variant="caption" quiet style={styles.basis}>
        {t('price.basis', { currency })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ lock: { paddingTop: 2 }, basis: { paddingLeft: 2 } });
