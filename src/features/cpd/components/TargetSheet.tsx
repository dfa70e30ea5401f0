import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { preferencesSchema } from '@domain/accounts/user';
import { monthName } from '@domain/cpd/standing';
import { cpdRules } from '@domain/cpd/year';
import { COUNTRIES, countryOf } from '@domain/regions';
import { Submit } from '@/components/form/FormPage';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { savePreferences } from '@/features/auth/auth.api';
import { useMe } from '@/lib/me';

export function TargetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['cpd', 'common']);
  const me = useMe();
  const usual = cpdRules({ region: me.region, profession: me.profession });
  const form = useZodForm({
    schema: preferencesSchema,
    defaults: {
      cpdTargetHours: cpdRules(me).targetHours ?? null,
      cpdYearStartMonth: cpdRules(me).startMonth,
    },
    async onSubmit({ cpdTargetHours, cpdYearStartMonth }) {
      // The usual figures are stored as null, so that they follow a move to another country.
      await savePreferences({
        cpdTargetHours: cpdTargetHours === usual.targetHours ? null : cpdTargetHours,
        cpdYearStartMonth: cpdYearStartMonth === usual.startMonth ? null : cpdYearStartMonth,
      });
      toast.done(t('target.saved'));
      onClose();
    },
  });
  const registration = t('target.registration', { country: COUNTRIES[countryOf(me.region)] });
  const months = Array.from({ length: 12 }, (_, place) => place + 1).map((value) => ({
    value,
    label: t('target.first', { month: monthName(value) }),
    detail: value === usual.startMonth ? registration : undefined,
  }));
  return (
    <Sheet
      title={t('target.title')}
      onClose={onClose}
      footer={<Submit fill form={form} label={t('common:save')} />}
    >
      <NumberField
        control={form.control}
        name="cpdTargetHours"
        optional
        inputMode="numeric"
        unit={t('unit_other')}
        label={t('target.hours')}
        hint={usual.targetHours ? t('target.usual', { hours: usual.targetHours }) : t('target.none')}
      />
      <SelectField
        control={form.control}
        name="cpdYearStartMonth"
        label={t('target.month')}
        options={months}
      />
    </Sheet>
  );
}
