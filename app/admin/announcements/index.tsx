import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeAudience, type SentAnnouncement } from '@domain/admin/announcements';
import { formatMoment } from '@domain/dates';
import { Button } from '@/components/Button';
import { Facts } from '@/components/Facts';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';
import { colors } from '@/styles';

export default function AdminAnnouncements({ navigation }: ScreenProps<'AdminAnnouncements'>): ReactNode {
  const { t } = useTranslation('admin');
  const isPhone = useSize() === 'phone';
  const [opened, setOpened] = useState<SentAnnouncement>();
  const compose = {
    label: t('announcements.new'),
    icon: 'square-edit-outline',
    onPress: () => navigation.push('AdminAnnounce'),
  } as const;
  const people = (count: number): string => t('announcements.people', { count });
  return (
    <ConsolePage
      section="AdminAnnouncements"
      title={t('sections.AdminAnnouncements')}
      actions={isPhone ? <IconButton {...compose} color={colors.teal} /> : <Button compact {...compose} />}
    >
      <DataTable<SentAnnouncement>
        url="/admin/announcements"
        label={t('sections.AdminAnnouncements')}
        searchLabel={t('announcements.search')}
        sort="-sentAt"
        empty={{
          icon: 'bullhorn-outline',
          title: t('announcements.emptyTitle'),
          body: t('announcements.emptyBody'),
          action: { ...compose, label: t('announcements.first') },
        }}
        columns={[
          {
            title: t('announcements.announcement'),
            sort: 'title',
            flex: 3.5,
            cell: ({ title, audience }) => (
              <Summary
                title={title}
                subtitle={describeAudience(audience)}
                leading={<IconTile icon="bullhorn-outline" tone="brand" />}
              />
            ),
          },
          {
            title: t('announcements.reached'),
            sort: 'recipients',
            cell: ({ recipients }) => people(recipients),
          },
          {
            title: t('announcements.sent'),
            sort: 'sentAt',
            flex: 1.6,
            cell: ({ sentAt }) => formatMoment(sentAt),
          },
        ]}
        onOpen={setOpened}
      />
      {opened && (
        <Sheet title={opened.title} onClose={() => setOpened(undefined)}>
          <Text selectable>{opened.body}</Text>
          <Facts
            facts={[
              [t('announcements.audience'), describeAudience(opened.audience)],
              [t('announcements.reached'), people(opened.recipients)],
              [t('announcements.sent'), formatMoment(opened.sentAt)],
            ]}
          />
        </Sheet>
      )}
    </ConsolePage>
  );
}
