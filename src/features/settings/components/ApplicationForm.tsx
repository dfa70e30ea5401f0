import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { profileSchema, type User } from '@domain/accounts/user';
import { Button } from '@/components/Button';
import { Submit } from '@/components/form/FormPage';
import { useZodForm } from '@/components/form/use-zod-form';
import { toast } from '@/components/toast';
import { saveProfile } from '@/features/auth/auth.api';
import { BusinessNumberField } from '@/features/auth/components/ProfileFields';
import { useMe } from '@/lib/me';
import { ownProfile } from '../own-profile';

export function ApplicationForm({
  status,
}: {
  status: Exclude<User['dealerStatus'], 'verified'>;
}): ReactNode {
  const { t } = useTranslation('settings');
  const me = useMe();
  const form = useZodForm({
    schema: profileSchema,
    defaults: { ...ownProfile(me), businessNumber: me.businessNumber ?? '' },
    keepAs: 'dealer application',
    async onSubmit({ businessNumber }) {
      await saveProfile({ ...ownProfile(me), businessNumber });
      toast.done(t('dealer.sent'));
    },
  });

  async function withdraw(): Promise<void> {
    await saveProfile({ ...ownProfile(me), businessNumber: null });
    toast.done(t('dealer.withdrawn'));
  }

  return (
    <>
      <BusinessNumberField form={form} />
      <Submit
        form={form}
        label={t(`dealer.${status}.action`)}
        beside={
          status !== 'none' && (
            <Button fill variant="outline" label={t('dealer.withdraw')} onPress={withdraw} />
          )
        }
      />
    </>
  );
}
