import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
import { ClientForm } from '@/features/clients/components/ClientForm';
import { useRecord } from '@/lib/sync';

export default function ClientEditor({
  route: { params },
}: {
  route: { params?: { clientId: string } };
}): ReactNode {
  const { t } = useTranslation('clients');
  const query = useRecord('clients', params?.clientId);
  if (!params?.clientId) return <ClientForm />;
  if (query.data) return <ClientForm key={query.data.id} client={query.data} />;
  return (
    <Page back title={t('editor.editTitle')}>
      <Awaiting query={query} />
    </Page>
  );
}
