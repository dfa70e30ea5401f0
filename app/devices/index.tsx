import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Loaded } from '@/components/state/Loaded';
import { DeviceList } from '@/features/settings/components/DeviceList';
import { SettingsSplit } from '@/features/settings/components/SettingsSplit';
import { useDevices } from '@/features/settings/settings.api';

export default function Devices(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useDevices();
  return (
    <SettingsSplit open="Devices">
      <Page back width="form" title={t('devices.title')}>
        <Loaded query={query} rows={2}>
          {(devices) => <DeviceList devices={devices} onChanged={query.refetch} />}
        </Loaded>
      </Page>
    </SettingsSplit>
  );
}
