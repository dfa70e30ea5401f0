import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows } from '@/components/ListRow';
import { SettingRow } from '@/features/settings/components/SettingRow';
import { SettingsHero } from '@/features/settings/components/SettingsHero';
import { passwordChangeSchema } from '@domain/accounts/security';
import { Card } from '@/components/Card';
import { Submit } from '@/components/form/FormPage';
import { PasswordField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Page } from '@/components/Page';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { changePassword } from '@/features/settings/settings.api';
import { useMe } from '@/lib/me';

export default function ChangePassword(): ReactNode {
  const { t } = useTranslation('settings');
  const { goBack } = use(ShellContext);
  const form = useZodForm({
    schema: passwordChangeSchema,
    defaults: { password: '', newPassword: '' },
    async onSubmit(change) {
      await changePassword(change);
      toast.done(t('password.changed'));
      goBack();
    },
  });
  return (
    <SettingsSplit open="ChangePassword">
      <Page back width="form" title={t('password.title')} subtitle={useMe().email}>
        <SettingsHero icon="key-outline" title={t('password.headline')} body={t('password.body')} />
        <Card gap="lg">
          <PasswordField control={form.control} name="password" label={t('password.current')} />
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('password.next')}
            hint={t('password.hint')}
            autoComplete="new-password"
            onSubmitEditing={form.submit}
          />
          <Submit form={form} label={t('password.title')} />
        </Card>
        <Card title={t('password.effectsTitle')}>
          <Rows>
            <SettingRow icon="devices" title={t('password.devices')} subtitle={t('password.devicesDetail')} />
            <SettingRow icon="email-outline" title={t('password.mail')} subtitle={t('password.mailDetail')} />
          </Rows>
        </Card>
      </Page>
    </SettingsSplit>
  );
}
