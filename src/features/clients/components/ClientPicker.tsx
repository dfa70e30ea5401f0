import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow, Rows } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useClientList, type Client } from '../client-list.vm';
import { identityLine } from '../client-text';
import { NoClients } from './NoClients';

const MOST_SHOWN = 30;

type Props = { onChoose: (client: Client) => void; onClose: () => void };

/** Stays open after a choice until its owner unmounts it. */
export function ClientPicker({ onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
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
    <Sheet
      title={t('choose.title')}
      onClose={onClose}
      toolbar={
        <SearchField
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          value={search}
          onChange={setSearch}
        />
      }
    >
      {!shown && <Awaiting query={query} />}
      <Rows>
        {shown?.slice(0, MOST_SHOWN).map((client) => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.displayName} />}
            title={client.displayName}
            subtitle={identityLine(client, today)}
            trailing={client.archived && <Pill label={t('archived')} />}
            onPress={() => onChoose(client)}
          />
        ))}
      </Rows>
      {shown?.length === 0 && (
        <Text quiet center>
          {t('noMatch.title')}
        </Text>
      )}
      {shown && shown.length > MOST_SHOWN && (
        <Text quiet center>
          {t('common:form.moreOptions', { count: shown.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
