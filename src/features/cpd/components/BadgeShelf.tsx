import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { badgeShelf, type ShelvedBadge } from '@domain/cpd/shelf';
import type { Standing } from '@domain/cpd/standing';
import { formatShortDay } from '@domain/dates';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Pill } from '@/components/Pill';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCourses } from '@/features/learning/learning.api';
import { useToday } from '@/lib/clock';
import { Bar } from '@/ui-kit/Progress';
import type { Entry } from '../log.vm';
import { BadgeArt } from './BadgeArt';

function Badge({ badge: { code, name, earnedOn, progress } }: { badge: ShelvedBadge }): ReactNode {
  const { t } = useTranslation('cpd', { keyPrefix: 'badges' });
  const today = useToday();
  const toGo = progress ? t(progress.unit, { done: progress.done, of: progress.of }) : t('anyCourse');
  return (
    <Column role="group" aria-label={name} gap="xs" align="center">
      <BadgeArt code={code} size={76} locked={!earnedOn} />
      <Column gap="none">
        <Text variant="caption" strong center>
          {name}
        </Text>
        <Text variant="caption" quiet center>
          {earnedOn ? t('earned', { day: formatShortDay(earnedOn, today) }) : toGo}
        </Text>
      </Column>
      {progress && progress.done > 0 && (
        <View style={styles.bar}>
          <Bar fraction={progress.done / progress.of} label={name} />
        </View>
      )}
    </Column>
  );
}

export function BadgeShelf({ entries, shown }: { entries: Entry[]; shown: Standing }): ReactNode {
  const { t } = useTranslation('cpd', { keyPrefix: 'badges' });
  const courses = useCourses().data;
  const badges = badgeShelf(entries, shown, courses ?? []);
  const earned = badges.filter(({ earnedOn }) => earnedOn).length;
  // The total includes course badges, so it is unknown until the courses load.
  const countLabel = t(courses ? 'count' : 'earnedCount', { earned, all: badges.length });
  return (
    <Card title={t('title')} action={<Pill label={countLabel} />}>
      <Grid min={96} most={4}>
        {badges.map((badge) => (
          <Badge key={badge.key} badge={badge} />
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { width: 64 } });
