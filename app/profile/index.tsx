import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LetterheadPreview } from '@/features/settings/components/LetterheadPreview';
import { profileSchema } from '@domain/accounts/user';
import { Card } from '@/components/Card';
import { FormPage } from '@/components/form/FormPage';
import { useZodForm } from '@/components/form/use-zod-form';
import { ShellContext } from '@/components/page-context';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { saveProfile } from '@/features/auth/auth.api';
import { ProfileFields } from '@/features/auth/components/ProfileFields';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { ownProfile } from '@/features/settings/own-profile';
import { useMe } from '@/lib/me';

export default function Profile(): ReactNode {
  const { t } = useTranslation('settings');
  const { goBack } = use(ShellContext);
  const me = useMe();
  const form = useZodForm({
    schema: profileSchema,
    defaults: ownProfile(me),
    keepAs: 'profile',
    async onSubmit(profile) {
      await saveProfile(profile);
      toast.done(t('profile.saved'));
      goBack();
    },
  });
  return (
    <SettingsSplit open="Profile">
      <FormPage title={t('profile.title')} subtitle={me.email} form={form}>
        <LetterheadPreview control={form.control} />
        <Card gap="lg">
          <ProfileFields form={form} />
        </Card>
        <Text variant="caption" quiet>
          {t('profile.note')}
        </Text>
      </FormPage>
    </SettingsSplit>
  );
}
