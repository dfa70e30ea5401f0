import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { HeroChips } from '@/ui-kit/Hero';
import type { Device } from '@domain/accounts/security';
import { formatTime } from '@domain/dates';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import type { IconName } from '@/components/Icon';
import { Rows } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { relativeDay, useToday } from '@/lib/clock';
import { signOutDevices } from '../settings.api';
import { SettingRow } from './SettingRow';
import { SettingsHero } from './SettingsHero';

const ICONS: Record<Device['kind'], IconName> = { phone: 'cellphone', tablet: 'tablet', computer: 'laptop' };

type Props = { devices: Device[]; onChanged: () => Promise<unknown> };

export function DeviceList({ devices, onChanged }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const today = useToday();
  const currentDevice = devices.find(({ current }) => current);
  const others = devices.filter(({ current }) => !current);

  async function signOut(title: string, id?: string): Promise<void> {
    if (!(await confirm({ title, body: t('devices.confirmBody'), action: t('signOut') }))) return;
    await signOutDevices(id).finally(onChanged);
    toast.done(t('devices.signedOut'));
  }

  const formatWhen = (at: string): { day: string; time: string } => ({
    day: relativeDay(at, today),
    time: formatTime(at),
  });

  function row({ id, name, kind, lastActiveAt }: Device): ReactNode {
    const action = t('devices.signOutOne', { name });
    return (
      <SettingRow
        key={id}
        icon={ICONS[kind]}
        title={name}
        subtitle={t('devices.lastActive', formatWhen(lastActiveAt))}
        trailing={
          <Button variant="text" label={t('signOut')} name={action} onPress={() => signOut(action, id)} />
        }
      />
    );
  }

  return (
    <>
      {currentDevice && (
        <SettingsHero icon={ICONS[currentDevice.kind]} title={t('devices.current')} body={currentDevice.name}>
          <HeroChips labels={[t('devices.signedIn', formatWhen(currentDevice.signedInAt))]} />
        </SettingsHero>
      )}
      <Card title={t('devices.others')}>
        {others.length > 0 ? <Rows>{others.map(row)}</Rows> : <Text quiet>{t('devices.noOthers')}</Text>}
        {others.length > 1 && (
          <Button
            variant="dangerOutline"
            label={t('devices.signOutOthers')}
            onPress={() => signOut(t('devices.signOutOthers'))}
          />
        )}
      </Card>
      <Notice icon="shield-lock-outline" text={t('devices.note')} />
    </>
  );
}
