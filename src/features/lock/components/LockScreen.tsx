import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/components/use-action';
import { MOST_FAILURES } from '../lock.machine';
import { fallBackToPassword, unlock, useLock } from '../lock.store';
import { LockFace } from './LockFace';

export function LockScreen(): ReactNode {
  const { t } = useTranslation('lock');
  const { failures, verdict } = useLock();
  const { run, busy } = useAction(unlock);
  const prompt = useEffectEvent(run);
  useEffect(() => prompt(), []);
  return (
    <LockFace title={t('title')} body={t('body')}>
      {verdict === 'failed' && (
        <Notice tone="severe" text={t('triesLeft', { count: MOST_FAILURES - failures })} />
      )}
      {verdict === 'unavailable' && <Notice tone="caution" text={t('unavailable')} />}
      <Button icon="lock-open-variant-outline" label={t('unlock')} busy={busy} onPress={run} />
      <Button variant="outline" label={t('usePassword')} onPress={fallBackToPassword} />
    </LockFace>
  );
}
