import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_LIMITS, type SheetSubject } from '@domain/admin/imports';
import { SHEET_COLUMNS } from '@domain/admin/sheets';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { downloadSheet } from '../admin.api';
import type { ImportJob } from '../import.vm';
import { FileButton } from './FileButton';

export function ImportStart({ subject, job }: { subject: SheetSubject; job: ImportJob }): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <>
      <Grid min={340} most={2} gap="lg">
        <Card title={t('imports.yourFile')}>
          <FileButton
            label={t('imports.choose')}
            limit={IMPORT_LIMITS}
            sending={job.sending}
            onFiles={job.open}
          />
          <Text variant="caption" quiet>
            {t('imports.promise', { rows: IMPORT_LIMITS.rows })}
          </Text>
        </Card>
        <Card title={t('imports.template')}>
          <Text quiet>{t('imports.templateBody')}</Text>
          <Row wrap gap="sm">
            <Button
              compact
              fill
              variant="tonal"
              icon="file-excel-outline"
              label={t('imports.excelTemplate')}
              onPress={() => downloadSheet(subject, 'template', 'xlsx')}
            />
            <Button
              compact
              fill
              variant="tonal"
              icon="file-delimited-outline"
              label={t('imports.csvTemplate')}
              onPress={() => downloadSheet(subject, 'template', 'csv')}
            />
          </Row>
        </Card>
      </Grid>
      <Card title={t('imports.columns')} gap="lg">
        <Text quiet>{t('imports.columnsBody')}</Text>
        <Grid min={240} most={3} gap="xl">
          {SHEET_COLUMNS[subject].map(({ heading, help }) => (
            <Column key={heading} gap="none">
              <Text strong>{heading}</Text>
              <Text variant="caption" quiet>
                {help}
              </Text>
            </Column>
          ))}
        </Grid>
      </Card>
    </>
  );
}
