import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Opening } from '../../opening.vm';
import { useQuickForm } from '../../quick.vm';
import { WorksheetPage } from './WorksheetPage';

export function QuickForm({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation(['assessments', 'common']);
  const { worksheet, complete, startAgain } = useQuickForm(opening);
  return (
    <WorksheetPage opening={opening} worksheet={worksheet} subtitle={t('form.quick')} onComplete={complete}>
      {startAgain && (
        <Notice
          icon="history"
          text={t('form.restored')}
          action={<Button variant="text" label={t('common:form.startAgain')} onPress={startAgain} />}
        />
      )}
    </WorksheetPage>
  );
}
