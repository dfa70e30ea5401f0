import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { InboxList } from '@/features/notifications/components/InboxList';
import { TopicSwitches } from '@/features/notifications/components/TopicSwitches';
import { useMarkRead, useUnread } from '@/features/notifications/notifications.api';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';

const FILTERS = ['all', 'unread'] as const;

export default function Notifications({ navigation, route }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation('notifications');
  const isDesktop = useSize() === 'desktop';
  const [choosing, setChoosing] = useState(false);
  const unread = useUnread();
  const markRead = useMarkRead();
  const show = route.params?.show === 'unread' ? 'unread' : 'all';

  const toolbar = (
    <Row wrap gap="xs" justify="space-between">
      <Tabs
        label={t('show')}
        options={FILTERS.map((value) => ({ value, label: t(value) }))}
        value={show}
        onChange={(next) => navigation.setParams({ show: next })}
      />
      {unread?.newest && (
        <Button variant="text" label={t('markAllRead')} onPress={() => markRead.all(unread.newest?.sentAt)} />
      )}
    </Row>
  );
  const topics = (
    <>
      <TopicSwitches icons={!isDesktop} />
      <Text variant="caption" quiet>
        {t('topics.privacy')}
      </Text>
    </>
  );
  return (
    <Page
      title={t('title')}
      subtitle={unread && (unread.count > 0 ? t('unreadCount', { count: unread.count }) : t('upToDate'))}
      width="form"
      scroll={false}
      toolbar={toolbar}
      actions={
        !isDesktop && (
          <IconButton icon="tune-variant" label={t('topics.button')} onPress={() => setChoosing(true)} />
        )
      }
      aside={isDesktop && <Card title={t('topics.title')}>{topics}</Card>}
    >
      <InboxList show={show} />
      {choosing && (
        <Sheet title={t('topics.title')} onClose={() => setChoosing(false)}>
          {topics}
        </Sheet>
      )}
    </Page>
  );
}
