import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { ImportConfirm } from '@/features/admin/components/ImportConfirm';
import { ImportPreview } from '@/features/admin/components/ImportPreview';
import { ImportStart } from '@/features/admin/components/ImportStart';
import { useImport } from '@/features/admin/import.vm';
import type { ScreenProps } from '@/lib/routes';

export default function AdminImport({ route }: ScreenProps<'AdminImport'>): ReactNode {
  const { t } = useTranslation('admin');
  const subject = route.params.subject === 'dealers' ? 'dealers' : 'products';
  const job = useImport(subject);
  const { preview } = job;
  return (
    <Page
      back={job.leave}
      title={t(`${subject}.import`)}
      subtitle={preview?.file.name}
      actions={preview && <Button variant="text" label={t('imports.startAgain')} onPress={job.startAgain} />}
      footer={preview && <ImportConfirm job={job} report={preview.report} />}
    >
      {preview ? (
        <ImportPreview key={preview.id} report={preview.report} />
      ) : (
        <ImportStart subject={subject} job={job} />
      )}
    </Page>
  );
}
