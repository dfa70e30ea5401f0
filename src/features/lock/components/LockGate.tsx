import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import type { User } from '@domain/accounts/user';
import { Button } from '@/components/Button';
import { CoveredContext } from '@/lib/covered';
import { colors } from '@/styles';
import { declineLock, setLockEnabled, startLock, useLock } from '../lock.store';
import { hideFromSwitcher } from '../switcher-privacy';
import { LockFace } from './LockFace';
import { LockScreen } from './LockScreen';

function Offer({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('lock');
  return (
    <LockFace title={t('offer.title')} body={t('offer.body')}>
      <Button label={t('offer.accept')} onPress={() => setLockEnabled(user, true)} />
      <Button variant="outline" label={t('offer.decline')} onPress={declineLock} />
    </LockFace>
  );
}

/** The app stays mounted behind the lock, so that unlocking returns to the same place. */
export function LockGate({ user, children }: { user: User; children: ReactNode }): ReactNode {
  const { accountId, available, offered, locked, leftAt } = useLock();
  useEffect(() => startLock(user.id), [user.id]);
  useEffect(() => void hideFromSwitcher(), []);

  if (accountId !== user.id) return null;
  if (available && !offered) return <Offer user={user} />;
  return (
    <CoveredContext value={locked}>
      <View aria-hidden={locked} style={[styles.app, locked && styles.hidden]}>
        {children}
      </View>
      {/* Up before the app returns, so that no record shows in the moment before it locks. */}
      {leftAt !== undefined && <View style={styles.curtain} />}
      {locked && <LockScreen />}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // On phones `display: none` would drop the native views, and each list's place with them.
  hidden: Platform.select<ViewStyle>({ web: { display: 'none' }, default: { opacity: 0 } }),
  curtain: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
