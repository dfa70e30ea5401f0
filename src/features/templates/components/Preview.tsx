import { useDeferredValue, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Instrument } from '@domain/assessments/instrument';
import { customInstrument } from '@domain/assessments/instruments/custom';
import type { Template } from '@domain/assessments/template';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RunningScore } from '@/features/assessments/components/form/RunningScore';
import { Sections } from '@/features/assessments/components/form/Sections';
import { createWorksheet, WorksheetContext, type Worksheet } from '@/features/assessments/worksheet.store';
import { i18n } from '@/i18n';
import { useTemplateSoFar } from '../builder.vm';

type Props = { control: Control<Template> };

/** The real form on a template that is not saved yet, with stand-in words for its blanks. */
function rehearsal(template: Template): { instrument: Instrument; worksheet: Worksheet } {
  const items = template.items.map((item, place) => ({
    ...item,
    label: item.label || i18n.t('templates:items.name', { number: place + 1 }),
    options: item.options?.map(({ label, points }, option) => ({
      label: label || i18n.t('templates:items.option', { number: option + 1 }),
      points,
    })),
  }));
  const instrument = customInstrument({ ...template, items });
  const worksheet = createWorksheet(instrument, { answers: {} });
  // With no item in hand, a number box never takes the focus from the builder.
  worksheet.open(null);
  return { instrument, worksheet };
}

export function PreviewPane({ control }: Props): ReactNode {
  const { t } = useTranslation('templates');
  const soFar = useTemplateSoFar(control);
  const { instrument, worksheet } = rehearsal(useDeferredValue(soFar));
  return (
    <WorksheetContext value={worksheet}>
      <Card title={t('preview')} gap="sm">
        <Text variant="caption" quiet>
          {t('previewHint')}
        </Text>
        <RunningScore roomy instrument={instrument} />
      </Card>
      <Sections instrument={instrument} />
    </WorksheetContext>
  );
}

export function PreviewSheet({ control, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('templates');
  const { instrument, worksheet } = rehearsal(useTemplateSoFar(control));
  const score = (
    <Column fill>
      <RunningScore instrument={instrument} />
    </Column>
  );
  return (
    <WorksheetContext value={worksheet}>
      <Sheet title={t('preview')} width={640} onClose={onClose} footer={score}>
        <Sections instrument={instrument} />
      </Sheet>
    </WorksheetContext>
  );
}
