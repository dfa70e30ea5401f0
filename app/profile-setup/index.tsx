import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileSchema, type User } from '@domain/accounts/user';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Submit } from '@/components/form/FormPage';
import { useZodForm } from '@/components/form/use-zod-form';
import { Rows } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { saveProfile } from '@/features/auth/auth.api';
import { AuthFrame } from '@/features/auth/components/AuthFrame';
import { BusinessNumberField, ProfileFields } from '@/features/auth/components/ProfileFields';
import { useSignOut } from '@/features/auth/sign-out.vm';

export default function ProfileSetup({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const form = useZodForm({
    schema: profileSchema,
    defaults: { name: user.name, businessNumber: null },
    onSubmit: saveProfile,
  });
  const isDealer = useWatch({ control: form.control, name: 'businessNumber' }) != null;
  return (
    <AuthFrame title={t('profile.title')} subtitle={t('profile.subtitle')}>
      <ProfileFields form={form} />
      <Card>
        <Rows>
          <SwitchRow
            label={t('profile.dealer')}
            detail={t('profile.dealerDetail')}
            value={isDealer}
            onChange={(on) => form.setValue('businessNumber', on ? '' : null)}
          />
        </Rows>
        {isDealer && <BusinessNumberField form={form} />}
      </Card>
      <Column gap="sm">
        <Submit form={form} label={t('profile.finish')} />
        <Button variant="text" label={t('signOut')} onPress={signOut} />
      </Column>
    </AuthFrame>
  );
}
