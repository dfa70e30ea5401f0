import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { customInstrument } from '@domain/assessments/instruments/custom';
import type { Template } from '@domain/assessments/template';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { RunningScore } from '@/features/assessments/components/form/RunningScore';
import { Sections } from '@/features/assessments/components/form/Sections';
import { createWorksheet, WorksheetContext } from '@/features/assessments/worksheet.store';

/** The real form on a template that is not saved yet. Nothing answered here is kept. */
export function PreviewSheet({ template, onClose }: { template: Template; onClose: () => void }): ReactNode {
  const { t } = useTranslation('templates');
  const instrument = customInstrument(template);
  const [worksheet] = useState(() => createWorksheet(instrument, { answers: {} }));
  const score = (
    <Column fill>
      <RunningScore instrument={instrument} />
    </Column>
  );
  return (
    <WorksheetContext value={worksheet}>
      <Sheet title={t('previewOf', { name: template.title })} width={640} onClose={onClose} footer={score}>
        <Sections instrument={instrument} />
      </Sheet>
    </WorksheetContext>
  );
}
