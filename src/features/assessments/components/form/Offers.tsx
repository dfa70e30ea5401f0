import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { offeredAnswers, type Offer } from '@domain/assessments/offers';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useWorksheet, useWorksheetState } from '../../worksheet.store';

/** Answers that the record already holds. They are offered, and never filled in unasked. */
export function Offers({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useTranslation('assessments');
  const { accept } = useWorksheet();
  const wanted = useWorksheetState(({ entries }) =>
    offers.some(({ key }) => entries.answers[key] === undefined),
  );
  if (!wanted) return null;
  return (
    <Notice
      icon="card-account-details-outline"
      title={t('form.fromRecord')}
      text={offers.map(({ basis }) => basis).join('\n')}
      action={
        <Button
          compact
          label={t('form.use', { count: offers.length })}
          onPress={() => accept(offeredAnswers(offers))}
        />
      }
    />
  );
}
