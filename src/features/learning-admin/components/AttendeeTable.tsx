import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '@domain/learning/webinar';
import { Avatar } from '@/components/Avatar';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { DataTable } from '@/features/admin/components/DataTable';

export function AttendeeTable({ webinarId }: { webinarId: string }): ReactNode {
  const { t } = useTranslation('learning');

  function outcome({ credited, secondsAttended }: Attendee): ReactNode {
    if (credited) return <Pill tone="good" icon="check" label={t('admin.credited')} />;
    return secondsAttended > 0 ? (
      <Pill tone="caution" label={t('admin.tooShort')} />
    ) : (
      <Pill label={t('webinar.registered')} />
    );
  }

  return (
    <DataTable<Attendee>
      url={`/admin/webinars/${webinarId}/attendance`}
      label={t('admin.attendance')}
      searchLabel={t('admin.searchPeople')}
      sort="name"
      empty={{ icon: 'account-group-outline', title: t('admin.noPeopleTitle'), body: t('admin.noPeople') }}
      columns={[
        {
          title: t('admin.name'),
          sort: 'name',
          flex: 2,
          cell: ({ name, email }) => (
            <Summary leading={<Avatar name={name} size={40} />} title={name} subtitle={email} />
          ),
        },
        {
          title: t('admin.inRoom'),
          sort: 'secondsAttended',
          cell: ({ secondsAttended }) => t('minutes', { count: Math.floor(secondsAttended / 60) }),
        },
        { title: t('admin.status'), cell: outcome },
      ]}
    />
  );
}
