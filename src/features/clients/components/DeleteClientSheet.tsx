import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keepUntil } from '@domain/clients/retention';
import { dayOf, formatDay } from '@domain/dates';
import { countryOf } from '@domain/regions';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter } from '@/lib/sync';
import { useClientActions } from '../client-actions.vm';
import type { ClientFile } from '../client-file.vm';
import type { Client } from '../client-list.vm';

type Props = { client: Client; file: ClientFile; onClose: () => void };

export function DeleteClientSheet({ client, file, onClose }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const { remove } = useRecordWriter();
  const { archiveOrRestore, exports } = useClientActions(client);
  const changes = [client, ...Object.values(file).flat()].map(({ updatedAt }) => updatedAt).sort();
  const day = formatDay(
    keepUntil(countryOf(useMe().region), client.dob, dayOf(changes.at(-1) ?? client.updatedAt)),
  );
  const counted = (part: keyof ClientFile): string => t(`remove.${part}`, { count: file[part].length });

  async function deleteClient(): Promise<void> {
    await remove('clients', client.id);
    toast.done(t('actions.wasDeleted'));
    navigation.setParams({ clientId: undefined, tab: undefined });
  }

  async function archiveInstead(): Promise<void> {
    await archiveOrRestore.onPress();
    onClose();
  }

  const footer = (
    <>
      <Button fill variant="outline" label={t('common:cancel')} onPress={onClose} />
      <Button fill variant="danger" label={t('actions.delete')} onPress={deleteClient} />
    </>
  );
  return (
    <Sheet title={t('remove.title', { name: client.displayName })} onClose={onClose} footer={footer}>
      <Text>
        {t('remove.body', {
          assessments: counted('assessments'),
          measurements: counted('measurements'),
          reports: counted('reports'),
        })}
      </Text>
      <Notice tone="caution" icon="scale-balance" text={t('remove.keep', { day })} />
      <Column gap="sm">
        {!client.archived && (
          <Button
            variant="tonal"
            icon="archive-outline"
            label={t('remove.archiveInstead')}
            onPress={archiveInstead}
          />
        )}
        {exports.map((action) => (
          <Button key={action.label} variant="outline" {...action} />
        ))}
      </Column>
    </Sheet>
  );
}
