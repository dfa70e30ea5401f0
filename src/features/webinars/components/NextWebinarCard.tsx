import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatStart, inPhase } from '@domain/learning/timetable';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/network';
import { useAppNavigation } from '@/lib/routes';
import { useWebinars } from '../webinars.api';

export function NextWebinarCard(): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const navigation = useAppNavigation();
  const online = useOnline();
  const now = useNow();
  const { data, isError } = useWebinars();
  const [next] = online && data ? [...inPhase(data, 'live', now), ...inPhase(data, 'upcoming', now)] : [];

  function words(): [title: string, detail?: string] {
    if (next) return [next.title, formatStart(next.startsAt)];
    if (!online) return [t('webinar.needsConnection')];
    if (data) return [t('webinar.noneNext'), t('webinar.browse')];
    return isError ? [t('common:problem.title'), t('webinar.unknownNext')] : [t('common:loading')];
  }
  const [title, detail] = words();

  function open(): void {
    if (next) navigation.navigate('Webinar', { webinarId: next.id });
    else navigation.navigate('Learning', { tab: 'webinars' });
  }

  return (
    <Card gap="xs" onPress={open} style={styles.card}>
      <Text strong quiet>
        {t('webinar.next')}
      </Text>
      <Text strong numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {next?.status === 'live' ? (
        <Pill tone="severe" icon="broadcast" label={t('webinar.live')} />
      ) : (
        <Text variant="caption" quiet>
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, title: { fontSize: 16 } });
