import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryTitle, entryType } from '@domain/cpd/entries';
import { hasReflection } from '@domain/cpd/standing';
import { formatShortDay } from '@domain/dates';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { EmptyView } from '@/components/state/EmptyView';
import { useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { entryIcon } from '../entry-icons';
import type { Entry } from '../log.vm';
import { FirstFew } from './FirstFew';

export function ActivityList({ entries }: { entries: Entry[] }): ReactNode {
  const { t } = useTranslation('cpd');
  const navigation = useAppNavigation();
  const today = useToday();
  const most = useSize() === 'phone' ? 6 : 14;

  function row(entry: Entry): ReactNode {
    const { id, source, date, hours, held, waiting } = entry;
    // One note fits beside the date, so the most pressing is shown.
    const note =
      (held && t('activities.held')) ||
      (waiting && t('activities.waiting')) ||
      (hasReflection(entry) ? entryType(entry) : t('activities.reflectionNeeded'));
    return (
      <ListRow
        key={id}
        title={entryTitle(entry)}
        subtitle={`${formatShortDay(date, today)} · ${note}`}
        leading={<IconTile icon={entryIcon(entry)} tone={source === 'manual' ? 'brand' : undefined} />}
        trailing={
          <Pill
            label={t('hoursShort', { hours })}
            tone={hasReflection(entry) && !held ? 'brand' : 'caution'}
          />
        }
        onPress={() => navigation.navigate('CpdEntry', { entryId: id })}
      />
    );
  }

  return (
    <Card title={t('activities.title')}>
      {entries.length > 0 ? (
        <FirstFew most={most}>{entries.map(row).reverse()}</FirstFew>
      ) : (
        <EmptyView
          icon="certificate-outline"
          title={t('activities.emptyTitle')}
          body={t('activities.emptyBody')}
          action={{ label: t('addActivity'), icon: 'plus', onPress: () => navigation.navigate('CpdEntry') }}
        />
      )}
    </Card>
  );
}
