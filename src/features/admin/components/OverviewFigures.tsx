import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NEW_MEMBER_DAYS, type Overview, type Waiting } from '@domain/admin/overview';
import { formatWeekday } from '@domain/dates';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { MetricCard } from '@/ui-kit/MetricCard';

export function OverviewHero({ waiting }: { waiting?: Waiting }): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const isPhone = useSize() === 'phone';
  return (
    <Hero>
      <Row wrap gap="lg">
        <Column gap="xs" style={styles.words}>
          <Text variant="caption" color={colors.white}>
            {formatWeekday(useToday())}
          </Text>
          <Text variant="page" heading={1} color={colors.white}>
            {t('overview.title')}
          </Text>
          <Text color={colors.white}>
            {waiting
              ? t('overview.requests', { count: waiting.verifications + waiting.deletions })
              : t('overview.purpose')}
          </Text>
        </Column>
        <Button
          variant="onHero"
          fill={isPhone}
          icon="bullhorn-outline"
          label={t('announcements.new')}
          onPress={() => navigation.push('AdminAnnounce')}
        />
      </Row>
    </Hero>
  );
}

export function OverviewMetrics({ overview }: { overview: Overview }): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const figure = (value: number): string => t('figure', { value });
  return (
    <Grid min={130} most={useSize() === 'phone' ? 2 : 4}>
      <MetricCard
        icon="account-multiple-outline"
        title={t('overview.members')}
        value={figure(overview.members)}
        unit={t('overview.signedUp')}
        pill={{
          tone: 'brand',
          label: t('overview.newMembers', { count: overview.newMembers, days: NEW_MEMBER_DAYS }),
        }}
      />
      <MetricCard
        icon="wheelchair-accessibility"
        title={t('sections.AdminProducts')}
        value={figure(overview.products)}
        unit={t('overview.active')}
        pill={{ label: t('overview.inactive', { count: overview.inactiveProducts }) }}
        onPress={() => navigation.push('AdminProducts')}
      />
      <MetricCard
        icon="storefront-outline"
        title={t('sections.AdminDealers')}
        value={figure(overview.dealers)}
        unit={t('overview.listed')}
        pill={{
          tone: 'brand',
          label: t('overview.staffed', { count: overview.dealers - overview.dealersWithoutStaff }),
        }}
        onPress={() => navigation.push('AdminDealers')}
      />
      <MetricCard
        icon="school-outline"
        title={t('sections.AdminCourses')}
        value={figure(overview.courses)}
        unit={t('overview.published')}
        pill={{ tone: 'brand', label: t('overview.completed', { count: overview.completions }) }}
        onPress={() => navigation.push('AdminCourses')}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });
