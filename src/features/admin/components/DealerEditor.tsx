import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StaffedDealer } from '@domain/admin/dealers';
import { DEALER_SERVICES } from '@domain/dealers/services';
import { countryOf, REGIONS } from '@domain/regions';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { TextField } from '@/components/form/TextField';
import { SwitchField } from '@/components/form/ToggleField';
import { Grid } from '@/components/Grid';
import { Rows } from '@/components/ListRow';
import { optionsOf } from '@/components/options';
import { useDealerEditor } from '../dealer.vm';
import { DealerPlace } from './DealerPlace';
import { DealerStaff } from './DealerStaff';
import { EditorPage } from './EditorOf';

export function DealerEditor({ dealer }: { dealer?: StaffedDealer }): ReactNode {
  const { t } = useTranslation('admin');
  const { form, leave } = useDealerEditor(dealer);
  const { control } = form;
  const [region, served] = useWatch({ control, name: ['region', 'regionsServed'] });
  const neighbours = optionsOf(REGIONS).filter(
    ({ value }) =>
      served.includes(value) || (region && value !== region && countryOf(value) === countryOf(region)),
  );
  const side = (
    <>
      <Card title={t('status')}>
        <Rows>
          <SwitchField
            control={control}
            name="active"
            label={t('dealers.active')}
            hint={t('dealers.activeHint')}
          />
          <SwitchField
            control={control}
            name="verified"
            label={t('dealers.verified')}
            hint={t('dealers.verifiedHint')}
          />
        </Rows>
      </Card>
      <DealerStaff dealer={dealer} />
    </>
  );
  return (
    <EditorPage
      form={form}
      back={leave}
      title={t(dealer ? 'dealers.edit' : 'dealers.new')}
      subtitle={dealer?.name}
      submitLabel={t('dealers.save')}
      side={side}
    >
      <Card title={t('details')} gap="lg">
        <Grid min={240} most={2} gap="lg">
          <TextField control={control} name="name" label={t('name')} />
          <TextField control={control} name="phone" label={t('dealers.phone')} inputMode="tel" optional />
          <TextField control={control} name="repName" label={t('dealers.repName')} optional />
          <TextField
            control={control}
            name="repPhone"
            label={t('dealers.repPhone')}
            inputMode="tel"
            optional
          />
        </Grid>
      </Card>
      {/* Starting again restores the old postcode, which must not count as a new one. */}
      <DealerPlace key={form.startAgain ? 'kept' : 'stored'} form={form} />
      <Card title={t('dealers.offer')} gap="lg">
        <ChipsField
          control={control}
          name="services"
          label={t('dealers.services')}
          options={optionsOf(DEALER_SERVICES)}
          several
        />
        {neighbours.length > 0 && (
          <ChipsField
            control={control}
            name="regionsServed"
            label={t('dealers.regionsServed')}
            options={neighbours}
            several
            optional
          />
        )}
        <TextField
          control={control}
          name="hours"
          label={t('dealers.hours')}
          hint={t('dealers.hoursHint')}
          multiline
          optional
        />
      </Card>
    </EditorPage>
  );
}
