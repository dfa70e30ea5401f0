import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogRow } from '@domain/admin/overview';
import { formatMoment } from '@domain/dates';
import { Summary } from '@/components/ListRow';
import { ChangeIcon } from '@/features/admin/components/ChangeIcon';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';

export default function AdminLog(): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <ConsolePage section="AdminLog" title={t('sections.AdminLog')}>
      <DataTable<LogRow>
        url="/admin/log"
        label={t('sections.AdminLog')}
        searchLabel={t('log.search')}
        sort="-at"
        empty={{ icon: 'history', title: t('log.emptyTitle'), body: t('log.emptyBody') }}
        columns={[
          {
            title: t('log.change'),
            sort: 'action',
            flex: 2.6,
            cell: ({ action, subject }) => (
              <Summary title={action} subtitle={subject} leading={<ChangeIcon action={action} />} />
            ),
          },
          { title: t('log.by'), sort: 'admin', cell: ({ admin }) => admin ?? t('log.formerAdmin') },
          { title: t('log.when'), sort: 'at', flex: 1.3, cell: ({ at }) => formatMoment(at) },
        ]}
      />
    </ConsolePage>
  );
}
