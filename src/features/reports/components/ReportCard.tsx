import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDay, type Day } from '@domain/dates';
import { excerptOf } from '@domain/reports/justification';
import { reportTitle } from '@domain/reports/naming';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { relativeDay } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import { colors, radius, space } from '@/styles';
import { joinDetails } from '@domain/text';
import { useReportActions } from '../report-actions.vm';
import type { Report } from '../report-list.vm';
import { SheetGlyph } from './SheetGlyph';

type Props = { report: Report; today: Day; /** Left out on the client's own page. */ clientName?: string };

export function ReportCard({ report, today, clientName }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const { share, duplicate, remove } = useReportActions(report);
  const { id, snapshot, status, held, assessmentIds, productIds } = report;
  const title = reportTitle(report);
  const name = clientName ? `${title}, ${clientName}` : title;
  const contents = [
    assessmentIds.length > 0 && t('card.assessments', { count: assessmentIds.length }),
    productIds.length > 0 && t('card.products', { count: productIds.length }),
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Report', { reportId: id })}
        style={styles.main}
        hoverStyle={styles.hovered}
      >
        <Row>
          <SheetGlyph issued={status === 'issued'} />
          <Column fill gap="none">
            <Text variant="item" numberOfLines={2}>
              {clientName ?? title}
            </Text>
            {clientName !== undefined && <Text numberOfLines={2}>{title}</Text>}
            <Text variant="caption" quiet>
              {joinDetails(...contents)}
            </Text>
          </Column>
        </Row>
        <Text variant="caption" quiet numberOfLines={2}>
          {excerptOf(report.justification) || t('card.unwritten')}
        </Text>
      </Touchable>
      <Row gap="sm" style={styles.foot}>
        <Row fill wrap gap="sm">
          {held ? (
            <Pill label={t('status.held')} tone="severe" />
          ) : (
            <Pill label={t(`status.${status}`)} tone={snapshot ? 'brand' : 'neutral'} />
          )}
          <Text variant="caption" quiet>
            {snapshot
              ? formatDay(snapshot.day)
              : t('card.edited', { day: relativeDay(report.updatedAt, today) })}
          </Text>
        </Row>
        {share && (
          <Button
            variant="text"
            label={t('card.shareShort')}
            name={t('card.share', { name })}
            onPress={share.onPress}
          />
        )}
        <ActionMenu title={title} label={t('card.actions', { name })} actions={[duplicate, remove]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  main: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  hovered: { backgroundColor: colors.tealMist },
  foot: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
