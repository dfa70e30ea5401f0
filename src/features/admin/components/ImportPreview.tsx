import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MOST_ROWS_LISTED, OUTCOMES, type ImportReport, type Outcome } from '@domain/admin/imports';
import { TABLE_PAGE_SIZE } from '@domain/admin/table';
import { keysOf } from '@domain/terms';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { IconTile } from '@/components/IconTile';
import { Rows } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { ImportLine, OUTCOME_LOOKS } from './ImportLine';
import { Pager } from './Pager';

function Lines({ report, outcomes }: { report: ImportReport; outcomes: Outcome[] }): ReactNode {
  const { t } = useTranslation('admin');
  const [page, setPage] = useState(1);
  const rows = outcomes.flatMap((outcome) => report.rows.filter((row) => row.outcome === outcome));
  return (
    <Column gap="sm">
      {rows.length > TABLE_PAGE_SIZE && <Pager page={page} total={rows.length} onTurn={setPage} />}
      <Card>
        <Rows>
          {rows.slice((page - 1) * TABLE_PAGE_SIZE, page * TABLE_PAGE_SIZE).map((row) => (
            <ImportLine key={row.line} row={row} />
          ))}
        </Rows>
      </Card>
      {outcomes.some((outcome) => report[outcome] > MOST_ROWS_LISTED) && (
        <Text variant="caption" quiet>
          {t('imports.listedFirst', { most: MOST_ROWS_LISTED })}
        </Text>
      )}
    </Column>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('admin');
  const outcomes = OUTCOMES.filter((outcome) => report[outcome] > 0);
  const [shown, setShown] = useState<Outcome | 'all'>('all');
  const ignored = (['ignoredColumns', 'ignoredSheets'] as const).filter((kind) => report[kind].length > 0);
  return (
    <>
      <Grid min={130} most={useSize() === 'phone' ? 2 : 4}>
        {keysOf(OUTCOME_LOOKS).map((outcome) => (
          <Card key={outcome}>
            <Row wrap>
              <IconTile
                icon={OUTCOME_LOOKS[outcome].icon}
                tone={report[outcome] > 0 ? OUTCOME_LOOKS[outcome].tone : 'neutral'}
              />
              <Column gap="none" style={styles.figure}>
                <Text variant="section">{t('figure', { value: report[outcome] })}</Text>
                <Text variant="caption" quiet>
                  {t(`imports.outcome.${outcome}`)}
                </Text>
              </Column>
            </Row>
          </Card>
        ))}
      </Grid>
      {ignored.map((kind) => (
        <Notice
          key={kind}
          tone="caution"
          text={t(`imports.${kind}`, { count: report[kind].length, names: report[kind].join(', ') })}
        />
      ))}
      {outcomes.length > 0 ? (
        <>
          {outcomes.length > 1 && (
            <Tabs
              label={t('table.show')}
              value={shown}
              onChange={setShown}
              options={[
                { value: 'all', label: t('imports.all') },
                ...outcomes.map((value) => ({ value, label: t(`imports.outcome.${value}`) })),
              ]}
            />
          )}
          <Lines key={shown} report={report} outcomes={shown === 'all' ? outcomes : [shown]} />
        </>
      ) : (
        <EmptyView icon="check-all" title={t('imports.sameTitle')} body={t('imports.sameBody')} />
      )}
    </>
  );
}

// The same minimum in every card, so that they all wrap at the same width.
const styles = StyleSheet.create({ figure: { minWidth: 76 } });
