import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fileNameOf } from '@domain/file-names';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { toast } from '@/components/toast';
import { serverUrl } from '@/lib/http';
import { useOnline } from '@/lib/network';

export function Documents({ urls }: { urls: string[] }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'product' });
  const online = useOnline();
  if (urls.length === 0) return null;

  function open(url: string): void {
    if (online) openBrowserAsync(serverUrl(url)).catch(toast.failed);
    else toast.note(t('documentOffline'));
  }

  return (
    <Card title={t('documents')}>
      <Rows>
        {urls.map((url) => (
          <ListRow
            key={url}
            title={fileNameOf(url).replace(/\.pdf$/i, '')}
            subtitle={t('documentHint')}
            leading={<IconTile icon="file-document-outline" tone="brand" />}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => open(url)}
          />
        ))}
      </Rows>
    </Card>
  );
}
