import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Overview, Waiting } from '@domain/admin/overview';
import { sentenceCase } from '@domain/text';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows, Summary } from '@/components/ListRow';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { relativeDay, useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import type { Tone } from '@/styles';
import { useLatestChanges } from '../admin.api';
import { ChangeIcon } from './ChangeIcon';
import type { ConsoleSection } from './ConsoleNav';

const LATEST = 6;

type Counts = Overview & Partial<Waiting>;

type Job = { count: keyof Counts; icon: IconName; tone: Tone; to: ConsoleSection; show?: string };

/** Most pressing first. */
const JOBS = [
  { count: 'liveWebinars', icon: 'broadcast', tone: 'severe', to: 'AdminWebinars' },
  { count: 'verifications', icon: 'account-check-outline', tone: 'caution', to: 'AdminVerification' },
  { count: 'deletions', icon: 'account-remove-outline', tone: 'caution', to: 'AdminDeletions' },
  { count: 'webinarsWithoutRecording', icon: 'video-off-outline', tone: 'brand', to: 'AdminWebinars' },
  {
    count: 'productsWithoutPicture',
    icon: 'image-off-outline',
    tone: 'brand',
    to: 'AdminProducts',
    show: 'unpictured',
  },
  {
    count: 'dealersWithoutStaff',
    icon: 'storefront-outline',
    tone: 'brand',
    to: 'AdminDealers',
    show: 'unstaffed',
  },
  { count: 'upcomingWebinars', icon: 'calendar-clock-outline', tone: 'brand', to: 'AdminWebinars' },
] satisfies Job[];

export function WaitingList({ counts }: { counts: Counts }): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const jobs = JOBS.filter(({ count }) => counts[count]);
  return (
    <Card title={t('overview.waiting')}>
      <Rows>
        {counts.products === 0 && (
          <ListRow
            title={t('overview.fillCatalogue')}
            subtitle={t('products.emptyBody')}
            leading={<IconTile icon="tray-arrow-up" />}
            onPress={() => navigation.push('AdminProducts')}
          />
        )}
        {counts.dealers === 0 && (
          <ListRow
            title={t('overview.fillDirectory')}
            subtitle={t('dealers.emptyBody')}
            leading={<IconTile icon="storefront-outline" />}
            onPress={() => navigation.push('AdminDealers')}
          />
        )}
        {jobs.map(({ count, icon, tone, to, show }) => (
          <ListRow
            key={count}
            title={t(`overview.jobs.${count}`, { count: counts[count] ?? 0 })}
            subtitle={t(`overview.why.${count}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => navigation.dispatch(StackActions.push(to, { show }))}
          />
        ))}
        {jobs.length === 0 && (
          <ListRow
            title={t('overview.clear')}
            subtitle={t('overview.clearBody')}
            leading={<IconTile icon="check" tone="good" />}
          />
        )}
      </Rows>
    </Card>
  );
}

export function RecentChanges(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Card
      title={t('overview.recent')}
      action={
        <Button variant="text" label={t('common:seeAll')} onPress={() => navigation.push('AdminLog')} />
      }
    >
      <Loaded query={useLatestChanges()} rows={3}>
        {({ items }) =>
          items.length === 0 ? (
            <Summary
              title={t('log.emptyTitle')}
              subtitle={t('log.emptyBody')}
              leading={<IconTile icon="history" tone="neutral" />}
            />
          ) : (
            <Rows>
              {items.slice(0, LATEST).map(({ id, action, subject, at }) => (
                <ListRow
                  key={id}
                  title={action}
                  subtitle={subject}
                  leading={<ChangeIcon action={action} />}
                  trailing={
                    <Text variant="caption" quiet>
                      {sentenceCase(relativeDay(at, today))}
                    </Text>
                  }
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Card>
  );
}
