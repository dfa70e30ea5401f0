import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
import { Skeleton } from '@/components/state/Skeleton';
import { useProduct } from '@/features/catalogue/catalogue.api';
import { RequestForm } from '@/features/trials/components/RequestForm';
import { fittedSize, useSubject } from '@/features/trials/request.vm';
import type { ScreenProps } from '@/lib/routes';

export default function RequestTrial({ route: { params = {} } }: ScreenProps<'RequestTrial'>): ReactNode {
  const { t } = useTranslation('trials');
  const product = useProduct(params.productId);
  const { client, criteria, loading } = useSubject(params.clientId);
  if (loading || (params.productId && !product.data)) {
    return (
      <Page back width="form" title={t('form.title')}>
        {loading ? <Skeleton /> : <Awaiting query={product} />}
      </Page>
    );
  }
  return (
    <RequestForm
      key={JSON.stringify(params)}
      opening={{ ...params, clientId: client?.id }}
      size={fittedSize(product.data ?? undefined, criteria)}
    />
  );
}
