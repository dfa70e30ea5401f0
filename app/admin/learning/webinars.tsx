import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WEBINAR_STATUSES } from '@domain/learning/terms';
import { formatStart } from '@domain/learning/timetable';
import type { WebinarRow } from '@domain/learning/webinar';
import { Button, type ButtonProps } from '@/components/Button';
import { Summary } from '@/components/ListRow';
import { optionsOf } from '@/components/options';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import { Cover } from '@/features/learning/components/Cover';
import { StatusPill } from '@/features/learning-admin/components/WebinarStatus';
import type { ScreenProps } from '@/lib/routes';

export function AdminWebinars({ navigation }: ScreenProps<'AdminWebinars'>): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const add: ButtonProps = {
    icon: 'plus',
    label: t('admin.addWebinar'),
    onPress: () => navigation.navigate('AdminWebinarEditor', { webinarId: 'new' }),
  };
  return (
    <ConsolePage
      section="AdminWebinars"
      title={t('webinars')}
      subtitle={t('admin.webinarsSubtitle')}
      actions={<Button compact {...add} label={t('common:add')} name={add.label} />}
    >
      <DataTable<WebinarRow>
        url="/admin/webinars"
        label={t('webinars')}
        searchLabel={t('admin.searchWebinars')}
        sort="-startsAt"
        filters={[{ value: 'all', label: t('all') }, ...optionsOf(WEBINAR_STATUSES)]}
        empty={{
          icon: 'broadcast',
          title: t('webinar.emptyTitle'),
          body: t('admin.noWebinars'),
          action: add,
        }}
        onOpen={({ id }) => navigation.navigate('AdminWebinar', { webinarId: id })}
        columns={[
          {
            title: t('admin.title'),
            sort: 'title',
            flex: 4,
            cell: ({ title, presenter, coverUrl }) => (
              <Summary
                leading={<Cover url={coverUrl} icon="broadcast" width={76} />}
                title={title}
                subtitle={presenter}
              />
            ),
          },
          {
            title: t('admin.starts'),
            sort: 'startsAt',
            flex: 2.2,
            cell: (row) => formatStart(row.startsAt, row.timeZone),
          },
          {
            title: t('webinar.registered'),
            sort: 'registered',
            numeric: true,
            desktopOnly: true,
            flex: 1.1,
            cell: (row) => row.registered,
          },
          {
            title: t('webinar.attended'),
            sort: 'attended',
            numeric: true,
            desktopOnly: true,
            cell: (row) => row.attended,
          },
          { title: t('admin.status'), flex: 1.2, cell: (row) => <StatusPill webinar={row} /> },
        ]}
      />
    </ConsolePage>
  );
}
