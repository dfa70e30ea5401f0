import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { erasureDue, GRACE_DAYS } from '@domain/accounts/deletion';
import { deletionRequestSchema } from '@domain/accounts/security';
import { formatDay } from '@domain/dates';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Submit } from '@/components/form/FormPage';
import { PasswordField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Rows } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { SettingRow } from '@/features/settings/components/SettingRow';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { useAccountDeletion, useDataExport } from '@/features/settings/my-data.vm';
import { useNow } from '@/lib/clock';
import { useMe } from '@/lib/me';
import { useSyncStatus } from '@/lib/sync';

export default function DeleteAccount(): ReactNode {
  const { t } = useTranslation('settings');
  const day = formatDay(erasureDue(useNow()));
  const download = useDataExport();
  const { waiting, attention } = useSyncStatus();
  const unsent = waiting + attention.length;
  const form = useZodForm({
    schema: deletionRequestSchema,
    defaults: { password: '' },
    onSubmit: useAccountDeletion(),
  });
  return (
    <SettingsSplit open="DeleteAccount">
      <Page back width="form" title={t('deletion.title')} subtitle={useMe().email}>
        <Card title={t('deletion.copyTitle')}>
          <Text quiet>{t('deletion.copyBody')}</Text>
          {unsent > 0 && <Notice tone="caution" text={t('deletion.unsent', { count: unsent })} />}
          <Button variant="tonal" icon="tray-arrow-down" label={t('export.title')} onPress={download} />
        </Card>
        <Card title={t('deletion.effectsTitle')}>
          <Rows>
            <SettingRow icon="logout" title={t('deletion.now')} subtitle={t('deletion.nowDetail')} />
            <SettingRow
              icon="undo-variant"
              title={t('deletion.grace', { days: GRACE_DAYS })}
              subtitle={t('deletion.graceDetail')}
            />
            <SettingRow
              destructive
              icon="delete-forever-outline"
              title={t('deletion.then', { day })}
              subtitle={t('deletion.thenDetail')}
            />
          </Rows>
        </Card>
        <Card title={t('deletion.confirmTitle')}>
          <PasswordField control={form.control} name="password" label={t('deletion.password')} />
          <Submit form={form} variant="danger" label={t('deletion.title')} />
        </Card>
      </Page>
    </SettingsSplit>
  );
}
