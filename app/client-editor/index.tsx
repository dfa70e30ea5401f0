import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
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
  return <LoadingPage title={t('editor.editTitle')} query={query} />;
}
