import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductRow } from '@domain/admin/products';
import { formatDollars } from '@domain/catalogue/money';
import { ActionMenu } from '@/components/ActionMenu';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useAppNavigation } from '@/lib/routes';
import { setProductActive, useRefresh } from '../admin.api';

export function Price({ amount }: { amount?: number | null }): ReactNode {
  const { t } = useTranslation('admin');
  return amount == null ? (
    <Text quiet>{t('products.onApplication')}</Text>
  ) : (
    <Text style={styles.figures}>{formatDollars(amount)}</Text>
  );
}

export function ProductStatus({ active }: { active: boolean }): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <Pill
      label={t(active ? 'products.show.active' : 'products.show.inactive')}
      tone={active ? 'good' : 'neutral'}
    />
  );
}

export function ProductMenu({
  product: { id: productId, name, active },
}: {
  product: ProductRow;
}): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const step = active ? 'deactivate' : 'reactivate';

  async function toggle(): Promise<void> {
    await setProductActive(productId, !active);
    toast.done(t(`products.${step}.done`));
    refresh();
  }

  return (
    <ActionMenu
      title={name}
      label={t('table.actionsFor', { name })}
      actions={[
        {
          label: t('products.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.push('AdminProduct', { productId }),
        },
        {
          label: t('products.view'),
          icon: 'eye-outline',
          onPress: () => navigation.push('Product', { productId }),
        },
        {
          label: t(`products.${step}.label`),
          detail: t(`products.${step}.detail`),
          icon: active ? 'eye-off-outline' : 'restore',
          destructive: active,
          onPress: toggle,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
