import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { PageList } from '@/components/PageList';
import { EmptyView } from '@/components/state/EmptyView';
import { Loaded } from '@/components/state/Loaded';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { space } from '@/styles';
import { useInbox } from '../notifications.api';
import { NotificationCard } from './NotificationCard';

export function InboxList({ show }: { show: 'all' | 'unread' }): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const today = useToday();
  const inbox = useInbox(show === 'unread');
  const empty = (
    <EmptyView
      icon={show === 'all' ? 'bell-outline' : 'bell-check-outline'}
      title={t(`empty.${show}.title`)}
      body={t(`empty.${show}.body`)}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('Learning') }}
    />
  );
  return (
    <PageList
      tabIndex={0}
      data={inbox.data}
      renderItem={({ item }) => <NotificationCard notification={item} today={today} />}
      ListEmptyComponent={<Loaded query={inbox}>{() => empty}</Loaded>}
      ListFooterComponent={
        inbox.hasNextPage ? (
          <Button
            variant="outline"
            label={t('older')}
            onPress={() => inbox.fetchNextPage({ throwOnError: true })}
          />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: space.md } });
