import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { useOnline } from '@/lib/network';
import { useAppNavigation } from '@/lib/routes';
import { space } from '@/styles';
import { useWebinars } from '../webinars.api';

/** Points to a live webinar from among the courses. */
export function LiveBanner(): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const online = useOnline();
  const live = useWebinars().data?.find(({ status }) => status === 'live');
  if (!live || !online) return null;
  return (
    <Card onPress={() => navigation.navigate('Webinar', { webinarId: live.id })} style={styles.card}>
      <Summary
        leading={<IconTile icon="broadcast" tone="severe" />}
        title={live.title}
        subtitle={`${t('webinar.live')} · ${t('cpdHours', { count: live.cpdHours })}`}
        trailing={<Icon name="chevron-right" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
