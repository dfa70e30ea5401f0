import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Split } from '@/components/Split';
import { ClientList } from '@/features/clients/components/ClientList';
import { ClientPage } from '@/features/clients/components/ClientPage';
import { NoClients } from '@/features/clients/components/NoClients';
import { CaseloadSummary } from '@/features/home/components/CaseloadSummary';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';
import { CLIENT_TABS, CLIENT_VIEWS } from '@/lib/routes/clients';
import { useRecords } from '@/lib/sync';

export default function Clients({ navigation, route: { params } }: ScreenProps<'Clients'>): ReactNode {
  const { t } = useTranslation('clients');
  const isDesktop = useSize() === 'desktop';
  const hasNone = useRecords('clients').data?.length === 0;
  const chosenId = params?.clientId;
  const tab = CLIENT_TABS.find((known) => known === params?.tab) ?? 'overview';
  const view = CLIENT_VIEWS.find((known) => known === params?.view) ?? 'assessed';

  function open(clientId: string): void {
    if (clientId === chosenId || !navigation.isFocused()) return;
    if (isDesktop) navigation.setParams({ clientId });
    else navigation.push('Clients', { clientId });
  }

  if (hasNone && !chosenId)
    return (
      <Page title={t('title')}>
        <NoClients />
      </Page>
    );
  return (
    <Split
      list={
        <ClientList
          view={view}
          chosenId={chosenId}
          onView={(next) => navigation.setParams({ view: next })}
          onOpen={open}
        />
      }
      // The key drops every trace of one client before the next is shown.
      detail={
        chosenId && (
          <ClientPage
            key={chosenId}
            clientId={chosenId}
            tab={tab}
            onTab={(next) => navigation.setParams({ tab: next })}
          />
        )
      }
      placeholder={<CaseloadSummary />}
    />
  );
}
