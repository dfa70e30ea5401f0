import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SEAT_WIDTH_LEEWAY_CM } from '@domain/catalogue/browse';
import { filtersSchema, type FilterValues } from '@domain/catalogue/criteria';
import { NEEDS_TAGS } from '@domain/terms';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { Submit } from '@/components/form/FormPage';
import { NumberField } from '@/components/form/NumberField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Grid } from '@/components/Grid';
import { optionsOf } from '@/components/options';
import { Sheet } from '@/components/Sheet';
import { NO_FILTERS, type CatalogueModel } from '../catalogue.vm';

export function FilterSheet({ model, onClose }: { model: CatalogueModel; onClose: () => void }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'filters' });

  function apply(filters: FilterValues): void {
    model.filterBy(filters);
    onClose();
  }

  const form = useZodForm({ schema: filtersSchema, defaults: model.filters, onSubmit: apply });
  const { control } = form;
  const clear = <Button variant="outline" label={t('clear')} onPress={() => apply(NO_FILTERS)} />;
  return (
    <Sheet
      title={t('title')}
      width={600}
      onClose={onClose}
      footer={<Submit fill long form={form} label={t('apply')} beside={clear} />}
    >
      <Grid min={150} most={2}>
        <NumberField control={control} name="userKg" label={t('weight')} hint={t('weightHint')} unit="kg" />
        <NumberField
          control={control}
          name="seatWidthCm"
          label={t('width')}
          hint={t('widthHint', { cm: SEAT_WIDTH_LEEWAY_CM })}
          unit="cm"
        />
      </Grid>
      <ChipsField
        several
        control={control}
        name="needsTags"
        label={t('needs')}
        options={optionsOf(NEEDS_TAGS)}
      />
    </Sheet>
  );
}
