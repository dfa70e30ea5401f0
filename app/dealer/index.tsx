import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { whereabouts } from '@domain/dealers/locator';
import { Page } from '@/components/Page';
import { ContactButton } from '@/features/dealers/components/ContactButton';
import { DealerProfile } from '@/features/dealers/components/DealerProfile';
import { useDealer } from '@/features/dealers/dealers.api';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';

export default function Dealer({ route }: ScreenProps<'Dealer'>): ReactNode {
  const { t } = useTranslation('dealers');
  const isPhone = useSize() === 'phone';
  const query = useDealer(route.params.dealerId);
  const dealer = query.data;
  if (!dealer) {
    return <LoadingPage title={t('detail.title')} query={query} />;
  }
  const reachable = Boolean(dealer.takesRequests || dealer.phone || dealer.repPhone);
  return (
    <Page
      back
      title={dealer.name}
      subtitle={whereabouts(dealer)}
      footer={isPhone && reachable && <ContactButton dealer={dealer} />}
    >
      <DealerProfile dealer={dealer} />
    </Page>
  );
}
