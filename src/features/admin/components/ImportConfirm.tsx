import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IMPORT_LIMITS, type ImportReport } from '@domain/admin/imports';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { Bar } from '@/ui-kit/Progress';
import { chooseFiles } from '../choose-files';
import type { ImportJob } from '../import.vm';

/** How much of the bar stands for sending the file. Saving its rows is the rest. */
const SENDING_SHARE = 0.25;

export function ImportConfirm({ job, report }: { job: ImportJob; report: ImportReport }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const isPhone = useSize() === 'phone';
  const { saved, sending, failure } = job;
  const count = report.added + report.changed;

  function nextStep(): ButtonProps & { note: string } {
    if (report.refused > 0) {
      return {
        note: t('imports.fixFirst', { count: report.refused }),
        label: t('imports.chooseAgain'),
        onPress: () => chooseFiles(IMPORT_LIMITS).then(job.open),
      };
    }
    if (count === 0) return { note: t('imports.nothing'), label: t('common:done'), onPress: job.leave };
    return { note: t('imports.notYet'), label: t('imports.confirm', { count }), onPress: job.confirm };
  }
  const { note, ...button } = nextStep();

  return (
    <>
      {failure !== undefined && <Notice tone="severe" text={failure} />}
      {saved !== undefined && (
        <Bar
          label={t('imports.progress')}
          fraction={
            SENDING_SHARE * (sending?.fraction ?? 1) + ((1 - SENDING_SHARE) * saved) / Math.max(1, count)
          }
        />
      )}
      <Row wrap>
        <Text quiet role="status" variant={isPhone ? 'caption' : 'body'} style={styles.note}>
          {saved === undefined ? note : t('imports.saving', { saved, total: count })}
        </Text>
        <Button fill={isPhone} {...button} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ note: { flexGrow: 1, flexBasis: 260 } });
