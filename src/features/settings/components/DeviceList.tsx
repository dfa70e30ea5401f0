import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

const ICONS: Record<Device['kind'], IconName> = { phone: 'cellphone', tablet: 'tablet', computer: 'laptop' };

type Props = { devices: Device[]; onChanged: () => Promise<unknown> };

export function DeviceList({ devices, onChanged }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const today = useToday();
  const others = devices.filter(({ current }) => !current);

  async function signOut(title: string, id?: string): Promise<void> {
    if (!(await confirm({ title, body: t('devices.confirmBody'), action: t('signOut') }))) return;
    await signOutDevices(id).finally(onChanged);
    toast.done(t('devices.signedOut'));
  }

  function row({ id, name, kind, current, signedInAt, lastActiveAt }: Device): ReactNode {
    const at = current ? signedInAt : lastActiveAt;
    const action = t('devices.signOutOne', { name });
    return (
      <SettingRow
        key={id}
        icon={ICONS[kind]}
        title={name}
        subtitle={t(current ? 'devices.signedIn' : 'devices.lastActive', {
          day: relativeDay(at, today),
          time: formatTime(at),
        })}
        trailing={
          !current && (
            <Button variant="text" label={t('signOut')} name={action} onPress={() => signOut(action, id)} />
          )
        }
      />
    );
  }

  return (
    <>
      <Card title={t('devices.current')}>
        <Rows>{devices.filter(({ current }) => current).map(row)}</Rows>
      </Card>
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
      <Text variant="caption" quiet>
        {t('devices.note')}
      </Text>
    </>
  );
}
