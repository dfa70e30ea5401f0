import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow, Rows } from '@/components/ListRow';
import { PickerSheet } from '@/components/PickerSheet';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/lib/clock';
import { useClientList, type Client } from '../client-list.vm';
import { identityLine } from '../client-text';
import { NoClients } from './NoClients';

type Props = { onChoose: (client: Client) => void; onClose: () => void };

export function ClientPicker({ onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const today = useToday();
  const [search, setSearch] = useState('');
  const { query, shown } = useClientList(search, 'assessed');
  if (query.data?.length === 0) {
    return (
      <Sheet title={t('choose.title')} onClose={onClose}>
        <NoClients onLeave={onClose} />
      </Sheet>
    );
  }
  return (
    <PickerSheet
      title={t('choose.title')}
      search={{ label: t('search'), placeholder: t('searchPlaceholder'), value: search, onChange: setSearch }}
      matches={shown}
      query={query}
      onClose={onClose}
    >
      {(visibleClients) => (
        <Rows>
          {visibleClients.map((client) => (
            <ListRow
              key={client.id}
              leading={<Avatar name={client.displayName} />}
              title={client.displayName}
              subtitle={identityLine(client, today)}
              trailing={client.archived && <Pill label={t('archived')} />}
              onPress={() => {
                onClose();
                onChoose(client);
              }}
            />
          ))}
        </Rows>
      )}
    </PickerSheet>
  );
}
