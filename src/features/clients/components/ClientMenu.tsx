import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { useAppNavigation } from '@/lib/routes';
import { useClientActions } from '../client-actions.vm';
import type { ClientFile } from '../client-file.vm';
import type { Client } from '../client-list.vm';
import { DeleteClientSheet } from './DeleteClientSheet';

export function ClientMenu({
  client,
  file,
  color,
}: {
  client: Client;
  file?: ClientFile;
  color?: string;
}): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const { archiveOrRestore, exports } = useClientActions(client);
  const [deleting, setDeleting] = useState(false);
  const clientId = client.id;
  return (
    <>
      <ActionMenu
        title={client.displayName}
        color={color}
        actions={[
          {
            label: t('actions.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditClient', { clientId }),
          },
          {
            label: t('measure.add'),
            icon: 'ruler',
            onPress: () => navigation.navigate('Measurement', { clientId }),
          },
          {
            label: t('actions.report'),
            icon: 'file-document-edit-outline',
            onPress: () => navigation.navigate('NewReport', { clientId }),
          },
          ...exports,
          archiveOrRestore,
          {
            label: t('actions.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => setDeleting(true),
          },
        ]}
      />
      {deleting && file && (
        <DeleteClientSheet client={client} file={file} onClose={() => setDeleting(false)} />
      )}
    </>
  );
}
