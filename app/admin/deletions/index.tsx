import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { erasureDue, GRACE_DAYS } from '@domain/accounts/deletion';
import type { DeletionRow } from '@domain/admin/overview';
import { formatDay } from '@domain/dates';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import { useErase } from '@/features/admin/deletion.vm';

export default function AdminDeletions(): ReactNode {
  const { t } = useTranslation('admin');
  const erase = useErase();
  return (
    <ConsolePage
      section="AdminDeletions"
      title={t('deletions.title')}
      subtitle={t('deletions.subtitle', { days: GRACE_DAYS })}
    >
      <DataTable<DeletionRow>
        url="/admin/deletions"
        label={t('deletions.title')}
        searchLabel={t('deletions.search')}
        sort="requestedAt"
        empty={{
          icon: 'account-check-outline',
          title: t('deletions.emptyTitle'),
          body: t('deletions.emptyBody'),
        }}
        columns={[
          {
            title: t('deletions.account'),
            sort: 'name',
            flex: 2.5,
            cell: ({ name, email }) => (
              <Summary
                title={name || email}
                subtitle={name && email}
                leading={<Avatar name={name || email} />}
              />
            ),
          },
          {
            title: t('deletions.requested'),
            sort: 'requestedAt',
            cell: ({ requestedAt }) => formatDay(requestedAt),
          },
          {
            title: t('deletions.due'),
            cell: ({ requestedAt }) => <Pill tone="caution" label={formatDay(erasureDue(requestedAt))} />,
          },
        ]}
        actions={(account) => (
          <Button
            compact
            variant="dangerOutline"
            label={t('deletions.erase')}
            name={t('deletions.eraseName', { email: account.email })}
            onPress={() => erase(account)}
          />
        )}
      />
    </ConsolePage>
  );
}
