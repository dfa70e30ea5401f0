import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { useClientList } from '../../clients/client-list.vm';
import { ClientCard } from '../../clients/components/ClientCard';
import { QuickTools } from './QuickTools';

export function RecentClients(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const today = useToday();
  const { shown } = useClientList('', 'assessed');
  if (!shown) return null;
  if (shown.length === 0) return <QuickTools />;
  return (
    <Section title={t('recent')}>
      {shown.slice(0, 3).map((client) => (
        <ClientCard
          key={client.id}
          client={client}
          today={today}
          onOpen={(clientId) => navigation.navigate('Clients', { clientId })}
        />
      ))}
    </Section>
  );
}
