import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { criteriaSchema } from '@domain/catalogue/criteria';
import type { FitCriteria } from '@domain/catalogue/fit';
import { MEASURES } from '@domain/clients/measures';
import { NEEDS_TAGS } from '@domain/terms';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { Submit } from '@/components/form/FormPage';
import { NumberField } from '@/components/form/NumberField';
import { useZodForm } from '@/components/form/use-zod-form';
import { optionsOf } from '@/components/options';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { FIT_MEASURES, type Match } from '../match.vm';

export function CriteriaSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const { t } = useTranslation('catalogue');
  const { recordedKg, ...defaults } = match.criteria;

  function matchOn(criteria: FitCriteria | null): void {
    match.change(criteria);
    onClose();
  }

  const form = useZodForm({ schema: criteriaSchema, defaults, onSubmit: matchOn });
  const reset = match.isChanged && (
    <Button variant="outline" label={t('match.reset')} onPress={() => matchOn(null)} />
  );
  return (
    <Sheet
      title={t('match.sheet')}
      width={600}
      onClose={onClose}
      footer={<Submit fill long form={form} label={t('filters.apply')} beside={reset} />}
    >
      <Text quiet>{t('match.sheetHint')}</Text>
      {FIT_MEASURES.map((measure) => (
        <NumberField
          key={measure}
          control={form.control}
          name={measure}
          label={t(`match.${measure}`)}
          unit={MEASURES[measure].unit}
          hint={measure === 'weightKg' && recordedKg ? t('match.weightHint', { kg: recordedKg }) : undefined}
        />
      ))}
      <ChipsField
        several
        control={form.control}
        name="needsTags"
        label={t('filters.needs')}
        options={optionsOf(NEEDS_TAGS)}
      />
    </Sheet>
  );
}
