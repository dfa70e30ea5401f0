import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/components/use-action';
import { useMe } from '@/lib/me';
import { setLockEnabled, useLock } from '../lock.store';

export function LockSetting(): ReactNode {
  const { t } = useTranslation('lock');
  const me = useMe();
  const { available, credential } = useLock();
  const enabled = credential !== null;
  const { run } = useAction(() => setLockEnabled(me, !enabled));
  return (
    <SwitchRow
      label={t('setting.label')}
      detail={t(available ? 'setting.detail' : 'setting.none')}
      leading={<IconTile icon="fingerprint" tone="brand" />}
      value={enabled}
      disabled={!available && !enabled}
      onChange={run}
    />
  );
}
