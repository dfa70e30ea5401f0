import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { erasureDue } from '@domain/accounts/deletion';
import type { User } from '@domain/accounts/user';
import { formatDay } from '@domain/dates';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { toast } from '@/components/toast';
import { AuthFrame } from '@/features/auth/components/AuthFrame';
import { useSignOut } from '@/features/auth/sign-out.vm';
import { cancelDeletion } from '@/features/settings/settings.api';

export default function DeletionPending({ user: { email, deletionRequestedAt } }: { user: User }): ReactNode {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  if (!deletionRequestedAt) return null;

  async function keepAccount(): Promise<void> {
    await cancelDeletion();
    toast.done(t('pending.cancelled'));
  }

  return (
    <AuthFrame
      title={t('pending.title')}
      subtitle={t('pending.body', { email, asked: formatDay(deletionRequestedAt) })}
    >
      <Notice
        tone="caution"
        icon="timer-sand"
        text={t('pending.due', { day: formatDay(erasureDue(deletionRequestedAt)) })}
      />
      <Column gap="sm">
        <Button label={t('pending.cancel')} onPress={keepAccount} />
        <Button variant="text" label={t('signOut')} onPress={signOut} />
      </Column>
    </AuthFrame>
  );
}
