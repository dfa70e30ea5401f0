import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instrument } from '@domain/assessments/instrument';
import { bmiDoubt } from '@domain/assessments/instruments/bmi';
import { LONGEST_NOTES } from '@domain/assessments/record';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';

/** What follows the last item: a doubt about the result, if there is one, and the notes. */
export function Closing({ instrument }: { instrument: Instrument }): ReactNode {
  const { t } = useTranslation('assessments');
  const { enter } = useWorksheet();
  const notes = useWorksheetState(({ entries }) => entries.notes ?? '');
  const doubt = useWorksheetState(({ evaluation: { outcome } }) =>
    instrument.type === 'bmi' && outcome?.score != null ? bmiDoubt(outcome.score) : undefined,
  );
  return (
    <>
      {doubt !== undefined && <Notice tone="caution" text={doubt} />}
      <Card>
        <Field optional label={t('form.notes')}>
          <Input
            multiline
            aria-label={t('form.notes')}
            placeholder={t('form.notesHint')}
            maxLength={LONGEST_NOTES}
            value={notes}
            onChangeText={(text) => enter({ notes: text }, { typing: true })}
          />
        </Field>
      </Card>
    </>
  );
}
