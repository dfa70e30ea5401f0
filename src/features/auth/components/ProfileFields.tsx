import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BUSINESS_NUMBER_NAMES } from '@domain/accounts/business-number';
import type { Profile } from '@domain/accounts/user';
import { countryOf } from '@domain/regions';
import { PROFESSIONS } from '@domain/terms';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/use-zod-form';
import { optionsOf, REGION_OPTIONS } from '@/components/options';

export function ProfileFields({ form: { control } }: { form: Form<Profile> }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="profession"
        label={t('profile.profession')}
        options={optionsOf(PROFESSIONS)}
      />
      <SelectField control={control} name="region" label={t('profile.region')} options={REGION_OPTIONS} />
      <TextField
        control={control}
        name="registrationNo"
        optional
        label={t('profile.registrationNo')}
        hint={t('profile.registrationHint')}
        autoCapitalize="characters"
      />
    </>
  );
}

export function BusinessNumberField({ form: { control } }: { form: Form<Profile> }): ReactNode {
  const { t } = useTranslation('auth');
  const region = useWatch({ control, name: 'region' });
  const kind = BUSINESS_NUMBER_NAMES[region ? countryOf(region) : 'AU'];
  return (
    <TextField
      control={control}
      name="businessNumber"
      label={t('profile.businessNumber', { kind })}
      inputMode="numeric"
    />
  );
}
